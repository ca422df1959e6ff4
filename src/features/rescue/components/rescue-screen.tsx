import type { Child, MoneyRequest, PassScope } from '@pataca/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { Panel } from '@/components/layout';
import { ListAction, ListItem } from '@/components/list-item';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Section } from '@/components/section';
import { RequestOutcome } from '@/features/requests/components/request-outcome';
import { headlineOf } from '@/features/requests/request-kinds';
import { RetryVerdict } from '@/features/statement/components/retry-verdict';
import { SavingRemedy } from '@/features/statement/components/saving-remedy';
import { UnblockCard } from '@/features/statement/components/unblock-card';
import { restIsSaved } from '@/features/statement/describe-decline';
import type { Decline } from '@/features/statement/retry-outlook';
import { useRetryOutlook } from '@/features/statement/use-retry-outlook';
import { AwaitingSync } from '@/features/sync/components/awaiting-sync';
import { OnlineButton } from '@/features/sync/components/online-button';
import { CoverDebt } from '@/features/transfers/components/cover-debt';
import { goBack } from '@/hooks/go-back';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';

import { describeObstacles } from '../describe-obstacles';
import { rescuePlan } from '../rescue-plan';
import { useRescue } from '../use-rescue';

import { ChildsWords } from './childs-words';
import { ScopeChoices } from './scope-choices';
import { TillHead } from './till-head';

interface Props {
  decline: Decline;
  child: Child;
  /** Without one, the guardian answers unasked. */
  request?: MoneyRequest;
}

/** Every obstacle to a declined purchase as it stands now, and the one confirmation that clears them. */
export function RescueScreen({ decline, child, request }: Props): ReactNode {
  const t = useTexts();
  const { rescue: words, format } = t;
  const outlook = useRetryOutlook(decline, child);
  const rescue = useRescue(decline, child, request);
  const [chosen, choose] = useState<PassScope>('once');
  const plan = rescuePlan(
    decline.purchase,
    outlook,
    usePhoneState(({ family }) => family.guardian?.balanceCents ?? 0),
  );
  const { sendCents, hitch, reachCents, offersAlways } = plan;
  const { obstacles, paid, passable, missingCents, now } = outlook;

  const pending = request?.status === 'pending';
  const stopped = obstacles.length > 0 && !paid;
  const deciding = stopped && (request ? pending : passable);
  const labels = [
    !stopped && words.sayTryAgain(child.firstName),
    sendCents && words.allowAndSend(format.money(sendCents)),
    hitch && reachCents > 0 && words.allowUpTo(format.money(reachCents)),
  ];
  const allow =
    hitch === 'card' ? (
      <UnblockCard child={child} />
    ) : (
      <OnlineButton
        icon="biometrics"
        label={labels.find((label) => typeof label === 'string') ?? words.allow}
        disabled={reachCents === 0}
        {...rescue.button}
        onPress={() => rescue.allow(plan, offersAlways ? chosen : 'once')}
      />
    );
  const outcome = request && !pending && (
    <Panel>
      <RequestOutcome {...request} />
    </Panel>
  );
  const footer = (
    <>
      {(deciding || (pending && !paid)) && allow}
      {pending ? (
        <Button
          look="tonal"
          label={paid ? words.closeRequest : words.notNow}
          onPress={() => router.navigate(`/request/${request.id}/decline`)}
        />
      ) : (
        !deciding && <Button label={t.common.done} onPress={goBack} />
      )}
    </>
  );

  // A link or a reply can be ahead of the rules that the phone holds, and those would offer to send the money again.
  if (child.revision < Math.max(decline.revision, request?.revision ?? 0))
    return (
      <Page title={words.title(child.firstName)} exit="close">
        <TillHead decline={decline} now={now} />
        {outcome}
        <AwaitingSync heights={[120]} />
      </Page>
    );
  return (
    <Page
      title={pending ? headlineOf(request, child.firstName, t, now) : words.title(child.firstName)}
      exit="close"
      footer={footer}
    >
      <TillHead decline={decline} now={now} />
      {request && <ChildsWords request={request} decline={decline} />}
      {outcome}
      {deciding ? (
        <>
          <Section title={words.why}>
            <Panel>
              {describeObstacles(decline.purchase, child, outlook, sendCents !== null, t).map((line) => (
                <ListItem key={`${line.title} ${line.detail}`} {...line} />
              ))}
              {restIsSaved(decline.purchase, child) && (
                <ListAction
                  emblem={{ icon: 'piggy', ink: 'accent' }}
                  title={t.goals.saved(format.money(child.savedCents))}
                  detail={t.goals.outOfCardsReach}
                  onPress={() => router.navigate(`/child/${child.id}/goals`)}
                />
              )}
            </Panel>
          </Section>
          {hitch === 'bank' && (
            <Notice icon="alert" ink="waiting" text={words.bankIsShort(format.money(missingCents))} />
          )}
          {offersAlways && reachCents > 0 && <ScopeChoices chosen={chosen} onChoose={choose} />}
        </>
      ) : (
        <RetryVerdict outlook={outlook} child={child} />
      )}
      {!deciding && <SavingRemedy purchase={decline.purchase} child={child} outlook={outlook} />}
      <CoverDebt child={child} />
      {stopped && passable && !deciding && (
        <Button look="tonal" label={words.allowThis} onPress={() => router.replace(`/till/${decline.id}`)} />
      )}
      {rescue.sheet}
    </Page>
  );
}

import { passFor, type Child } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Column, Panel, Row } from '@/components/layout';
import { Page } from '@/components/page';
import { Spotlight } from '@/components/spotlight';
import { corners } from '@/constants/tokens';
import { QueueTrouble } from '@/features/outbox/components/queue-trouble';
import { useTrouble } from '@/features/outbox/use-trouble';
import { CancelButton } from '@/features/requests/components/cancel-button';
import { GuardianReply } from '@/features/requests/components/guardian-reply';
import { useAnswerSeen } from '@/features/requests/use-answer-seen';
import { AskToAllow, canAsk } from '@/features/statement/components/ask-to-allow';
import { SavingRemedy, savingRemedyOf } from '@/features/statement/components/saving-remedy';
import type { Decline } from '@/features/statement/retry-outlook';
import { shopTitle } from '@/features/statement/shop-title';
import { useRetryOutlook } from '@/features/statement/use-retry-outlook';
import { goBack } from '@/hooks/go-back';
import { useIsLookedAt } from '@/hooks/use-is-looked-at';
import { useReadAloud } from '@/hooks/use-read-aloud';
import { useSeen } from '@/hooks/use-seen';
import { useTexts } from '@/i18n/use-texts';

import { minutesLeftOf, tillStory } from '../till-story';

import { TimeLeft } from './time-left';

/** One screen that stays with a child at a till: the decline, the wait, "try again" and the purchase. */
export function ChildTillScreen({ decline, child }: { decline: Decline; child: Child }): ReactNode {
  const t = useTexts();
  const { till, statement, format } = t;
  const outlook = useRetryOutlook(decline, child);
  const { request, pass, paid, now } = outlook;
  const { stage, ...story } = tillStory(decline, child, outlook, t);
  const trouble = useTrouble(stage === 'asked' ? request?.id : undefined);
  useAnswerSeen(request?.onServer ?? null, true);
  useSeen(stage === 'clear' ? passFor(child.passes, decline.purchase, now)?.id : undefined);
  useReadAloud(useIsLookedAt() && story.title);

  const [shop, price] = [shopTitle(decline.purchase, t), format.money(decline.purchase.amountCents)];
  const minutes = stage === 'clear' && pass ? minutesLeftOf(pass, now) : null;
  const reply = request?.onServer?.guardianReply;
  // The wait has no Done, which the second half of a double tap on Ask would press.
  const waiting = stage === 'asked' && request?.standing !== 'declined';
  const saving = { purchase: decline.purchase, child, outlook };
  const savingRemedy = !waiting && savingRemedyOf(saving);
  const says = [
    ...(trouble ? [trouble.title, trouble.reason] : [story.title, story.detail]),
    stage === 'stopped' && statement.moneyIsSafe,
    minutes !== null && till.minutesLeft(minutes),
    reply && t.requests.says.reply(reply),
    canAsk(outlook) && till.says.ask,
    savingRemedy && t.piggy.says[savingRemedy],
  ];
  const footer = canAsk(outlook) ? (
    <>
      <AskToAllow decline={decline} />
      <SavingRemedy {...saving} />
    </>
  ) : (
    <>
      {paid && !paid.justification && (
        <Button
          icon="tell"
          label={t.home.whatDidYouBuy}
          says={t.home.whatDidYouBuy}
          onPress={() => router.replace(`/explain/${paid.id}`)}
        />
      )}
      <SavingRemedy {...saving} />
      <Button
        look={stage === 'clear' ? 'filled' : 'tonal'}
        icon="check"
        label={t.common.done}
        onPress={goBack}
      />
    </>
  );

  return (
    <Page title="" exit="close" says={says} footer={!waiting && footer}>
      <Column gap="md" middle>
        <Spotlight
          {...story}
          sign={stage === 'stopped' ? 'no' : stage === 'clear' ? 'yes' : undefined}
          detail={trouble ? undefined : story.detail}
          says={says}
        >
          {stage === 'stopped' && (
            <AppText kind="heading" centred>
              {statement.moneyIsSafe}
            </AppText>
          )}
        </Spotlight>
        {request && waiting && <QueueTrouble itemId={request.id} />}
        {request && !paid && <GuardianReply request={request} />}
        <Panel style={styles.purchase}>
          <Row spread>
            <AppText kind="strong">{shop}</AppText>
            <Amount size="card">{paid ? format.money(-paid.amountCents) : price}</Amount>
          </Row>
          {minutes !== null && <TimeLeft minutes={minutes} />}
        </Panel>
        {request && waiting && <CancelButton request={request} />}
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  purchase: { borderRadius: corners.hero },
});

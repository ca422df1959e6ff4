import { isAdultOnly, type Child, type Entry } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { CommandNotices } from '@/features/commands/components/command-notices';
import { RequestRow } from '@/features/requests/components/request-row';
import { restrictionSubject } from '@/features/restrictions/restriction-commands';
import { useRestrictions } from '@/features/restrictions/use-restrictions';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';
import { selectIsGuardian } from '@/store/session.slice';

import { isRetriable, type Decline } from '../retry-outlook';
import { useRetryOutlook } from '../use-retry-outlook';

import { AskToAllow, canAsk } from './ask-to-allow';
import { RetryVerdict } from './retry-verdict';
import { SavingRemedy } from './saving-remedy';
import { UnblockCard } from './unblock-card';

interface Props {
  decline: Decline;
  child: Child;
  openTill: () => void;
}

function ForGuardian({ decline, child, openTill }: Props): ReactNode {
  const t = useTexts();
  const outlook = useRetryOutlook(decline, child);
  const { isSaving, flip, problem, sheet } = useRestrictions(child);
  const { category, obstacles: then } = decline.purchase;
  const obstacles = outlook.paid ? [] : outlook.obstacles;
  const asThePageSays = obstacles.length === 1 && obstacles[0] === then[0];
  const asked = outlook.request?.standing === 'pending' && outlook.request.id;
  const switches = [
    ['category', category, t.statement.allowCategory(t.restrictions.categories[category].name)],
    ['abroad', 'abroad', t.restrictions.allowAbroad],
  ] as const;

  return (
    <>
      {!asThePageSays && <RetryVerdict outlook={outlook} child={child} />}
      {obstacles.includes('blocked') ? (
        <UnblockCard child={child} />
      ) : (
        outlook.passable &&
        obstacles.length > 0 && (
          <Button
            icon="check"
            label={t.rescue.allowThis}
            onPress={asked ? () => router.navigate(`/request/${asked}`) : openTill}
          />
        )
      )}
      <CommandNotices
        subjects={switches.map(([, restriction]) => restrictionSubject(child.id, restriction))}
      />
      {switches
        .filter(([obstacle]) => obstacles.includes(obstacle))
        .map(([obstacle, restriction, label], place) => (
          <OnlineButton
            key={obstacle}
            look="tonal"
            icon="switches"
            label={label}
            busy={isSaving(restriction)}
            problem={place === 0 ? problem : null}
            onPress={() => flip(restriction, true)}
          />
        ))}
      <SavingRemedy purchase={decline.purchase} child={child} outlook={outlook} />
      {sheet}
    </>
  );
}

function ForChild({ decline, child, openTill }: Props): ReactNode {
  const { till } = useTexts();
  const outlook = useRetryOutlook(decline, child);
  const { paid, passable, obstacles, request } = outlook;
  if (passable && !paid && obstacles.length === 0)
    return <Button icon="card" label={till.tryAgain} onPress={openTill} />;
  return (
    <>
      {canAsk(outlook) ? (
        <AskToAllow decline={decline} onAsked={openTill} />
      ) : (
        request && <RequestRow request={request} />
      )}
      <SavingRemedy purchase={decline.purchase} child={child} outlook={outlook} />
    </>
  );
}

/** What can be done on the spot about a declined attempt. */
export function DeclineRemedy({ entry, child }: { entry: Entry; child: Child }): ReactNode {
  const Remedy = usePhoneState(selectIsGuardian) ? ForGuardian : ForChild;
  if (!isRetriable(entry) || isAdultOnly(entry.purchase.mcc) || child.status === 'closed') return null;
  return <Remedy decline={entry} child={child} openTill={() => router.navigate(`/till/${entry.id}`)} />;
}

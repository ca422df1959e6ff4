import { isAdultOnly, type Child, type Purchase } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useCardActions } from '@/features/card/use-card-actions';
import { CommandNotices } from '@/features/commands/components/command-notices';
import {
  isAllowed,
  restrictionSubject,
  type Restriction,
} from '@/features/restrictions/restriction-commands';
import { useRestrictions } from '@/features/restrictions/use-restrictions';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';
import { selectIsGuardian } from '@/store/session.slice';

import { shopTitle } from '../shop-title';

function Allow({
  child,
  restriction,
  label,
}: {
  child: Child;
  restriction: Restriction;
  label: string;
}): ReactNode {
  const t = useTexts();
  const { isSaving, flip, problem, sheet } = useRestrictions(child);
  if (isAllowed(child, restriction)) return <Notice icon="check" text={t.statement.allowedNow} />;
  return (
    <>
      <CommandNotices subjects={[restrictionSubject(child.id, restriction)]} />
      <OnlineButton
        icon="check"
        label={label}
        busy={isSaving(restriction)}
        problem={problem}
        onPress={() => flip(restriction, true)}
      />
      {sheet}
    </>
  );
}

function Unblock({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const { offered, perform, busy, problem, sheet } = useCardActions(child);
  if (child.card?.state === 'active') return <Notice icon="check" text={t.statement.activeNow} />;
  if (!offered.includes('unblock'))
    return (
      <Button
        icon="card"
        label={t.card.titleOf(child.firstName)}
        onPress={() => router.navigate(`/child/${child.id}/card`)}
      />
    );
  return (
    <>
      <OnlineButton
        icon="unlock"
        label={t.statement.unblockCard}
        busy={busy}
        problem={problem}
        onPress={() => perform('unblock')}
      />
      {sheet}
    </>
  );
}

/** What can be done on the spot about a declined attempt. */
export function DeclineRemedy({ purchase, child }: { purchase: Purchase; child: Child }): ReactNode {
  const t = useTexts();
  const isGuardian = usePhoneState(selectIsGuardian);
  const { declineReason, category } = purchase;
  if (declineReason === 'unknown' || isAdultOnly(purchase.mcc) || child.status === 'closed') return null;

  if (declineReason === 'funds') {
    const cents = purchase.amountCents - child.balanceCents;
    if (cents <= 0) return <Notice icon="check" text={t.statement.enoughNow} />;
    if (!isGuardian)
      return (
        <Button
          icon="hand"
          label={t.statement.askForMissing}
          onPress={() =>
            router.navigate({ pathname: '/ask', params: { cents, reason: shopTitle(purchase, t) } })
          }
        />
      );
    return (
      <OnlineButton
        icon="send"
        label={t.transfers.title.to_child}
        onPress={() => router.navigate({ pathname: '/send', params: { childId: child.id, cents } })}
      />
    );
  }
  if (!isGuardian || declineReason === 'shop' || declineReason === 'limit') return null;
  if (declineReason === 'blocked') return <Unblock child={child} />;
  if (declineReason === 'abroad')
    return <Allow child={child} restriction="abroad" label={t.restrictions.allowAbroad} />;
  return (
    <Allow
      child={child}
      restriction={category}
      label={t.statement.allowCategory(t.restrictions.categories[category].name)}
    />
  );
}

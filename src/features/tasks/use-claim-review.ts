import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import type { ProblemCode } from '@/api/problem';
import { sendCommand } from '@/features/commands/send-command';
import { useConfirmation } from '@/features/lock/use-confirmation';
import { selectRequest } from '@/features/requests/request.selectors';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { commandsDismissed } from '@/store/commands.slice';
import { selectChildren, selectGuardianId } from '@/store/family.selectors';
import { haveEqualItems, usePhoneDispatch, usePhoneState } from '@/store/hooks';

import { isPayable, payClaim, paymentOf, selectPendingClaims, totalOf, type Payment } from './payments';

interface ClaimReview {
  /** Every claim that was pending during this visit. Each keeps its place, to show how it ended. */
  payments: Payment[];
  ticked: Payment[];
  /** Those that the guardian has confirmed during this visit. */
  sent: Payment[];
  tick: (claimId: string, on: boolean) => void;
  button: { problem: ProblemCode | null; onPress: () => void };
  sheet: ReactNode;
}

/** Pays the ticked claims under one confirmation. Each is a command of its own, and ends in its own way. */
export function useClaimReview(): ClaimReview {
  const { tasks, format } = useTexts();
  const dispatch = usePhoneDispatch();
  const { confirm, sheet } = useConfirmation();
  const confirming = useTask();
  const children = usePhoneState(selectChildren);
  const guardianId = usePhoneState(selectGuardianId);
  const pendingIds = usePhoneState(selectPendingClaims)
    .map(({ id }) => id)
    .reverse();
  const [listedIds, setListedIds] = useState(pendingIds);
  // One that arrives later starts unticked, so that the sum never grows under the guardian's finger.
  const [tickedIds, setTickedIds] = useState(pendingIds);
  const [sentIds, setSentIds] = useState<string[]>([]);
  const arrivedIds = pendingIds.filter((id) => !listedIds.includes(id));
  if (arrivedIds.length > 0) {
    setListedIds([...listedIds, ...arrivedIds]);
    if (listedIds.length === 0) setTickedIds(arrivedIds);
  }

  const payments = usePhoneState(
    (state) =>
      listedIds.flatMap((id) => selectRequest(state, id) ?? []).map((claim) => paymentOf(state, claim)),
    haveEqualItems,
  );
  const ticked = payments.filter((payment) => isPayable(payment) && tickedIds.includes(payment.claim.id));
  const sent = payments.filter(({ claim }) => sentIds.includes(claim.id));

  // Whatever was not paid stays on Home, since its row may never have been scrolled to.
  const dismissPaid = useEffectEvent(() =>
    dispatch(commandsDismissed(sent.flatMap(({ command }) => (command?.stage === 'done' ? command : [])))),
  );
  useEffect(() => () => void dismissPaid(), []);

  async function payTicked(): Promise<void> {
    const claims = ticked.map(({ claim }) => claim);
    const shares = children.flatMap(({ id, firstName }) => {
      const cents = totalOf(claims.filter(({ childId }) => childId === id));
      return cents > 0 ? `${firstName}: ${format.money(cents)}` : [];
    });
    const title = tasks.review.question(claims.length, format.money(totalOf(claims)));
    const pinHash = await confirm({ title, detail: shares.join(' · ') });
    if (pinHash === null) return;
    setSentIds([...sentIds, ...claims.map(({ id }) => id)]);
    for (const claim of claims) void dispatch(sendCommand(payClaim(claim, guardianId), pinHash));
  }

  return {
    payments,
    ticked,
    sent,
    tick: (claimId, on) =>
      setTickedIds(on ? [...tickedIds, claimId] : tickedIds.filter((id) => id !== claimId)),
    button: { problem: confirming.problem, onPress: () => confirming.run(payTicked) },
    sheet,
  };
}

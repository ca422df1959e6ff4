import type { Child, TransferOrder } from '@pataca/domain';
import type { ReactNode } from 'react';
import { useStore } from 'react-redux';

import { CallFailure, refusalCodeSchema } from '@/api/problem';
import { showToast } from '@/components/toasts';
import { useConfirmation } from '@/features/lock/use-confirmation';
import { useIsMounted } from '@/hooks/use-is-mounted';
import { useIsStillIn } from '@/hooks/use-is-still-in';
import type { ShownProblem } from '@/hooks/use-problem';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch } from '@/store/hooks';
import type { PhoneState } from '@/store/root-reducer';
import { selectTrackedTransfer, transferDismissed } from '@/store/transfers.slice';

import { describeTransfer } from './describe-transfer';
import { discardTransfer, resendTransfer, sendTransfer, type TransferOutcome } from './transfer.service';

export interface TransferSending extends ShownProblem {
  /** A new transfer is on its way, whose refusal the form will show. */
  busy: boolean;
  send: (order: TransferOrder) => void;
  resend: (order: TransferOrder) => void;
  discard: (order: TransferOrder) => void;
  sheet: ReactNode;
}

function throwIfRefused(outcome: TransferOutcome): void {
  if (outcome.status === 'refused') throw new CallFailure(refusalCodeSchema.parse(outcome.problem));
}

export function useTransferSending({ firstName }: Child): TransferSending {
  const t = useTexts();
  const store = useStore<PhoneState>();
  const dispatch = usePhoneDispatch();
  const { confirm, sheet } = useConfirmation();
  const sending = useTask();
  const discarding = useTask();
  const isMounted = useIsMounted();
  const isStillIn = useIsStillIn();

  function clearProblem(): void {
    sending.clearProblem();
    discarding.clearProblem();
  }

  async function confirmAndSend(order: TransferOrder, isNew: boolean): Promise<void> {
    clearProblem();
    const amount = t.format.money(order.amountCents);
    const pinHash = await confirm({ title: t.transfers.question[order.direction](amount, firstName) });
    if (!pinHash) return;
    const outcome = await dispatch((isNew ? sendTransfer : resendTransfer)(order, pinHash));
    const tracked = selectTrackedTransfer(store.getState(), order.id);
    if (!tracked || !isStillIn()) return;
    if (!isMounted()) {
      const detail = t.transfers.summary[order.direction](amount, firstName);
      return showToast({ ...describeTransfer(tracked, t), detail });
    }
    // Only the form that was filled in for this order can correct it. Any other refusal gets its own screen.
    if (isNew && outcome.status === 'refused') dispatch(transferDismissed(order.id));
    throwIfRefused(outcome);
  }

  async function discard({ id }: TransferOrder): Promise<void> {
    clearProblem();
    const outcome = await dispatch(discardTransfer(id));
    throwIfRefused(outcome);
    if (outcome.status !== 'done' || !isStillIn()) return;
    const tracked = selectTrackedTransfer(store.getState(), id);
    if (!tracked) showToast(t.transfers.discarded);
    else if (tracked.outcome?.status === 'completed')
      showToast({ icon: 'info', ...t.transfers.notDiscarded });
  }

  return {
    busy: sending.busy,
    problem: sending.problem ?? discarding.problem,
    clearProblem,
    sheet,
    send: (order) => sending.run(() => confirmAndSend(order, true)),
    resend: (order) => sending.run(() => confirmAndSend(order, false)),
    discard: (order) => discarding.run(() => discard(order)),
  };
}

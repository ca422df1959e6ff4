import type { Child, TransferOrder } from '@pataca/domain';
import { useState, type ReactNode } from 'react';

import { useConfirmation } from '@/features/lock/use-confirmation';
import { useIsMounted } from '@/hooks/use-is-mounted';
import { useTask, type Task } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch } from '@/store/hooks';

import { recordTransfer, submitTransfer } from './transfer.service';

const ASK_AGAIN_MS = 2_000;

export interface TransferSending extends Omit<Task, 'run'> {
  /** `checking` once a try went unanswered. */
  stage: 'idle' | 'sending' | 'checking';
  /** Asks for confirmation, then sends the same id until the server answers or the screen closes. */
  send: (order: TransferOrder, child: Child) => void;
  sheet: ReactNode;
}

export function useTransferSending(): TransferSending {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const { confirm, sheet } = useConfirmation();
  const { run, ...task } = useTask();
  const [stage, setStage] = useState<TransferSending['stage']>('idle');
  const isMounted = useIsMounted();

  async function settle(order: TransferOrder, { firstName }: Child): Promise<void> {
    const pinHash = await confirm({
      title: t.transfers.question[order.direction](t.format.money(order.amountCents), firstName),
    });
    if (!pinHash) return;
    setStage('sending');
    await dispatch(recordTransfer(order));
    while (!(await dispatch(submitTransfer(order, pinHash))) && isMounted()) {
      setStage('checking');
      await new Promise((resolve) => setTimeout(resolve, ASK_AGAIN_MS));
    }
  }

  return {
    ...task,
    stage,
    sheet,
    send: (order, child) => run(() => settle(order, child).finally(() => setStage('idle'))),
  };
}

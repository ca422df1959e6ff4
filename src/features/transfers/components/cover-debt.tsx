import { MAX_AMOUNT_CENTS, type Child } from '@pataca/domain';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { showToast } from '@/components/toasts';
import { usePhone } from '@/device/use-phone';
import { catchUp } from '@/features/sync/catch-up';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import { selectTransferWith, transferDismissed } from '@/store/transfers.slice';

import { describeTransfer } from '../describe-transfer';
import { useTransferSending } from '../use-transfer-sending';

/** Sends exactly what a balance below zero lacks. While another transfer to the child is in doubt, it leads there. */
export function CoverDebt({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const words = t.purchases.belowZero;
  const dispatch = usePhoneDispatch();
  const { newId } = usePhone().crypto;
  const sending = useTransferSending(child);
  const [sentId, setSentId] = useState<string>();
  const tracked = usePhoneState((state) => selectTransferWith(state, child.id));
  const amountCents = Math.min(-child.balanceCents, MAX_AMOUNT_CENTS);

  const arrived = tracked?.order.id === sentId && tracked?.outcome?.status === 'completed';
  const onArrived = useEffectEvent(async () => {
    if (!tracked) return;
    const { id, amountCents: cents } = tracked.order;
    showToast({
      ...describeTransfer(tracked, t),
      detail: t.transfers.summary.to_child(t.format.money(cents), child.firstName),
    });
    // Until the phone has the new balance, the button would offer to pay the same debt again.
    if (await dispatch(catchUp())) dispatch(transferDismissed(id));
  });
  useEffect(() => {
    if (arrived) void onArrived();
  }, [arrived]);

  function cover(): void {
    const id = newId();
    setSentId(id);
    sending.send({ id, childId: child.id, direction: 'to_child', amountCents, note: null });
  }

  if (amountCents <= 0) return null;
  return (
    <Notice
      icon="alert"
      ink="waiting"
      title={words.title(child.firstName)}
      text={child.status === 'closed' ? words.closedDetail : words.detail}
      detail={tracked && describeTransfer(tracked, t).title}
    >
      {tracked && tracked.work !== 'sending' ? (
        <Button
          label={t.transfers.seeTransfer}
          onPress={() => router.navigate({ pathname: '/send', params: { childId: child.id } })}
        />
      ) : (
        <OnlineButton
          label={words.cover(t.format.money(amountCents))}
          busy={sending.busy}
          problem={sending.problem}
          onPress={cover}
        />
      )}
      {sending.sheet}
    </Notice>
  );
}

import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useTexts } from '@/i18n/use-texts';
import { selectChildren } from '@/store/family.selectors';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import { selectTrackedTransfers, transferDismissed } from '@/store/transfers.slice';

import { describeTransfer } from '../describe-transfer';

/** Transfers whose end the guardian has not seen, as after the app was killed in mid-send. */
export function TransferNotices(): ReactNode {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const children = usePhoneState(selectChildren);
  const transfers = usePhoneState(selectTrackedTransfers);
  if (!useIsFocused()) return null;

  return transfers.map((tracked) => {
    const { id, childId, direction, amountCents } = tracked.order;
    const name = children.find((child) => child.id === childId)?.firstName ?? '';
    const { icon, ink, title } = describeTransfer(tracked, t);
    const arrived = tracked.outcome?.status === 'completed';
    return (
      <Notice
        key={id}
        icon={icon}
        ink={ink}
        title={title}
        text={t.transfers.summary[direction](t.format.money(amountCents), name)}
        onDismiss={arrived ? () => dispatch(transferDismissed(id)) : undefined}
      >
        <Button
          label={arrived ? t.transfers.seeReceipt : t.transfers.seeTransfer}
          onPress={() => router.navigate({ pathname: '/send', params: { childId, direction } })}
        />
      </Notice>
    );
  });
}

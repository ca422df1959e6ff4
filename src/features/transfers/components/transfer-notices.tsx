import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useTexts } from '@/i18n/use-texts';
import { selectChildren } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';
import { selectTrackedTransfers } from '@/store/transfers.slice';

/** Transfers whose end the guardian has not seen, as after the app was killed in mid-send. */
export function TransferNotices(): ReactNode {
  const { transfers, format } = useTexts();
  const children = usePhoneState(selectChildren);
  const tracked = usePhoneState(selectTrackedTransfers);
  if (!useIsFocused()) return null;

  return tracked.map(({ order: { id, childId, direction, amountCents }, outcome }) => {
    const name = children.find((child) => child.id === childId)?.firstName ?? '';
    const titles = {
      pending: transfers.unconfirmed,
      completed: transfers.completed[direction],
      failed: transfers.refused,
    };
    const completed = outcome?.status === 'completed';
    return (
      <Notice
        key={id}
        icon={completed ? 'check' : 'clock'}
        ink={completed ? 'accent' : 'waiting'}
        title={titles[outcome?.status ?? 'pending']}
        text={transfers.summary[direction](format.money(amountCents), name)}
      >
        <Button
          label={completed ? transfers.seeReceipt : transfers.seeTransfer}
          onPress={() => router.navigate({ pathname: '/send', params: { childId } })}
        />
      </Notice>
    );
  });
}

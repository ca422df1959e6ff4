import { MAX_ALLOWANCES, type Child, type Transfer } from '@pataca/domain';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { useTexts } from '@/i18n/use-texts';

import { openAllowance } from '../open-allowance';

/** Offers to make an allowance of money that a guardian sent by hand, unless there is one like it. */
export function RepeatTransfer({ transfer, child }: { transfer?: Transfer | null; child: Child }): ReactNode {
  const t = useTexts();
  if (transfer?.status !== 'completed' || transfer.direction !== 'to_child' || transfer.origin !== 'guardian')
    return null;
  const { amountCents: cents, note } = transfer;
  const isRepeated = child.allowances.some((each) => each.amountCents === cents && each.note === note);
  if (isRepeated || child.status !== 'active' || child.allowances.length >= MAX_ALLOWANCES) return null;
  return (
    <Button
      look="tonal"
      icon="repeat"
      label={t.allowances.repeat}
      onPress={() => openAllowance(child.id, { cents, ...(note && { note }) })}
    />
  );
}

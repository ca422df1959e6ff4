import { saoPauloDate, type Child, type Transfer } from '@pataca/domain';
import type { ReactNode } from 'react';

import { ShareButton } from '@/features/sync/components/share-button';
import { useTexts } from '@/i18n/use-texts';

export function ShareReceipt({ transfer, child }: { transfer?: Transfer | null; child: Child }): ReactNode {
  const t = useTexts();
  if (transfer?.status !== 'completed') return null;
  return (
    <ShareButton
      look="tonal"
      label={t.documents.shareReceipt}
      path={`/transfers/${transfer.id}/receipt`}
      name={`${child.firstName} ${saoPauloDate(new Date(transfer.createdAt))} ${transfer.id.slice(0, 8)}`}
      format="pdf"
    />
  );
}

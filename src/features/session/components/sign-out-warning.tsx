import type { ReactNode } from 'react';

import { Notice } from '@/components/notice';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';
import { selectUnsettledTransfers } from '@/store/transfers.slice';

/** Names no child or amount, since the lock screen shows it too. */
export function SignOutWarning(): ReactNode {
  const t = useTexts();
  const unsettled = usePhoneState(selectUnsettledTransfers).length > 0;
  return unsettled && <Notice icon="clock" ink="waiting" text={t.settings.unsettledTransfer} />;
}

import type { Dispute } from '@pataca/domain';
import type { ReactNode } from 'react';

import { Notice } from '@/components/notice';
import type { Emblem } from '@/constants/icons';
import { useAppStatus } from '@/hooks/use-app-status';
import { useTexts, type Texts } from '@/i18n/use-texts';

const LOOKS: Record<Dispute['status'], Emblem> = {
  open: { icon: 'clock', ink: 'blue' },
  won: { icon: 'undo', ink: 'accent' },
  lost: { icon: 'statement', ink: 'blue' },
  unknown: { icon: 'statement', ink: 'blue' },
};

export function disputeStage({ status, refunded }: Dispute): keyof Texts['disputes']['forChild'] {
  return status === 'won' && refunded ? 'refunded' : status;
}

export function DisputeState({ dispute }: { dispute: Dispute }): ReactNode {
  const { disputes: words, format } = useTexts();
  const { forChild } = useAppStatus();
  const { status, reason, createdAt } = dispute;
  return (
    <Notice
      {...LOOKS[status]}
      title={words.status[status]}
      text={(forChild ? words.forChild : words.forGuardian)[disputeStage(dispute)]}
      detail={forChild ? undefined : words.opened(words.reasons[reason], format.date(createdAt))}
    />
  );
}

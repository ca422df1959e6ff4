import type { MoneyRequest, RequestStatus } from '@pataca/domain';
import type { ReactNode } from 'react';

import { ListItem } from '@/components/list-item';
import { Notice } from '@/components/notice';
import type { Emblem } from '@/constants/icons';
import { useTexts } from '@/i18n/use-texts';

import { loweredCentsOf } from '../describe-request';

const EMBLEMS: Record<RequestStatus | 'unknown', Emblem> = {
  pending: { icon: 'clock', ink: 'waiting' },
  approved: { icon: 'check', ink: 'moneyIn' },
  declined: { icon: 'close', ink: 'danger' },
  cancelled: { icon: 'forbidden', ink: 'quiet' },
  unknown: { icon: 'info', ink: 'quiet' },
};

export function RequestOutcome(request: MoneyRequest): ReactNode {
  const { kind, status, approvedAmountCents: paid, guardianReply } = request;
  const { requests, rescue, format } = useTexts();
  const lowered = loweredCentsOf(request);
  return (
    <>
      <ListItem
        emblem={EMBLEMS[status]}
        detail={kind === 'purchase' && paid ? rescue.sent(format.money(paid)) : undefined}
        title={lowered ? requests.approvedAt(format.money(lowered)) : requests.statuses[status]}
      />
      {guardianReply && <Notice icon="guardian" ink="quiet" text={guardianReply} />}
    </>
  );
}

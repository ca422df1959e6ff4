import type { MoneyRequest, RequestStatus } from '@pataca/domain';
import type { ReactNode } from 'react';

import { ListItem } from '@/components/list-item';
import { Notice } from '@/components/notice';
import type { Emblem } from '@/constants/icons';
import { signerOf } from '@/features/children/nickname-of';
import { dotted } from '@/i18n/dotted';
import { useTexts } from '@/i18n/use-texts';
import { selectChild } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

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
  const t = useTexts();
  const { requests, rescue, format } = t;
  const child = usePhoneState((state) => selectChild(state, request.childId));
  const signer = signerOf(child, t, request.decidedBy);
  const details = [
    signer && t.guardians.answeredBy(signer),
    kind === 'purchase' && paid && rescue.sent(format.money(paid)),
  ];
  const lowered = loweredCentsOf(request);
  return (
    <>
      <ListItem
        emblem={EMBLEMS[status]}
        detail={dotted(details) || undefined}
        title={lowered ? requests.approvedAt(format.money(lowered)) : requests.statuses[status]}
      />
      {guardianReply && <Notice icon="guardian" ink="quiet" text={guardianReply} />}
    </>
  );
}

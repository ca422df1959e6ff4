import type { Justification, MoneyRequest } from '@pataca/domain';

import type { Order } from '../../platform/database/model';
import type { Query, Where } from '../../platform/database/query';
import { justificationOf } from '../explanations/justification.view';

import { Requests, type RequestRecord } from './request.model';

interface FullRequest extends RequestRecord {
  justification: Justification | null;
}

export function fullRequests(
  where: Where<RequestRecord>,
  order?: Order<RequestRecord>,
): Query<FullRequest[]> {
  return Requests.all(where, {
    ...order,
    with: ({ id }) => ({ justification: justificationOf('request', id) }),
  });
}

export function requestView(request: FullRequest): MoneyRequest {
  return {
    id: request.id,
    childId: request.childId,
    revision: request.revision,
    kind: request.kind,
    entryId: request.entryId,
    cardId: request.cardId,
    goalId: request.goalId,
    taskId: request.taskId,
    doneOn: request.doneOn,
    amountCents: request.amountCents,
    reason: request.reason,
    picture: request.picture,
    status: request.status,
    approvedAmountCents: request.approvedAmountCents,
    guardianReply: request.guardianReply,
    createdAt: request.createdAt.toISOString(),
    decidedAt: request.decidedAt?.toISOString() ?? null,
    decidedBy: request.decidedBy,
    expiresAt: request.expiresAt?.toISOString() ?? null,
    justification: request.justification,
  };
}

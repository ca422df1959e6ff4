import type { MoneyRequest } from '@pataca/domain';

import { justificationView } from '../justifications/justification.view';

import type { FullRequest } from './request.repository';

export function requestView({
  position,
  createdAt,
  decidedAt,
  justification,
  ...request
}: FullRequest): MoneyRequest {
  return {
    ...request,
    createdAt: createdAt.toISOString(),
    decidedAt: decidedAt?.toISOString() ?? null,
    justification: justification && justificationView(justification),
  };
}

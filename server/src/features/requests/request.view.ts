import type { MoneyRequest } from '@pataca/domain';

import type { FullRequest } from './request.repository';
import { justificationView } from '../justifications/justification.view';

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

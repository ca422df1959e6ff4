import { uploadPath, type Goal } from '@pataca/domain';

import type { Operand, Query } from '../../platform/database/query';
import { Justifications } from '../explanations/justification.model';
import { StandingOrders } from '../standing-orders/standing-order.model';

import { Goals } from './goal.model';

/** Oldest first. */
export function openGoalViews(childId: Operand<string>): Query<Goal[]> {
  return Goals.all(
    { childId, closed: false },
    {
      orderBy: 'position',
      with: ({ id, requestId }) => ({
        bonus: StandingOrders.one({ id, origin: 'bonus' }).map((order) => (order?.ended ? null : order)),
        photoId: Justifications.value('photoId', { targetType: 'request', targetId: requestId }),
      }),
    },
  ).map((goals) =>
    goals.map(({ bonus, photoId, ...goal }) => ({
      id: goal.id,
      childId: goal.childId,
      name: goal.name,
      picture: goal.picture,
      photoPath: photoId && uploadPath(photoId),
      targetCents: goal.targetCents,
      savedCents: goal.savedCents,
      bonusPercent: bonus?.percent ?? 0,
      bonusGuardianId: bonus?.guardianId ?? null,
      bonusDueOn: bonus?.nextDueOn ?? null,
      unpaidOn: bonus?.unpaidOn ?? null,
      unpaidCents: bonus?.unpaidCents ?? 0,
    })),
  );
}

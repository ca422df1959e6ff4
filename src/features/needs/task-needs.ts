import { selectPendingClaims, totalOf } from '@/features/tasks/payments';
import { dotted } from '@/i18n/dotted';
import { selectOpenChildren } from '@/store/family.selectors';

import type { NeedSource } from './need';

/** One row for each child, since their tasks are approved together. */
export const taskNeeds: NeedSource = (state, t) =>
  selectOpenChildren(state).flatMap((child) => {
    const words = t.tasks.review;
    const claims = selectPendingClaims(state).filter(({ childId }) => childId === child.id);
    if (claims.length === 0) return [];
    const detail = [
      claims.some(({ justification }) => justification?.photoPath) && words.withPhoto,
      claims.some(({ justification }) => justification?.audioPath) && words.withVoice,
      [...new Set(claims.map(({ reason }) => reason))].reverse().join(', '),
    ];
    return {
      key: `tasks ${child.id}`,
      about: child,
      title: words.did(child.firstName, claims.length),
      detail: dotted(detail),
      amountCents: totalOf(claims),
      href: '/tasks-done',
    };
  });

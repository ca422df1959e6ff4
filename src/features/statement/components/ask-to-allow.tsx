import { MAX_PENDING_REQUESTS } from '@pataca/domain';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { CATEGORY_PICTURES } from '@/constants/category-pictures';
import { enqueue } from '@/features/outbox/outbox.service';
import { isOpen, selectWaitingCount } from '@/features/requests/shown-request';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';

import type { Decline, RetryOutlook } from '../retry-outlook';
import { shopTitle } from '../shop-title';

/** A no is not asked about again. */
export function canAsk({ passable, obstacles, paid, request }: RetryOutlook): boolean {
  const settled = request && (isOpen(request) || request.standing === 'declined');
  return passable && obstacles.length > 0 && !obstacles.includes('blocked') && !paid && !settled;
}

/** The child's one tap. */
export function AskToAllow({ decline, onAsked }: { decline: Decline; onAsked?: () => void }): ReactNode {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const task = useTask();
  const { id: entryId, childId, purchase } = decline;
  if (usePhoneState((state) => selectWaitingCount(state, 'purchase')) >= MAX_PENDING_REQUESTS)
    return <Notice icon="clock" ink="waiting" text={t.common.problems.too_many_pending} />;

  async function ask(): Promise<void> {
    const wish = {
      amountCents: purchase.amountCents,
      reason: shopTitle(purchase, t),
      picture: CATEGORY_PICTURES[purchase.category],
    };
    await dispatch(enqueue(childId, { kind: 'request', ...wish, about: { kind: 'purchase', entryId } }));
    onAsked?.();
  }
  return (
    <Button
      icon="ask"
      label={t.till.ask}
      says={t.till.says.asking}
      busy={task.busy}
      onPress={() => task.run(ask)}
      problem={task.problem}
    />
  );
}

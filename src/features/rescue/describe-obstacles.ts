import { limitsPassedBy, type Child, type DeclineReason, type Purchase } from '@pataca/domain';

import { ABROAD_EMBLEM, type Emblem } from '@/constants/icons';
import { limitedName, limitLine } from '@/features/limits/describe-limit';
import type { RetryOutlook } from '@/features/statement/retry-outlook';
import type { Texts } from '@/i18n/use-texts';

interface ObstacleWords {
  emblem: Emblem;
  title: string;
  detail?: string;
}

const FORBIDDEN: Emblem = { icon: 'forbidden', ink: 'danger' };

/** A line for each thing that stands in a retry's way, and so one for each limit. */
export function describeObstacles(
  purchase: Purchase,
  child: Child,
  { obstacles, missingCents, now }: RetryOutlook & { now: Date },
  sentAlong: boolean,
  t: Texts,
): ObstacleWords[] {
  const words = t.rescue.obstacles;
  const lines: Record<DeclineReason, ObstacleWords | ObstacleWords[]> = {
    blocked: { emblem: { icon: 'lock', ink: 'danger' }, title: words.card, detail: words.cardDetail },
    shop: { emblem: FORBIDDEN, title: words.shop },
    category: {
      emblem: FORBIDDEN,
      title: words.switchedOff(t.restrictions.categories[purchase.category].name),
    },
    abroad: {
      emblem: ABROAD_EMBLEM,
      title: words.switchedOff(t.restrictions.abroad),
      detail: t.format.country(purchase.country),
    },
    funds: {
      emblem: { icon: 'moneyIn', ink: 'waiting' },
      title: words.missing(t.format.money(missingCents)),
      detail: sentAlong ? words.sentAlong : undefined,
    },
    limit: limitsPassedBy(child.limits, purchase, now).map((limit) => ({
      emblem: { icon: 'gauge', ink: 'waiting' },
      title: words.limit(limitedName(limit.category, t)),
      detail: limitLine(limit, t),
    })),
  };
  return obstacles.flatMap((obstacle) => lines[obstacle]);
}

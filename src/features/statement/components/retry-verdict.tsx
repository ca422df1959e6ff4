import type { Child } from '@pataca/domain';
import type { ReactNode } from 'react';

import { Notice } from '@/components/notice';
import { useTexts } from '@/i18n/use-texts';

import type { RetryOutlook } from '../retry-outlook';

/** Tells a guardian what a retry would meet now. */
export function RetryVerdict({ outlook, child }: { outlook: RetryOutlook; child: Child }): ReactNode {
  const { rescue, statement, format } = useTexts();
  const { paid, pass, obstacles } = outlook;
  if (paid)
    return (
      <Notice
        icon="check"
        title={rescue.paid}
        text={rescue.paidAt(format.money(-paid.amountCents), format.time(paid.occurredAt))}
      />
    );
  if (obstacles.length === 0)
    return (
      <Notice
        icon="check"
        title={rescue.canRetry(child.firstName)}
        text={pass ? rescue.passUntil(format.time(pass.expiresAt)) : rescue.allowedNow}
      />
    );
  const names = obstacles.map((obstacle) => statement.declineReasons[obstacle].toLowerCase());
  return <Notice icon="forbidden" ink="quiet" text={rescue.stillStopped(names.join(', '))} />;
}

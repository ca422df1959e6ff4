import { isAdultOnly, type Child, type Purchase } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { CATEGORY_PICTURES } from '@/constants/category-pictures';
import { canWish, SaveUpButton } from '@/features/requests/components/save-up-button';
import { useAppStatus } from '@/hooks/use-app-status';
import { useTexts } from '@/i18n/use-texts';

import { restIsSaved } from '../describe-decline';
import type { RetryOutlook } from '../retry-outlook';

interface Props {
  purchase: Purchase;
  child: Child;
  outlook: RetryOutlook;
}

/** What the piggy bank has to do with a decline: it holds the rest, or it is the way to afford the thing. */
export function savingRemedyOf({
  purchase,
  child,
  outlook: { paid, obstacles },
}: Props): 'see' | 'saveUp' | null {
  if (paid || obstacles.length === 0 || obstacles.includes('blocked') || isAdultOnly(purchase.mcc))
    return null;
  if (restIsSaved(purchase, child)) return 'see';
  return canWish(child) ? 'saveUp' : null;
}

export function SavingRemedy(props: Props): ReactNode {
  const { purchase, child } = props;
  const { goals } = useTexts();
  const { forChild } = useAppStatus();
  const remedy = savingRemedyOf(props);
  const see = (): void =>
    forChild ? router.dismissTo('/piggy-bank') : router.navigate(`/child/${child.id}/goals`);
  if (remedy === 'see')
    return <Button look="tonal" icon="piggy" label={goals.see} says={goals.see} onPress={see} />;
  return (
    remedy &&
    forChild && <SaveUpButton cents={purchase.amountCents} picture={CATEGORY_PICTURES[purchase.category]} />
  );
}

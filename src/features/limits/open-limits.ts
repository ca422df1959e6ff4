import type { Category, LimitPeriod } from '@pataca/domain';
import { router } from 'expo-router';

export function openLimits(childId: string, category: Category | null, period?: LimitPeriod): void {
  router.navigate({
    pathname: '/child/[childId]/limits',
    params: { childId, ...(category && { category }), ...(period && { period }) },
  });
}

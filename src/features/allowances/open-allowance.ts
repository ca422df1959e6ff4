import type { Child } from '@pataca/domain';
import { router } from 'expo-router';

/** Opens the allowance with that `id`, or the form for a new one. */
export function openAllowance(
  childId: string,
  params: { id?: string; cents?: number; note?: string } = {},
): void {
  router.navigate({ pathname: '/child/[childId]/allowance', params: { childId, ...params } });
}

export function openAllowances({ id, allowances }: Child): void {
  if (allowances.length > 0) router.navigate(`/child/${id}/allowances`);
  else openAllowance(id);
}

import { timedRulesAt, type Child } from '@pataca/domain';

import { useNow } from '@/hooks/use-now';

/** The child as the server would give it now: a new day renews limits and ends a trip, with or without a connection. */
export function useChildNow(child: Child): Child {
  return { ...child, ...timedRulesAt(child, useNow()) };
}

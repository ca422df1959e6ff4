import { startTransition, useEffect, useState } from 'react';

import { useAppStatus } from './use-app-status';

/**
 * Gives `count` items for a screen's first frame, and then all of them.
 * Call it outside the Page, so that after the lock the page comes back whole, to where it was scrolled.
 */
export function useScreenfulFirst<Item>(items: Item[], count: number): Item[] {
  const [whole, setWhole] = useState(false);
  const hasMore = !useAppStatus().concealed && items.length > count;
  useEffect(() => {
    if (hasMore) startTransition(() => setWhole(true));
  }, [hasMore]);
  return whole ? items : items.slice(0, count);
}

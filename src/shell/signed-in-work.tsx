import type { ReactNode } from 'react';

import { useNews } from '@/features/notifications/use-news';

/** What tells the person who is in of things. Silent work belongs in `SeatWork`. */
export function SignedInWork(): ReactNode {
  useNews();
  return null;
}

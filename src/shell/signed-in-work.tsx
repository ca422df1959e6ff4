import type { ReactNode } from 'react';

import { ArrivalCelebration } from '@/features/notifications/arrival-celebration';
import { useNews } from '@/features/notifications/use-news';
import { TillWatch } from '@/features/rescue/components/till-watch';
import { useAppStatus } from '@/hooks/use-app-status';

/** What tells the person who is in of things. Silent work belongs in `SeatWork`. */
export function SignedInWork(): ReactNode {
  useNews();
  return (
    useAppStatus().forChild && (
      <>
        <TillWatch />
        <ArrivalCelebration />
      </>
    )
  );
}

import { useEffect } from 'react';

import { lockAfterAbsence } from '@/features/lock/auto-lock';
import { useNews } from '@/features/notifications/use-news';
import { keepSending } from '@/features/outbox/send-queue';
import { stayLive } from '@/features/sync/stay-live';
import { keepSettlingTransfers } from '@/features/transfers/transfer.service';
import { usePhoneDispatch } from '@/store/hooks';

/** Everything that runs for as long as someone is signed in, locked or not. */
export function SignedInWork(): null {
  const dispatch = usePhoneDispatch();
  useNews();
  useEffect(() => {
    const running = [stayLive, keepSending, keepSettlingTransfers, lockAfterAbsence].map((work) =>
      dispatch(work()),
    );
    return () => running.forEach((stop) => stop());
  }, [dispatch]);
  return null;
}

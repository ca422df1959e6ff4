import { isSameDay } from 'date-fns/isSameDay';

import { useNow } from '@/hooks/use-now';
import { useTexts } from '@/i18n/use-texts';
import { selectIsOutOfDate, selectReachable } from '@/store/connection.slice';
import { usePhoneState } from '@/store/hooks';

/** Says when the server is out of reach, and how old what is on show may be. */
export function useOfflineNotice(): string | null {
  const { common, format } = useTexts();
  const now = useNow();
  const reachable = usePhoneState(selectReachable);
  const syncedAt = usePhoneState((state) =>
    state.session.hasPin && selectIsOutOfDate(state) ? state.connection.syncedAt : undefined,
  );
  if (syncedAt === undefined) return null;
  if (syncedAt === null) return reachable ? null : common.offline;
  const when = isSameDay(syncedAt, now) ? format.time(syncedAt) : format.dateAndTime(syncedAt);
  return reachable ? common.lastUpdated(when) : common.offlineSince(when);
}

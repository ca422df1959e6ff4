import { isSameDay } from 'date-fns/isSameDay';

import { useNow } from '@/hooks/use-now';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';

export function useOfflineNotice(): string | null {
  const { common, format } = useTexts();
  const now = useNow();
  const syncedAt = usePhoneState(({ connection, session }) =>
    connection.reachable || !session.hasPin ? undefined : connection.syncedAt,
  );
  if (syncedAt === undefined) return null;
  if (syncedAt === null) return common.offline;
  return common.lastUpdated(isSameDay(syncedAt, now) ? format.time(syncedAt) : format.dateAndTime(syncedAt));
}

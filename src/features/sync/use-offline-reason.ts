import { useTexts } from '@/i18n/use-texts';
import { selectReachable } from '@/store/connection.slice';
import { usePhoneState } from '@/store/hooks';

/** Why an action that needs the server is disabled. Undefined while the server is in reach. */
export function useOfflineReason(): string | undefined {
  const t = useTexts();
  return usePhoneState(selectReachable) ? undefined : t.common.needsConnection;
}

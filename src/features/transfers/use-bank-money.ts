import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';
import { selectHidesBankBalance } from '@/store/preferences.slice';

/** Writes the guardian's bank balance, or dots while the eye on Home hides it. */
export function useBankMoney(): (cents: number) => string {
  const { home, format } = useTexts();
  return usePhoneState(selectHidesBankBalance) ? (): string => home.hidden : format.money;
}

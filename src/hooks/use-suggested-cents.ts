import { amountField } from '@pataca/domain';
import { useLocalSearchParams } from 'expo-router';

/** The route's `cents` parameter, or 0 when it is missing or no valid amount. */
export function useSuggestedCents(): number {
  const { cents } = useLocalSearchParams<{ cents?: string }>();
  return amountField.safeParse(Number(cents)).data ?? 0;
}

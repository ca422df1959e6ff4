import { CATEGORIES, type Category, type StatementTotals } from '@pataca/domain';

import { useFetched, type Fetched } from '@/hooks/use-fetched';
import { selectEntries } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

import { loadMonthTotals } from './statement.service';

interface MonthSpending extends Fetched<StatementTotals> {
  /** Largest first, without the categories where nothing was spent. */
  slices: { category: Category; cents: number }[];
  spentCents: number;
}

/** Follows live changes: whatever changes a month's totals also writes a new entry. */
export function useMonthSpending(childId: string, monthStart: Date): MonthSpending {
  const newestSequence = usePhoneState((state) => selectEntries(state, childId)[0]?.sequence);
  const totals = useFetched(
    loadMonthTotals(childId, monthStart.getTime()),
    `${childId} ${monthStart.getTime()}`,
    newestSequence,
  );
  const slices = CATEGORIES.map((category) => ({
    category,
    cents: totals.data?.spentByCategory[category] ?? 0,
  }))
    .filter(({ cents }) => cents > 0)
    .sort((one, other) => other.cents - one.cents);
  return { ...totals, slices, spentCents: slices.reduce((sum, { cents }) => sum + cents, 0) };
}

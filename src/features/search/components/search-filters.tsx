import {
  CATEGORIES,
  STATEMENT_FILTERS,
  type Category,
  type Child,
  type StatementFilter,
} from '@pataca/domain';
import type { ReactNode } from 'react';

import { Row } from '@/components/layout';
import { CATEGORY_EMBLEMS } from '@/constants/icons';
import { monthsBackTo } from '@/features/month/months';
import { useAppStatus } from '@/hooks/use-app-status';
import { useNow } from '@/hooks/use-now';
import { useTexts } from '@/i18n/use-texts';

import { FilterChip } from './filter-chip';

export interface Filters {
  filter: StatementFilter;
  category?: Category;
  /** Its first instant. */
  month?: number;
}

interface Props {
  child: Child;
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function SearchFilters({ child, filters, onChange }: Props): ReactNode {
  const { search: words, statement, restrictions, format } = useTexts();
  const { forChild } = useAppStatus();
  const now = useNow();
  const categories = CATEGORIES.map((value) => ({
    value,
    label: restrictions.categories[value].name,
    emblem: CATEGORY_EMBLEMS[value],
  }));
  const months = monthsBackTo(new Date(child.createdAt ?? now), now).map(({ from, middle }) => ({
    value: from.getTime(),
    label: format.monthOfYear(middle),
  }));
  return (
    <Row gap="sm" wrap>
      <FilterChip
        name={words.category}
        options={[{ value: undefined, label: words.anyCategory }, ...categories]}
        chosen={filters.category}
        // A child has no other way out of the purchases alone, which is what a bar of the month opens.
        onChoose={(category) => onChange({ ...filters, category, ...(forChild && { filter: 'all' }) })}
      />
      <FilterChip
        name={words.month}
        options={[{ value: undefined, label: words.anyMonth }, ...months]}
        chosen={filters.month}
        onChoose={(month) => onChange({ ...filters, month })}
      />
      {!forChild && (
        <FilterChip
          name={words.type}
          options={STATEMENT_FILTERS.map((value) => ({ value, label: statement.filters[value] }))}
          chosen={filters.filter}
          onChoose={(filter) => onChange({ ...filters, filter })}
        />
      )}
    </Row>
  );
}

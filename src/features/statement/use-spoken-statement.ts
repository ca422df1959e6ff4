import type { Child, StatementFilter } from '@pataca/domain';

import { useNow } from '@/hooks/use-now';
import type { Sentences } from '@/hooks/use-speech';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';

import { describeEntry } from './describe-entry';
import { selectCompleteFrom, selectStatement } from './statement.service';
import { tellEntry } from './tell-entry';

const MOST_SPOKEN = 3;

export function useSpokenStatement(child: Child | undefined, filter: StatementFilter): Sentences {
  const t = useTexts();
  const now = useNow();
  const childId = child?.id ?? '';
  const entries = usePhoneState((state) => selectStatement(state, childId, filter));
  const isWhole = usePhoneState((state) => selectCompleteFrom(state, childId, filter) === 0);
  if (entries.length === 0)
    return isWhole ? [t.statement.empty[filter], t.statement.emptyDetail] : t.common.loading;
  return [
    ...entries
      .slice(0, MOST_SPOKEN)
      .map((entry) => tellEntry(entry, describeEntry(entry, t, child).title, t, now)),
    t.spoken.statementActions,
  ];
}

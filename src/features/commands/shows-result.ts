import type { KeptCommand } from '@/store/commands.slice';
import { selectChild, selectEntries } from '@/store/family.selectors';
import type { PhoneState } from '@/store/root-reducer';

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

function matches(value: unknown, pattern: unknown): boolean {
  if (Array.isArray(pattern))
    return Array.isArray(value) && pattern.every((wanted) => value.some((item) => matches(item, wanted)));
  if (!isRecord(pattern)) return pattern === undefined || value === pattern;
  return isRecord(value) && Object.entries(pattern).every(([key, wanted]) => matches(value[key], wanted));
}

const onlyIds = (list: unknown): unknown =>
  Array.isArray(list) ? list.filter(isRecord).map(({ id }) => ({ id })) : undefined;

/** Whether the phone's state shows the command's result. Undefined when the state cannot tell. */
export function showsResult(
  state: PhoneState,
  { childId = '', leaves, removes }: Pick<KeptCommand, 'childId' | 'leaves' | 'removes'>,
): boolean | undefined {
  if (!leaves && !removes) return undefined;
  const shown = {
    child: selectChild(state, childId),
    requests: state.family.requests,
    entries: selectEntries(state, childId),
  };
  // The phone holds only recent history, and knows nothing of a request or an entry that has left it.
  if (
    isRecord(leaves) &&
    !matches(shown, { requests: onlyIds(leaves.requests), entries: onlyIds(leaves.entries) })
  )
    return undefined;
  return matches(shown, leaves) && !(removes && matches(shown, removes));
}

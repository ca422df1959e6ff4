import type { Entry } from './wire/shapes';

export const STATEMENT_FILTERS = ['all', 'in', 'out'] as const;
export type StatementFilter = (typeof STATEMENT_FILTERS)[number];

/** A declined attempt moves no money, so it is under neither. */
export const KINDS_BY_DIRECTION: Record<'in' | 'out', readonly Entry['kind'][]> = {
  in: ['transfer_in', 'reversal'],
  out: ['card_purchase', 'transfer_out'],
};

export function passesFilter(kind: Entry['kind'], filter: StatementFilter): boolean {
  return filter === 'all' || KINDS_BY_DIRECTION[filter].includes(kind);
}

export function canBeExplained(kind: Entry['kind']): boolean {
  return kind === 'card_purchase' || kind === 'card_decline';
}

/** What the badge counts: approved purchases with no explanation that are not fully reversed. */
export function awaitsExplanation(entry: Pick<Entry, 'kind' | 'purchase' | 'justification'>): boolean {
  return entry.kind === 'card_purchase' && entry.purchase?.status === 'approved' && !entry.justification;
}

import type { Entry } from './wire/shapes';

export const STATEMENT_FILTERS = ['all', 'in', 'out'] as const;
export type StatementFilter = (typeof STATEMENT_FILTERS)[number];

export const LONGEST_SEARCH = 100;

export const EXPORT_FORMATS = ['pdf', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];
export const LONGEST_EXPORT_DAYS = 366;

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

export function isTransfer(kind: Entry['kind']): boolean {
  return kind === 'transfer_in' || kind === 'transfer_out';
}

/** The entry that stands for the whole purchase. Any other is an adjustment or a refund of it. */
export function mainEntryId({ id, purchase }: Pick<Entry, 'id' | 'purchase'>): string {
  return purchase?.entryId ?? id;
}

/** What the badge counts: each purchase that costs something and has no explanation, by its main entry. */
export function awaitsExplanation(entry: Entry): boolean {
  const { id, kind, purchase, justification } = entry;
  return (
    kind === 'card_purchase' && purchase?.status === 'approved' && !justification && id === mainEntryId(entry)
  );
}

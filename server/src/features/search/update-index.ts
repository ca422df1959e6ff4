import { searchLineOf, type Entry } from '@pataca/domain';

import { Children, type ChildRecord } from '../../core/families/child.model';
import type { Connection, Database } from '../../platform/database/database';
import { together } from '../../platform/database/query';
import { wholeRow } from '../../platform/database/writes';
import { found } from '../../platform/refusal';
import { entryViews } from '../statement/entry.view';

import { withLines } from './block-words';
import { BLOCK_ENTRIES, SearchBlocks, SearchIndexes, type SearchBlock } from './search.model';

const REVISIONS_AT_ONCE = 500;

const blockOf = ({ sequence }: Entry): number => sequence - (sequence % BLOCK_ENTRIES);

async function blocksWith(connection: Connection, childId: string, changed: Entry[]): Promise<SearchBlock[]> {
  const blocks: SearchBlock[] = [];
  for (const firstSequence of new Set(changed.map(blockOf))) {
    const stored = await connection.read(SearchBlocks.one({ childId, firstSequence }));
    const entries = changed.filter((entry) => blockOf(entry) === firstSequence);
    const lines = new Map(entries.map((entry) => [entry.sequence - firstSequence, searchLineOf(entry)]));
    const times = entries.map(({ occurredAt }) => Date.parse(occurredAt));
    if (stored) times.push(Number(stored.earliestAt), Number(stored.latestAt));
    const [earliestAt, latestAt] = [new Date(Math.min(...times)), new Date(Math.max(...times))];
    blocks.push({ childId, firstSequence, ...withLines(stored, lines), earliestAt, latestAt });
  }
  return blocks;
}

/** Gives the revision that the index has then reached, or null if a booking or another indexer came first. */
async function indexNextChanges(connection: Connection, id: string): Promise<number | null> {
  const { revision, since } = await connection.read(
    together({
      revision: Children.value('revision', { id }).map(found),
      since: SearchIndexes.value('revision', { id }),
    }),
  );
  const furthest = (since ?? 0) + REVISIONS_AT_ONCE;
  const until = Math.min(furthest, revision);
  const changed = await connection.read(
    entryViews({ childId: id, revision: { gt: since ?? 0, lte: furthest } }),
  );
  const blocks = await blocksWith(connection, id, changed);
  const stored = await connection.commit({
    // On the child too, so that words which were erased meanwhile are not stored again.
    restsOn: [
      { table: Children, id, revision },
      ...(since === null ? [] : [{ table: SearchIndexes, id, revision: since }]),
    ],
    writes: [
      wholeRow(since === null ? 'insert' : 'save', SearchIndexes, { id, revision: until }),
      ...blocks.map((block) => wholeRow('save', SearchBlocks, block)),
    ],
    announcements: [],
  });
  return stored ? until : null;
}

/** The index follows a child's changes by revision, as a phone does. */
export async function updateIndex(
  database: Database,
  { id, revision }: ChildRecord,
  indexedUpTo: number | null,
): Promise<void> {
  for (let reached = indexedUpTo ?? 0; reached < revision;)
    reached =
      (await indexNextChanges(database, id)) ??
      (await database.holding([{ table: Children, id, revision }], (held) => indexNextChanges(held, id))) ??
      reached;
}

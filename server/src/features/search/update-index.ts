import { searchLineOf, type Entry } from '@pataca/domain';

import { Children, type ChildRecord } from '../../core/families/child.model';
import type { Connection, Database, Revision } from '../../platform/database/database';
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

/** Gives the revision that the index has then reached. */
async function indexNextChanges(database: Database, id: string): Promise<number> {
  const childNow = Children.one({ id }).map(found);
  const { child, since } = await database.read(
    together({ child: childNow, since: SearchIndexes.value('revision', { id }) }),
  );
  if (since === null) {
    // Before any word is read, so that an explanation which is replaced meanwhile finds an index to correct.
    await database.repository(SearchIndexes).insert({ id, revision: 0 });
    return 0;
  }
  if (since >= child.revision) return since;
  const furthest = since + REVISIONS_AT_ONCE;
  const until = Math.min(furthest, child.revision);
  const changed = await database.read(entryViews({ childId: id, revision: { gt: since, lte: furthest } }));
  const blocks = await blocksWith(database, id, changed);

  const at = ({ revision }: ChildRecord): Revision => ({ table: Children, id, revision });
  const store = (connection: Connection, standing: ChildRecord): Promise<boolean> =>
    connection.commit({
      restsOn: [at(standing), { table: SearchIndexes, id, revision: since }],
      writes: [
        wholeRow('save', SearchIndexes, { id, revision: until }),
        ...blocks.map((block) => wholeRow('save', SearchBlocks, block)),
      ],
      announcements: [],
    });
  // A purchase made meanwhile spoils nothing, but words that were erased meanwhile must not be stored again.
  // The child's card waits while this runs, so no more is done in it.
  async function storeUnlessErased(held: Connection): Promise<boolean> {
    const standing = await held.read(childNow);
    return (!standing.erasedAt || child.erasedAt !== null) && store(held, standing);
  }
  return (await store(database, child)) || (await database.holding([at(child)], storeUnlessErased))
    ? until
    : since;
}

/** The index follows a child's changes by revision, as a phone does. */
export async function updateIndex(
  database: Database,
  { id, revision }: ChildRecord,
  indexedUpTo: number | null,
): Promise<void> {
  for (let reached = indexedUpTo ?? 0; reached < revision;) reached = await indexNextChanges(database, id);
}

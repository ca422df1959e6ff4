import { searchLineOf, type Entry } from '@pataca/domain';

import { Children, type ChildRecord } from '../../core/families/child.model';
import type { Connection, Database } from '../../platform/database/database';
import { together } from '../../platform/database/query';
import { wholeRow } from '../../platform/database/writes';
import { found } from '../../platform/refusal';
import { entryViews } from '../statement/entry.view';

import { BLOCK_ENTRIES, SearchBlocks, SearchIndexes, type SearchBlock } from './search.model';

const REVISIONS_AT_ONCE = 500;

const blockOf = ({ sequence }: Entry): number => sequence - (sequence % BLOCK_ENTRIES);

async function blocksWith(connection: Connection, childId: string, changed: Entry[]): Promise<SearchBlock[]> {
  const blocks: SearchBlock[] = [];
  for (const firstSequence of new Set(changed.map(blockOf))) {
    const stored = await connection.read(SearchBlocks.one({ childId, firstSequence }));
    const lines = stored?.lines.split('\n') ?? [];
    const times = stored ? [stored.earliestAt, stored.latestAt].map(Number) : [];
    for (const entry of changed.filter((each) => blockOf(each) === firstSequence)) {
      lines[entry.sequence - firstSequence] = searchLineOf(entry);
      times.push(Date.parse(entry.occurredAt));
    }
    const [earliestAt, latestAt] = [new Date(Math.min(...times)), new Date(Math.max(...times))];
    blocks.push({ childId, firstSequence, lines: lines.join('\n'), earliestAt, latestAt });
  }
  return blocks;
}

/** Gives the revision that the index has then reached. */
async function indexNextChanges(connection: Connection, childId: string): Promise<number> {
  const childNow = Children.one({ id: childId }).map(found);
  const { child, since } = await connection.read(
    together({ child: childNow, since: SearchIndexes.value('revision', { id: childId }).map(Number) }),
  );
  const furthest = since + REVISIONS_AT_ONCE;
  const until = Math.min(furthest, child.revision);
  const changed = await connection.read(entryViews({ childId, revision: { gt: since, lte: furthest } }));
  const blocks = await blocksWith(connection, childId, changed);

  // A purchase made meanwhile spoils nothing, but words that were erased meanwhile must not be stored again.
  const { revision, erasedAt } = await connection.read(childNow);
  if (erasedAt && !child.erasedAt) return since;
  const stored = await connection.commit({
    restsOn: [{ table: Children, id: childId, revision }],
    writes: [
      wholeRow('save', SearchIndexes, { id: childId, revision: until }),
      ...blocks.map((block) => wholeRow('save', SearchBlocks, block)),
    ],
    announcements: [],
  });
  return stored ? until : since;
}

/** The index follows a child's changes by revision, as a phone does. A search pays for that, and no purchase does. */
export async function updateIndex(
  database: Database,
  { id, revision }: ChildRecord,
  indexedUpTo: number | null,
): Promise<void> {
  if (indexedUpTo === null) await database.repository(SearchIndexes).insert({ id, revision: 0 });
  for (let reached = indexedUpTo ?? 0; reached < revision;)
    reached = await database.holding([{ table: SearchIndexes, id, revision: reached }], (connection) =>
      indexNextChanges(connection, id),
    );
}

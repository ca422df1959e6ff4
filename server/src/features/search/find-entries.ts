import { termsOf, type Entry, type StatementQuery } from '@pataca/domain';

import type { Database } from '../../platform/database/database';
import type { Query } from '../../platform/database/query';
import { givenFields } from '../../platform/database/writes';
import { entryViews } from '../statement/entry.view';

import { placesWith } from './block-words';
import { BLOCK_ENTRIES, SearchBlocks } from './search.model';

/** A common word fills its page from the newest blocks, so the first reads take few. */
const BLOCKS_AT_ONCE = { first: 4, growth: 4, most: 256 };

/** `before` is at most one past the child's last entry. */
type Wanted = StatementQuery & { before: number };

/** The sequences whose lines match, newest first, a block at a time. A few may lie just outside the period. */
async function* matches(database: Database, wanted: Wanted): AsyncGenerator<number[]> {
  const { childId, from, to, before } = wanted;
  const terms = termsOf(wanted);
  const where = {
    childId,
    words: { contains: terms },
    latestAt: givenFields({ gte: from }),
    earliestAt: givenFields({ lt: to }),
  };
  const { first, growth, most } = BLOCKS_AT_ONCE;
  for (let below = before, count = first; below > 0; count = Math.min(count * growth, most)) {
    // A range, since with a limit the database may read all the child's blocks in order to sort the few that match.
    const firstSequence = { gte: below - count * BLOCK_ENTRIES, lt: below };
    const blocks = await database.read(
      SearchBlocks.all({ ...where, firstSequence }, { orderBy: 'firstSequence', descending: true }),
    );
    for (const block of blocks) {
      const sequences = placesWith(block, terms)
        .map((place) => block.firstSequence + place)
        .filter((sequence) => sequence < before);
      if (sequences.length > 0) yield sequences;
    }
    below = firstSequence.gte;
  }
}

function entriesAt(
  sequences: number[],
  { childId, from, to, purchaseId }: StatementQuery,
  limit: number,
): Query<Entry[]> {
  // The bounds keep the database within one block, whichever way it treats the list.
  const sequence = { in: sequences, gte: Math.min(...sequences), lte: Math.max(...sequences) };
  return entryViews(
    givenFields({ childId, sequence, occurredAt: givenFields({ gte: from, lt: to }), refId: purchaseId }),
    { orderBy: 'sequence', descending: true, limit },
  );
}

/** The newest matches: at least `count` of them, or else all. The index must be up to date. */
export async function findEntries(database: Database, wanted: Wanted, count: number): Promise<Entry[]> {
  const entries: Entry[] = [];
  const unread: number[][] = [];
  async function read(): Promise<void> {
    const reads = unread
      .splice(0)
      .map((each) => database.read(entriesAt(each, wanted, count - entries.length)));
    entries.push(...(await Promise.all(reads)).flat());
  }

  for await (const sequences of matches(database, wanted)) {
    unread.push(sequences);
    if (entries.length + unread.flat().length >= count) await read();
    if (entries.length >= count) break;
  }
  await read();
  return entries;
}

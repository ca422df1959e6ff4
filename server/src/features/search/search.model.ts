import { bigint, instant, key, text, uuid } from '../../platform/database/columns';
import { defineModel, type RowOf } from '../../platform/database/model';

/** At most 256, so that an entry's place in its block fits a byte. */
export const BLOCK_ENTRIES = 250;

/** A child's blocks hold every change up to this revision. `id` is the child's. */
export const SearchIndexes = defineModel('search_indexes', { id: key(uuid), revision: bigint });

/** The words of consecutive entries, so that a long history is a few hundred rows to look through. */
export const SearchBlocks = defineModel('search_blocks', {
  childId: key(uuid),
  firstSequence: key(bigint),
  /** Each word once, with spaces between. */
  words: text,
  /** For each word in turn, the places of the entries that have it, in base64. */
  places: text,
  earliestAt: instant,
  latestAt: instant,
});
export type SearchBlock = RowOf<typeof SearchBlocks>;

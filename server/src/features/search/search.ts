import type { Entry, StatementQuery } from '@pataca/domain';

import type { Core } from '../../core/core';
import { childFor, type Caller } from '../../core/families/access';
import { childData } from '../../core/families/child-data';
import type { ChildRecord } from '../../core/families/child.model';
import { together } from '../../platform/database/query';

import { findEntries } from './find-entries';
import { SearchBlocks, SearchIndexes } from './search.model';
import { updateIndex } from './update-index';

export type Search = (
  caller: Caller,
  wanted: StatementQuery,
  count: number,
) => Promise<{ child: ChildRecord; entries: Entry[] }>;

export function search(core: Core): Search {
  const { database } = core;
  // They only repeat what the copy has from other tables.
  core.childData.push(
    childData(SearchBlocks, { copy: 'nothing', erasure: 'remove' }),
    childData(SearchIndexes, { owner: 'id', copy: 'nothing', erasure: 'remove' }),
  );
  return async (caller, wanted, count) => {
    const { child, indexedUpTo } = await database.read(
      together({
        child: childFor(caller, wanted.childId),
        indexedUpTo: SearchIndexes.value('revision', { id: wanted.childId }),
      }),
    );
    await updateIndex(database, child, indexedUpTo);
    return { child, entries: await findEntries(database, wanted, count) };
  };
}

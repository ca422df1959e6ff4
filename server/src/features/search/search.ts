import type { Entry, StatementQuery } from '@pataca/domain';

import type { Core } from '../../core/core';
import { childFor, type Caller } from '../../core/families/access';
import { childData } from '../../core/families/child-data';
import type { ChildRecord } from '../../core/families/child.model';
import { together, type Query } from '../../platform/database/query';
import { explanations } from '../explanations/explanations';

import { findEntries } from './find-entries';
import { indexAhead } from './index-ahead';
import { SearchBlocks, SearchIndexes } from './search.model';
import { updateIndex } from './update-index';

export type Search = (
  caller: Caller,
  wanted: StatementQuery,
  count: number,
) => Promise<{ child: ChildRecord; entries: Entry[] }>;

function indexOf(caller: Caller, id: string): Query<{ child: ChildRecord; indexedUpTo: number | null }> {
  return together({ child: childFor(caller, id), indexedUpTo: SearchIndexes.value('revision', { id }) });
}

export function search(core: Core): Search {
  const { database } = core;
  indexAhead(core);
  // They only repeat what the copy has from other tables.
  core.childData.push(
    childData(SearchBlocks, { copy: 'nothing', erasure: 'remove' }),
    childData(SearchIndexes, { owner: 'id', copy: 'nothing', erasure: 'remove' }),
  );
  core.serviceOf(explanations).afterReplacing.push(async (caller) => {
    const { child, indexedUpTo } = await database.read(indexOf(caller, caller.childId));
    if (indexedUpTo !== null) await updateIndex(database, child, indexedUpTo);
  });
  return async (caller, wanted, count) => {
    const { child, indexedUpTo } = await database.read(indexOf(caller, wanted.childId));
    await updateIndex(database, child, indexedUpTo);
    const before = Math.min(wanted.before ?? Infinity, child.lastSequence + 1);
    return { child, entries: await findEntries(database, { ...wanted, before }, count) };
  };
}

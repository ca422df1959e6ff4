import pLimit from 'p-limit';

import type { Core } from '../../core/core';
import { Children } from '../../core/families/child.model';
import type { Announcement } from '../../core/ledger/announcement';
import type { Database } from '../../platform/database/database';
import { everyRow } from '../../platform/database/every-row';
import { together } from '../../platform/database/query';

import { SearchIndexes } from './search.model';
import { updateIndex } from './update-index';

/** A search takes in fewer changes than this at little cost, so an index may wait for that many. */
export const MOST_UNINDEXED = 100;
/** Erasing clips and photos revises many entries in each change. */
const WRITES_OF_A_LARGE_CHANGE = 40;
/** So that a busy process spends little on indexing. Those who wait are then done in larger steps. */
const CHILDREN_A_SECOND = 2;
const AT_ONCE_WHEN_MIGRATING = 4;

async function indexIfBehind(database: Database, id: string): Promise<void> {
  const { child, indexedUpTo } = await database.read(
    together({
      child: Children.one({ id, erasedAt: null }),
      indexedUpTo: SearchIndexes.value('revision', { id }),
    }),
  );
  if (child) await updateIndex(database, child, indexedUpTo);
}

/** Indexes a child in the background after every hundredth change, so no booking waits for it or writes more. */
export function indexAhead({ database, dueWork, onCommit }: Core): void {
  const behind = new Set<string>();
  onCommit.push(({ announcements, writes }) => {
    const isLarge = writes.length >= WRITES_OF_A_LARGE_CHANGE;
    for (const change of announcements as Announcement[])
      if (change.about === 'child' && (isLarge || change.revision % MOST_UNINDEXED === 0))
        behind.add(change.id);
  });
  dueWork.add({
    name: 'index for search',
    every: { seconds: 1 },
    async run(): Promise<void> {
      for (const id of [...behind].slice(0, CHILDREN_A_SECOND)) {
        behind.delete(id);
        await indexIfBehind(database, id);
      }
    },
  });
}

/** For the histories that no running server saw grow. */
export async function indexLongHistories(database: Database): Promise<void> {
  const inTurn = pLimit(AT_ONCE_WHEN_MIGRATING);
  for await (const children of everyRow(database, Children, { revision: { gte: MOST_UNINDEXED } }, 'id'))
    await inTurn.map(children, ({ id }) => indexIfBehind(database, id));
}

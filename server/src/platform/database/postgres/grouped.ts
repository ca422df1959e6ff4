import { setImmediate as nextTurn } from 'node:timers/promises';

import DataLoader from 'dataloader';
import pLimit from 'p-limit';

/** Two, so that the process prepares one group while the database works on the other. */
const GROUPS_IN_FLIGHT = 2;
const LARGEST_GROUP = 16;

/**
 * Gathers the items that wait at the same moment, and runs them as one group. None waits for company:
 * a group leaves as soon as there is room for it. `run` answers each item in order, with an Error to reject it.
 */
export function grouped<Item, Result>(
  run: (items: readonly Item[]) => Promise<(Result | Error)[]>,
): (item: Item) => Promise<Result> {
  const withRoom = pLimit(GROUPS_IN_FLIGHT);
  let newest: Promise<(Result | Error)[]> = Promise.resolve([]);
  const loader = new DataLoader<Item, Result>((items) => (newest = run(items)), {
    cache: false,
    maxBatchSize: LARGEST_GROUP,
    batchScheduleFn: (dispatch): void =>
      void withRoom(async () => {
        // Lets in the calls that the same turn of the event loop is about to hand us.
        await nextTurn();
        dispatch();
        await newest.catch(() => undefined);
      }),
  });
  return (item) => loader.load(item);
}

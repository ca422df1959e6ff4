import { loadOlderEntries, selectStatement } from '@/features/statement/statement.service';
import { selectChild } from '@/store/family.selectors';

import { times } from './api';

/** The phone as it is once the app has saved and been closed. */
export async function savedDisk(app) {
  await app.dispatch((_dispatch, _getState, { save }) => save());
  return structuredClone(app.disk);
}

/** What the phone shows of a child once it has scrolled to the end, to compare with `serverView`. */
export async function phoneView(app, childId) {
  while (await app.dispatch(loadOlderEntries(childId, 'all')));
  return {
    child: selectChild(app.getState(), childId),
    entries: selectStatement(app.getState(), childId, 'all'),
  };
}

export const serverView = async (child) => ({ child: await child.state(), entries: await child.entries() });

/** More changes than a phone replays. */
export async function leaveFarBehind(child) {
  for (let round = 0; round < 155; round++) await times(4, () => child.receive(1));
}

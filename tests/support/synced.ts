import { loadOlderEntries, selectStatement } from '@/features/statement/statement.service';
import { selectChild } from '@/store/family.selectors';

/** What the phone shows of a child once it has scrolled to the end, to compare with `serverView`. */
export async function phoneView(app, childId) {
  while (await app.dispatch(loadOlderEntries(childId, 'all')));
  return {
    child: selectChild(app.getState(), childId),
    entries: selectStatement(app.getState(), childId, 'all'),
  };
}

export const serverView = async (child) => ({ child: await child.state(), entries: await child.entries() });

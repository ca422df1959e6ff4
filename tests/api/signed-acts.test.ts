import { expect, test } from 'vitest';

import { newId } from '../support/api';
import { newDeclinedChild } from '../support/declined-child';
import { newSaver } from '../support/saver';
import { addGuardian, idOf } from '../support/second-guardian';
import { serverForFile } from '../support/servers';

const server = serverForFile();

test("a goal's moves name the guardian who made each", async () => {
  const { guardian, child, addGoal, move, ask } = await newSaver(server);
  const [second, goal] = [await addGuardian(server, child), await addGoal()];
  await move(goal, 3000);
  await second.post(`/goals/${goal.id}/moves`, { id: newId(), amountCents: -500 });
  await ask('save', { goalId: goal.id, amountCents: 100 });

  const { moves } = await child.get(`/goals/${goal.id}/moves`);
  expect(moves.map(({ guardianId }) => guardianId)).toEqual([null, second.id, await idOf(guardian)]);
});

test('a pass names the guardian who gave it, asked or not', async () => {
  const { guardian, child, decline, askFor, approve } = await newDeclinedChild(server);
  const second = await addGuardian(server, child);
  await approve((await askFor(decline)).request);
  expect((await child.state()).passes).toMatchObject([{ guardianId: await idOf(guardian) }]);

  await second.post('/passes', { id: newId(), entryId: decline.id });
  expect((await child.state()).passes).toMatchObject([{ guardianId: second.id }]);
});

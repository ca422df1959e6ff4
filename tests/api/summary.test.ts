import { expect, test } from 'vitest';

import { instantOf, newSaver } from '../support/saver';
import { serverForFile } from '../support/servers';

const server = serverForFile();

test('a refund in the month after its purchase leaves each month adding up by itself', async () => {
  const family = await newSaver(server, { on: '2027-09-20', childCents: 20_000 });
  const { child, addGoal, addTask, ask, approve, authorise, credit, move, goTo } = family;
  const midnight = (date) => instantOf(`${date} 00:00`).toISOString();
  const summary = (from, to) =>
    child.get(`/statement/summary?childId=${child.id}&from=${midnight(from)}&to=${midnight(to)}`);

  const toy = await authorise(8000, { mcc: '5945' });
  const goal = await addGoal({ bonusPercent: 10 });
  await move(goal, 5000);
  await approve((await ask('task', { taskId: (await addTask()).id })).request);
  await goTo('2027-10-05');
  await credit(8000, toy);
  await child.receive(1500, { direction: 'to_guardian' });
  await move(goal, -700);

  expect(await summary('2027-09-01', '2027-10-01')).toMatchObject({
    ...{ openingCents: 0, gotCents: 20_000, earnedCents: 300, refundedCents: 0 },
    ...{ spentCents: 8000, takenBackCents: 0, closingCents: 12_300, savedCents: 5000 },
    paidByCategory: { toys_games: 8000 },
    spentByCategory: { toys_games: 0 },
  });
  expect(await summary('2027-10-01', '2027-11-01')).toMatchObject({
    ...{ openingCents: 12_300, gotCents: 500, earnedCents: 0, refundedCents: 8000 },
    ...{ spentCents: 0, takenBackCents: 1500, closingCents: 19_300, savedCents: -200 },
  });
  expect(await summary('2027-11-01', '2027-12-01')).toMatchObject({
    openingCents: 19_300,
    closingCents: 19_300,
    savedCents: 0,
  });
});

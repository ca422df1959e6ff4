import { expect, test } from 'vitest';

import { keepSending } from '@/features/outbox/send-queue';
import { cancelRequest } from '@/features/requests/request.service';
import { selectShownRequests } from '@/features/requests/shown-request';
import { catchUp } from '@/features/sync/catch-up';
import { claimTask, rowToDo, taskOn } from '@/features/tasks/todays-tasks';

import { times } from '../support/api';
import { queueOf, untilIdle } from '../support/childs-phone';
import { launchApp, signedInApp } from '../support/node-phone';
import { startRelay } from '../support/relay';
import { newSaver } from '../support/saver';
import { serverForFile } from '../support/servers';

const server = serverForFile();
const [FRIDAY, SATURDAY, SUNDAY, MONDAY] = ['2027-01-01', '2027-01-02', '2027-01-03', '2027-01-04'];

const tasksOf = (app) => app.getState().family.children[0].tasks;
const standings = (app, date) =>
  tasksOf(app).map((task) => taskOn(date, task, selectShownRequests(app.getState())).standing);

async function phoneWithTasks(repeats) {
  const family = await newSaver(server, { on: FRIDAY });
  for (const repeat of repeats) await family.addTask({ repeat });
  const relay = await startRelay(server.url);
  const app = await signedInApp('child', family.child.with({ url: relay.url }));
  await app.dispatch(catchUp());
  async function claimAll() {
    const ids = [];
    for (const task of tasksOf(app)) ids.push(await app.dispatch(claimTask(task, FRIDAY)));
    await untilIdle(app);
    return ids;
  }
  return { ...family, relay, app, claimAll };
}

test('a task waits until it is paid, and renews by the date alone', async () => {
  const { app, claimAll, approve } = await phoneWithTasks(['day', 'week', 'once']);
  const [id] = await claimAll();
  await app.dispatch(catchUp());
  expect(standings(app, FRIDAY)).toEqual(['waiting', 'waiting', 'waiting']);

  await approve({ id, kind: 'task' });
  await app.dispatch(catchUp());
  expect(standings(app, FRIDAY)).toEqual(['paid', 'waiting', 'waiting']);
  expect(standings(app, SATURDAY)).toEqual(['toDo', 'waiting', 'waiting']);
  expect(standings(app, SUNDAY)).toEqual(['toDo', 'waiting', 'waiting']);
  expect(standings(app, MONDAY)).toEqual(['toDo', 'toDo', 'waiting']);
  expect(taskOn(FRIDAY, tasksOf(app)[1], []).standing).toBe('claimed');
});

test('a task that was declined or cancelled can be done again at once', async () => {
  const { app, claimAll, guardian } = await phoneWithTasks(['day', 'day']);
  const [declined, cancelled] = await claimAll();
  await guardian.post(`/requests/${declined}/decision`, { decision: 'decline' });
  await app.dispatch(catchUp());
  await app.dispatch(cancelRequest(cancelled));
  await expect.poll(() => standings(app, FRIDAY)).toEqual(['toDo', 'toDo']);
  await claimAll();
  expect(standings(app, FRIDAY)).toEqual(['waiting', 'waiting']);
});

test('a task done offline keeps its day through a restart, and leaves the day of its arrival free', async () => {
  const { app, relay, claimAll, goTo, guardian } = await phoneWithTasks(['day']);
  relay.meddle = () => null;
  await claimAll();
  expect(standings(app, FRIDAY)).toEqual(['queued']);

  await goTo(SUNDAY);
  const later = await launchApp(server.url, structuredClone(app.disk));
  later.keep(keepSending());
  await expect.poll(() => queueOf(later)).toEqual([]);
  await later.dispatch(catchUp());
  expect((await guardian.get('/requests')).requests).toMatchObject([{ doneOn: FRIDAY, status: 'pending' }]);
  expect(standings(later, SUNDAY)).toEqual(['toDo']);
});

test('tasks past the five that may be pending are kept, and each goes when an answer makes room', async () => {
  const { app, claimAll, approve } = await phoneWithTasks(await times(7, () => 'day'));
  app.keep(keepSending());
  const [id] = await claimAll();
  expect(standings(app, FRIDAY).slice(4)).toEqual(['waiting', 'queued', 'queued']);

  await approve({ id, kind: 'task' });
  await app.dispatch(catchUp());
  await untilIdle(app);
  expect(standings(app, FRIDAY).slice(4)).toEqual(['waiting', 'waiting', 'queued']);
});

test.each([
  [0, 7, [0, 1, 2]],
  [2, 7, [0, 1, 2]],
  [3, 7, [3, 4, 5]],
  [6, 7, [4, 5, 6]],
  [7, 7, [0, 1, 2]],
  [1, 2, [0, 1]],
])("with %i of %i tasks done, Home's row holds %j", (done, length, shown) => {
  const tasks = Array.from({ length }, (_, task) => ({ task, standing: task < done ? 'paid' : 'toDo' }));
  expect(rowToDo(tasks, 3).map(({ task }) => task)).toEqual(shown);
});

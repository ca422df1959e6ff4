import { expect, test } from 'vitest';

import { tally, times } from '../support/api';
import { newSaver } from '../support/saver';
import { addGuardian } from '../support/second-guardian';
import { serverForFile } from '../support/servers';

const server = serverForFile();

test("a done task pays its reward once, from the approver's balance, under the task's name", async () => {
  const { guardian, child, addTask, ask, approve, newest } = await newSaver(server);
  const second = await addGuardian(server, child);
  const task = await addTask({ picture: 'bed' });
  expect(task.child.tasks).toMatchObject([
    {
      id: task.id,
      childId: child.id,
      title: 'Arrumar a cama',
      rewardCents: 300,
      repeat: 'day',
      picture: 'bed',
      claimedUntil: null,
    },
  ]);
  const { request } = await ask('task', { taskId: task.id, amountCents: 99_999 });
  expect(request).toMatchObject({
    taskId: task.id,
    amountCents: 300,
    reason: 'Arrumar a cama',
    doneOn: '2027-01-01',
  });

  await task.edit({ rewardCents: 900 });
  expect((await approve(request, { amountCents: 301 })).outcome).toBe('amount_above_request');
  await times(2, () => approve(request, { amountCents: 250 }, second));
  expect([await guardian.balance(), await second.balance()]).toEqual([95_000, 2750]);
  expect((await newest()).transfer).toMatchObject({
    origin: 'task',
    note: 'Arrumar a cama',
    requestId: request.id,
  });
});

test.each([
  ['day', '2027-01-01', '2027-01-02'],
  ['week', '2027-01-03', '2027-01-04'],
])(
  'a task is claimed once a %s, pending or approved, and again after a decline',
  async (repeat, lastDay, nextDay) => {
    const { guardian, addTask, ask, approve, goTo } = await newSaver(server);
    const task = await addTask({ repeat });
    const claim = () => ask('task', { taskId: task.id });
    const claims = await times(3, claim);
    expect([tally(claims), (await task.state()).claimedUntil]).toEqual([
      { ok: 1, already_asked: 2 },
      lastDay,
    ]);
    await guardian.post(`/requests/${claims.find(({ request }) => request).request.id}/decision`, {
      decision: 'decline',
    });
    expect((await task.state()).claimedUntil).toBeNull();

    await approve((await claim()).request);
    await goTo(`${lastDay} 23:58`);
    expect((await claim()).outcome).toBe('already_asked');
    await goTo(`${nextDay} 00:00`);
    expect((await claim()).outcome).toBe('ok');
  },
);

test('a claim may be for up to 7 days ago, but not for before the task was made or for tomorrow', async () => {
  const { addTask, ask, goTo } = await newSaver(server);
  const task = await addTask();
  const outcome = async (doneOn) => (await ask('task', { taskId: task.id, doneOn })).outcome;
  expect([await outcome('2026-12-31'), await outcome('2027-01-02')]).toEqual([
    'invalid_input',
    'invalid_input',
  ]);
  await goTo('2027-01-10');
  expect([await outcome('2027-01-10'), await outcome('2027-01-03'), await outcome('2027-01-02')]).toEqual([
    'ok',
    'ok',
    'invalid_input',
  ]);
  expect((await task.state()).claimedUntil).toBe('2027-01-10');
});

test('a once task stays while its approver is short, and leaves the list when it is paid', async () => {
  const { guardian, addTask, ask, approve, goTo } = await newSaver(server, { bankCents: 5000 });
  const task = await addTask({ repeat: 'once' });
  const { request } = await ask('task', { taskId: task.id });
  await goTo('2027-01-20');
  expect((await ask('task', { taskId: task.id })).outcome).toBe('already_asked');
  expect((await approve(request)).outcome).toBe('insufficient_balance');
  expect(await task.state()).toMatchObject({ claimedUntil: '9999-12-31' });

  await guardian.deposit(300);
  await approve(request);
  expect([await task.state(), (await ask('task', { taskId: task.id })).outcome]).toEqual([
    undefined,
    'already_asked',
  ]);
});

test('an edit changes only what it names, and deleting cancels what is pending', async () => {
  const stranger = await newSaver(server);
  const { addTask, ask, statusOf } = await newSaver(server);
  const task = await addTask({ picture: 'bed' });
  expect((await task.edit({ title: 'Cama' })).child.tasks).toMatchObject([
    { title: 'Cama', picture: 'bed', rewardCents: 300 },
  ]);
  expect((await stranger.ask('task', { taskId: task.id })).outcome).toBe('not_found');
  const { request } = await ask('task', { taskId: task.id });
  expect([(await task.end()).child.tasks, (await task.end()).outcome, await statusOf(request)]).toEqual([
    [],
    'ok',
    'cancelled',
  ]);
  expect(tally([await ask('task', { taskId: task.id }), await task.edit({ title: 'X' })])).toEqual({
    not_found: 2,
  });
});

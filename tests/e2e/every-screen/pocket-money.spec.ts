import { inEachLook, inspector } from '../../support/looks';
import { test } from '../../support/phones';
import { instantOf, newSaver } from '../../support/saver';
import { familyThatSaves } from '../../support/saving-family';
import { familyWithTasks } from '../../support/task-family';

inEachLook(({ options, narrow }) => {
  test('about the piggy bank', async ({ server, phones }, testInfo) => {
    const { visit } = inspector(testInfo);
    const { guardian, child, guardianPaths, childPaths } = await familyThatSaves(server, narrow);
    await visit(await phones.guardian(guardian, options), guardianPaths);
    await visit(await phones.child(child, options), childPaths);
  });

  test('about allowances', async ({ server, phones }, testInfo) => {
    const { visit } = inspector(testInfo);
    const { guardian, child, addAllowance, addGoal, goTo } = await newSaver(server, { bankCents: 6000 });
    const { id: goalId } = await addGoal({ picture: 'bicycle' });
    await addGoal({ name: 'Videogame', picture: 'game' });
    const weekly = await addAllowance({ day: 5, goalId, savePercent: 50, note: 'Lanche da semana' });
    await weekly.edit({ skipOn: '2027-01-08' });
    const unpaid = await addAllowance({ every: 'month', day: 3, amountCents: narrow ? 999_999 : 5000 });
    await (await addAllowance()).edit({ paused: true });
    await goTo('2027-01-05');
    const then = { ...options, before: (page) => page.clock.setSystemTime(instantOf('2027-01-05')) };
    const pages = ['s', '', `?id=${weekly.id}`, `?id=${unpaid.id}`].map(
      (end) => `/child/${child.id}/allowance${end}`,
    );
    await visit(await phones.guardian(guardian, then), ['/', ...pages]);
    await visit(await phones.child(child, then), ['/']);
  });

  test('about tasks', async ({ server, phones }, testInfo) => {
    const { visit } = inspector(testInfo);
    const { guardian, child, claimAll } = await familyWithTasks(server);
    const [, paid, , declined] = await claimAll();
    await guardian.post(`/requests/${paid.id}/decision`, { decision: 'approve', kind: 'task' });
    await guardian.post(`/requests/${declined.id}/decision`, {
      decision: 'decline',
      reply: 'Faltou secar',
    });
    await guardian.patch(`/tasks/${declined.taskId}`, { rewardCents: 999_999 });
    const pages = ['tasks', `task?taskId=${declined.taskId}`].map((page) => `/child/${child.id}/${page}`);
    await visit(await phones.guardian(guardian, options), [...pages, '/tasks-done']);
    await visit(await phones.child(child, options), ['/', `/task/${declined.taskId}`]);
  });
});

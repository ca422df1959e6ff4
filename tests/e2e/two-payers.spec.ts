import { expect } from '@playwright/test';

import { test } from '../support/phones';
import { newSaver } from '../support/saver';
import { addGuardian } from '../support/second-guardian';

test('a task that the other guardian pays meanwhile says how much they paid', async ({ server, phones }) => {
  const { guardian, child, addTask, ask, approve } = await newSaver(server);
  const second = await addGuardian(server, child);
  const { request } = await ask('task', { taskId: (await addTask()).id });
  const phone = await phones.guardian(guardian, { path: '/tasks-done' });
  await phone.sees('Approve and send R$3.00');

  await approve(request, { amountCents: 200 }, second);
  await phone.sees('Papai already paid R$2.00. Nothing left your balance.');
});

test("another guardian's allowance says who can change it", async ({ server, phones }) => {
  const { child, addAllowance } = await newSaver(server);
  await addAllowance();
  const phone = await phones.guardian(await addGuardian(server, child), {
    path: `/child/${child.id}/allowances`,
  });
  await phone.sees('Only Marina, who pays it, can change it.');
  await expect(phone.button('End')).toBeHidden();
});

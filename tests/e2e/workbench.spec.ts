import { expect } from '@playwright/test';

import { mountWorkbench } from '../../dev/workbench/mount-workbench';
import { newFamily } from '../support/api';
import { test } from '../support/phones';

test('one button opens both phones on the demo family, and another on an empty one', async ({
  server,
  site,
  phones,
}) => {
  test.slow();
  const { guardian, child } = await newFamily(server, { childCents: 5000, paired: false });
  const guardianId = (await guardian.get('/me')).guardian.id;
  await mountWorkbench(server, { appPort: Number(new URL(site.url).port), guardianId });
  const { page, tap } = await phones.fresh({ viewport: { width: 1300, height: 900 } });
  await page.goto(`${server.url}/dev/`);
  const [guardians, childs] = ['guardian', 'child'].map((role) => page.frameLocator(`[name=${role}]`));
  async function startDemo() {
    await tap('Sign both phones in to the demo family');
    await expect(guardians.getByRole('button', { name: /^Luna R\$/ })).toBeVisible();
    await expect(childs.getByTestId('balance')).toContainText('R$50');
  }

  await startDemo();
  await tap('Enrol an empty family');
  await expect(guardians.getByText('R$2,000.00')).toBeVisible();
  await expect(childs.getByRole('button', { name: /child/i })).toBeVisible();
  await expect(page.getByRole('option', { name: 'Luna' })).toHaveCount(0);

  await startDemo();
  expect((await guardian.get(`/devices?childId=${child.id}`)).devices).toHaveLength(1);
});

import { Purchases } from '@pataca/server/features/purchases/purchase.model';
import { purchases } from '@pataca/server/features/purchases/purchases';
import { expect, test, vi } from 'vitest';

import { newFamily } from '../support/api';
import { serverForFile } from '../support/servers';

const server = serverForFile();

test("a feature's rule joins the decision's one read", async () => {
  const { child } = await newFamily(server, { childCents: 5000 });
  server.services
    .serviceOf(purchases)
    .addRule((childId) => Purchases.count({ childId }).map((earlier) => ({ allowAbroad: earlier === 0 })));
  const { issuerDatabase } = server.services.storage;
  await server.services.background.finish();
  const statements = ['read', 'commit'].map((step) => vi.spyOn(issuerDatabase, step));

  expect((await child.buy(1, { country: 'AR' })).status).toBe('approved');
  expect(statements.map(({ mock }) => mock.calls.length)).toEqual([1, 1]);
  expect((await child.buy(1, { country: 'AR' })).declineReason).toBe('abroad');
});

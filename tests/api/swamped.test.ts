import { expect, test, vi } from 'vitest';

import { newFamily, tally, times } from '../support/api';
import { serverForFile } from '../support/servers';

const server = serverForFile();

test("with 320 of the issuer's events under way the next is refused at once, while families are still served", async () => {
  const { child } = await newFamily(server, { childCents: 5000 });
  let decide;
  const decided = new Promise((resolve) => (decide = resolve));
  const book = vi.spyOn(server.services.issuerLedger, 'book').mockReturnValue(decided);
  const underWay = times(320, () => child.buy(1));
  await expect.poll(() => book.mock.calls.length).toBe(320);

  expect([(await child.buy(1)).outcome, (await child.receive(1)).outcome]).toEqual(['unavailable', 'ok']);
  book.mockRestore();
  decide({ status: 'declined' });
  expect(tally(await underWay)).toEqual({ ok: 320 });
  expect((await child.buy(1)).status).toBe('approved');
});

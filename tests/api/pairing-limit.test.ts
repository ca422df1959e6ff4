import { expect, test } from 'vitest';

import { caller, newFamily, tally, times } from '../support/api';
import { serverForFile } from '../support/servers';

const server = serverForFile();

test('right codes are free, and after 20 wrong ones an address is refused even a right one', async () => {
  const { child } = await newFamily(server, { paired: false });
  const check = (code, index) =>
    caller(server.url, { headers: { 'x-forwarded-for': `127.0.1.${index}` } }).post('/pair/check', { code });

  expect(tally(await times(25, (index) => check(child.pairingCode, index)))).toEqual({ ok: 25 });
  const burst = await times(100, (index) => check(index === 99 ? child.pairingCode : '22222222', index));
  expect(tally(burst)).toEqual({ code_invalid: 20, rate_limited: 80 });
});

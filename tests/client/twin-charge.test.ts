import { expect, test } from 'vitest';

import { twinOf } from '@/features/disputes/twin-charge';

import { newCardHolder } from '../support/card-holder';
import { serverForFile } from '../support/servers';

const server = serverForFile();

test.each([
  ['the same again', 0, true, ({ authorise }) => authorise(850, { merchant: 'PADARIA  ESTRELA' })],
  ["the next day's same snack", 24, false, ({ authorise }) => authorise(850)],
  ['a clearing that lost its link, two days on', 48, true, ({ clear }) => clear(850)],
  [
    'a clearing that came under two ids',
    48,
    true,
    ({ clear }, id) => clear(850, id).then(() => clear(850, id)),
  ],
  [
    'a clearing after its release',
    0,
    false,
    ({ clear, reverse }, id) => reverse(id).then(() => clear(850, id)),
  ],
  [
    'the same again after a refund',
    0,
    false,
    ({ authorise, reverse }, id) => reverse(id).then(() => authorise(850)),
  ],
  ['another amount', 0, false, ({ authorise }) => authorise(851)],
  ['another shop', 0, false, ({ authorise }) => authorise(850, { merchant: 'Padaria Lua' })],
])('%s, after %i hours, has a twin: %s', async (_what, hours, hasTwin, charge) => {
  const holder = await newCardHolder(server);
  const purchaseId = await holder.authorise(850);
  server.clock.advanceMinutes(hours * 60);
  await charge(holder, purchaseId);
  const entries = await holder.child.entries();
  expect(twinOf(entries[0], entries)).toEqual(hasTwin ? entries.at(-2) : undefined);
});

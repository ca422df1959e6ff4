import { expect, test } from 'vitest';

import { newId, tally, times } from '../support/api';
import { newDeclinedChild, TOY_SHOP } from '../support/declined-child';
import { idOf } from '../support/second-guardian';
import { serverForFile } from '../support/servers';

const server = serverForFile();

test('a pass given unasked sends its money once, and its repeat brings no used pass back', async () => {
  const { child, decline, pass, obstacles } = await newDeclinedChild(server);
  const sent = { id: newId(), amountCents: 540 };
  for (const reply of await times(3, () => pass(decline, 'once', sent)))
    expect(reply.child).toMatchObject({ balanceCents: 2990, passes: [{ id: sent.id, entryId: decline.id }] });
  expect(await obstacles(2990, TOY_SHOP)).toEqual([]);
  expect((await pass(decline, undefined, sent)).child).toMatchObject({ balanceCents: 0, passes: [] });
  expect((await pass(decline, 'always', sent)).outcome).toBe('id_reused');
  expect((await child.get('/requests')).requests).toEqual([]);
});

test('it answers the request that waits for that shop, even one about a cheaper try, and no other', async () => {
  const { guardian, child, decline, visit, askFor, pass } = await newDeclinedChild(server);
  const { request } = await askFor(await visit(100, TOY_SHOP));
  await askFor(await visit(100));
  await pass(decline, 'always', { amountCents: 540 });
  expect((await child.get('/requests')).requests).toMatchObject([
    { status: 'pending' },
    { status: 'approved', approvedAmountCents: 540, decidedBy: await idOf(guardian) },
  ]);
  expect((await child.entries())[0].transfer.requestId).toBe(request.id);
});

test('a refused pass changes nothing, and leaves its id free', async () => {
  const { guardian, child, decline, visit, pass } = await newDeclinedChild(server, { bankCents: 2500 });
  const betting = await visit(100, { mcc: '7995' });
  await guardian.post('/card/block', { cardId: child.cardId });
  const whileBlocked = await visit(100);
  await guardian.post('/card/unblock', { cardId: child.cardId });
  const id = newId();
  expect(
    tally([
      await pass(betting),
      await pass(whileBlocked),
      await pass((await child.entries()).at(-1)),
      await pass(decline, 'forever'),
      await pass({ id: newId() }),
      await pass(decline, 'once', { amountCents: 2991 }),
      await pass(decline, 'always', { id, amountCents: 540 }),
    ]),
  ).toEqual({ invalid_input: 4, not_found: 1, amount_above_request: 1, insufficient_balance: 1 });
  expect(await child.state()).toMatchObject({ balanceCents: 2450, passes: [], shops: [] });
  expect((await pass(decline, 'once', { id })).outcome).toBe('ok');

  server.clock.advanceMinutes(24 * 60 + 1);
  expect([(await pass(decline)).outcome, (await pass(decline, 'once', { id })).outcome]).toEqual([
    'invalid_input',
    'ok',
  ]);
  await guardian.post(`/children/${child.id}/close`);
  expect((await pass(decline)).outcome).toBe('account_closed');
});

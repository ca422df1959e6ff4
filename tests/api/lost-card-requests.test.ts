import { expect, test } from 'vitest';

import { newFamily, newId } from '../support/api';
import { newRuledChild } from '../support/ruled-child';
import { serverForFile } from '../support/servers';

const server = serverForFile();
const loseCard = (child, more) => child.post('/requests', { id: newId(), kind: 'lost_card', ...more });

test('a lost card works until a guardian approves, which blocks it once', async () => {
  const { guardian, child, approve, obstacles } = await newRuledChild(server);
  const { request } = await loseCard(child);
  expect(request).toMatchObject({ kind: 'lost_card', cardId: child.cardId, amountCents: 0, reason: 'LUNA' });
  expect((await loseCard(child)).outcome).toBe('already_asked');
  expect((await approve(request, { amountCents: 100 })).outcome).toBe('amount_above_request');
  expect(await obstacles(100)).toEqual([]);

  const { rulesRevision } = await child.state();
  expect((await approve(request)).request).toMatchObject({ status: 'approved', approvedAmountCents: null });
  expect(await obstacles(100)).toEqual(['blocked']);
  expect((await guardian.post('/card/unblock', { cardId: child.cardId, rulesRevision })).outcome).toBe(
    'stale',
  );
  expect((await loseCard(child, { id: request.id })).request.status).toBe('approved');

  await guardian.post('/card/unblock', { cardId: child.cardId });
  expect((await approve(request)).outcome).toBe('ok');
  expect(await obstacles(100)).toEqual([]);
});

test('with no active card there is none to lose', async () => {
  const { guardian, child } = await newFamily(server);
  expect((await loseCard(child)).outcome).toBe('card_state');
  await child.giveCard();
  await guardian.post('/card/block', { cardId: child.cardId });
  expect((await loseCard(child)).outcome).toBe('card_state');
});

test('neither a late approval nor a late request touches the card that replaced the lost one', async () => {
  const { guardian, child, approve } = await newRuledChild(server);
  const { request } = await loseCard(child);
  await guardian.post('/card/lost', { cardId: child.cardId });
  await child.giveCard();
  expect((await loseCard(child, { cardId: request.cardId })).outcome).toBe('card_state');
  expect((await loseCard(child)).outcome).toBe('ok');
  expect((await approve(request)).request.status).toBe('approved');
  expect((await child.state()).card).toMatchObject({ id: child.cardId, state: 'active' });
});

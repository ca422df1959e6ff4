import { expect, test, vi } from 'vitest';

import { newId, read, tally, times } from '../support/api';
import { newCardHolder } from '../support/card-holder';
import { serverForFile } from '../support/servers';

const server = serverForFile();
const notices = async () => (await read(server.partners.notices())).notices;
const noticesOf = async ({ cardId }) => (await notices()).filter((notice) => notice.cardId === cardId);
const receive = ({ id }) => read(server.partners.issuer({ type: 'notice.received', noticeId: id }));
const dispute = (guardian, entry, more) =>
  guardian.post('/disputes', { id: newId(), entryId: entry.id, reason: 'not_recognised', ...more });

test.each(['won', 'lost'])(
  'a dispute reaches the issuer and both phones, and is %s with no money moved',
  async (outcome) => {
    const holder = await newCardHolder(server);
    const { guardian, child } = holder;
    const [purchaseId, id] = [await holder.authorise(3000), newId()];
    await holder.clear(3300, purchaseId);
    const entry = await holder.newest();
    const statusesAfter = async (step) => {
      const { revision } = await child.state();
      const reply = await step();
      const { entries } = await child.get(`/statement?childId=${child.id}&since=${revision}`);
      expect(JSON.stringify(entries)).not.toContain('Gorjeta');
      return [reply, ...entries.map(({ purchase }) => purchase)].map((each) => each.dispute.status);
    };
    const open = () => dispute(guardian, entry, { id, reason: 'wrong_amount', note: 'Gorjeta' });
    const decide = (verdict = outcome) =>
      holder.issuer({ type: 'dispute.decided', disputeId: id, outcome: verdict });

    expect(await statusesAfter(open)).toEqual(['open', 'open', 'open']);
    expect((await noticesOf(child)).at(-1)).toMatchObject({
      type: 'dispute.opened',
      disputeId: id,
      purchaseId,
      amountCents: 3300,
      reason: 'wrong_amount',
      note: 'Gorjeta',
    });
    expect(await statusesAfter(decide)).toEqual([outcome, outcome, outcome]);
    expect([await statusesAfter(decide), await statusesAfter(open)]).toEqual([[outcome], [outcome]]);
    expect((await decide(outcome === 'won' ? 'lost' : 'won')).outcome).toBe('request_decided');
    expect(await holder.balance()).toBe(1700);
    expect(await holder.mails(/dispute|contestação/)).toHaveLength(1);
  },
);

test('only a purchase that costs something is disputed, and only once, by whichever of its entries', async () => {
  const holder = await newCardHolder(server);
  const { guardian, child } = holder;
  await holder.authorise(9000);
  await holder.reverse(await holder.authorise(100));
  await holder.credit(100);
  for (const entry of await child.entries())
    expect((await dispute(guardian, entry)).outcome).toBe('invalid_input');

  await holder.clear(200, await holder.authorise(100));
  const entries = await child.entries();
  expect((await dispute(guardian, entries[0], { reason: 'ugly' })).outcome).toBe('invalid_input');
  expect(tally(await times(4, (index) => dispute(guardian, entries[index % 2])))).toEqual({
    ok: 1,
    already_asked: 3,
  });
  expect((await holder.issuer({ type: 'dispute.decided', disputeId: newId(), outcome: 'won' })).http).toBe(
    404,
  );
});

test("each change of a card's state is a notice with a rising revision, until the issuer has received it", async () => {
  const { guardian, child } = await newCardHolder(server);
  for (const action of ['block', 'block', 'unblock'])
    await guardian.post(`/card/${action}`, { cardId: child.cardId });
  await guardian.post(`/children/${child.id}/close`);

  const waiting = await noticesOf(child);
  expect(waiting).toMatchObject(
    ['issued', 'active', 'blocked', 'active', 'cancelled'].map((state) => ({ type: 'card.changed', state })),
  );
  expect(waiting.slice(1).every(({ revision }, index) => revision > waiting[index].revision)).toBe(true);
  expect([(await receive(waiting[1])).http, (await receive(waiting[1])).http]).toEqual([204, 204]);
  expect(await noticesOf(child)).toEqual(waiting.toSpliced(1, 1));
});

test('the issuer gets the oldest 200 notices at a time', async () => {
  vi.spyOn(server.services.rateLimits, 'spend').mockResolvedValue();
  const { guardian, child } = await newCardHolder(server);
  for (let flip = 0; flip < 200; flip++)
    await guardian.post(flip % 2 ? '/card/unblock' : '/card/block', { cardId: child.cardId });
  const [oldest, ...rest] = await notices();
  await receive(oldest);
  expect(rest).toHaveLength(199);
  expect(await notices()).toEqual([...rest, expect.objectContaining({ revision: rest.at(-1).revision + 1 })]);
});

import { Children } from '@pataca/server/core/families/child.model';
import { Guardianships } from '@pataca/server/core/families/guardianship.model';
import { bookTransfer } from '@pataca/server/core/ledger/book-transfer';
import { endSession } from '@pataca/server/core/sessions/session-changes';
import { Sessions } from '@pataca/server/core/sessions/session.model';
import { Refusal } from '@pataca/server/platform/refusal';
import pg from 'pg';
import { expect, test } from 'vitest';

import { addChild, newFamily, newId, times } from '../support/api';
import { serverForFile } from '../support/servers';

const server = serverForFile();
const book = (...steps) => server.services.ledger.book(...steps);
const accountOf = (child) => (booking) => ({ account: booking.child('system', child.id) });
const newChildren = (count) => times(count, async () => (await newFamily(server, { paired: false })).child);
const balancesOf = (children) =>
  Promise.all(children.map(async (child) => (await child.state()).balanceCents));
const give = (bank, account, amountCents) =>
  bookTransfer(bank, account, { direction: 'to_child', amountCents });

async function twoSiblings() {
  const { guardian, child } = await newFamily(server, { bankCents: 1000 });
  const guardianId = (await guardian.get('/me')).guardian.id;
  return { guardian, guardianId, children: [child, await addChild(server, guardian)] };
}

test('one booking pays two children their own amounts, and debits both', async () => {
  const { guardian, guardianId, children } = await twoSiblings();
  await book(
    (booking) => ({
      bank: booking.guardian(guardianId),
      first: booking.child('system', children[0].id),
      second: booking.child('system', children[1].id),
    }),
    ({ bank, first, second }) => [give(bank, first, 100), give(bank, second, 200), give(bank, first, 1)],
  );
  expect([await guardian.balance(), await balancesOf(children)]).toEqual([699, [101, 200]]);
});

test('bookings that find their payer only while deciding never share one debit', async () => {
  const { guardian, guardianId, children } = await twoSiblings();
  await times(12, (index) =>
    book(accountOf(children[index % 2]), async ({ account }, booking) =>
      give(await booking.read(booking.guardian(guardianId)), account, 100),
    ),
  );
  const [first, second] = await balancesOf(children);
  expect([await guardian.balance(), first + second]).toEqual([0, 1000]);
});

test.runIf(process.env.STORAGE === 'postgres')(
  'a bad row or a bad read fails no other call of its group',
  async () => {
    const children = await newChildren(3);
    const endings = await Promise.allSettled([
      ...children.map((child, index) =>
        book(accountOf(child), ({ account }) =>
          account.change({ firstName: 'Bia', unexplainedCount: -(index % 2) }),
        ),
      ),
      book(accountOf({ id: 'no uuid' }), () => undefined),
    ]);
    expect(endings.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled', 'rejected']);
    expect(await Promise.all(children.map(async (child) => (await child.state()).firstName))).toEqual([
      'Bia',
      'Luna',
      'Bia',
    ]);
  },
);

test.runIf(process.env.STORAGE === 'postgres')(
  'a call that waits for a row holds up no other of its group',
  async () => {
    const children = await newChildren(3);
    const holder = new pg.Client(server.databaseUrl);
    await holder.connect();
    await holder.query(`BEGIN; SELECT FROM guardianships WHERE "childId" = '${children[0].id}' FOR UPDATE`);
    const ended = [];
    const [stuck, ...others] = children.map(async ({ id }) => {
      await book(accountOf({ id }), (_found, booking) =>
        booking.update(Guardianships, { childId: id, nickname: null }, { nickname: 'Vó' }),
      );
      ended.push(id);
    });

    await Promise.all(others);
    expect(ended).toHaveLength(2);
    await Promise.all([holder.end(), stuck]);
    for (const child of children) expect((await child.state()).guardians[0].nickname).toBe('Vó');
  },
);

test('a sign-in ends even if its push token is stored at the same moment', async () => {
  const { sessionService } = server.services;
  for (const phone of Object.values(await newFamily(server))) {
    const { id } = await sessionService.authenticate(phone.token);
    // Calls that share their read reach the commit together.
    const sharedRead = () => ({ count: Sessions.count({ id }) });
    await Promise.all([
      book(sharedRead, (_found, booking) => booking.update(Sessions, { id }, { pushToken: newId() })),
      book(sharedRead, (_found, booking) => endSession(booking, id)),
    ]);
    expect((await phone.get('/me')).outcome).toBe('unauthenticated');
  }
});

test('a refusal that rests on two states of the account is decided again', async () => {
  const [child] = await newChildren(1);
  let tries = 0;
  const balanceCents = await book(accountOf(child), async ({ account }, booking) => {
    if (tries++ === 0)
      await server.services.issuerLedger.book(accountOf(child), (other) =>
        other.account.post('reversal', newId(), 5),
      );
    const later = await booking.read(Children.value('balanceCents', { id: child.id }));
    if (later !== account.child.balanceCents) throw new Refusal('insufficient_balance');
    return later;
  });
  expect([balanceCents, tries]).toEqual([5, 2]);
});

test('any write raises the revision of what was read, and a thrown refusal stores nothing', async () => {
  const [child] = await newChildren(1);
  const { revision } = await child.state();
  const raisedBy = async (decide) => {
    await book(accountOf(child), decide).catch(() => undefined);
    return (await child.state()).revision - revision;
  };
  expect([
    await raisedBy(() => undefined),
    await raisedBy((_found, booking) => booking.reserveId('test') && Promise.reject(new Refusal('stale'))),
    await raisedBy((_found, booking) => booking.reserveId('test') && new Refusal('stale')),
  ]).toEqual([0, 0, 1]);
});

test('a repeat must match in nested fields too, in any order', async () => {
  const id = newId();
  const send = (rule) =>
    book(
      (booking) => ({ outcome: booking.outcome('test', { id, rules: [rule] }) }),
      ({ outcome }) => outcome.once(newId),
    );
  const first = await send({ period: 'day', cents: 1 });
  expect(await send({ cents: 1, period: 'day', category: null })).toBe(first);
  await expect(send({ period: 'day', cents: 2 })).rejects.toMatchObject({ code: 'id_reused' });
});

import { expect, test } from 'vitest';

import { enrolGuardian, newFamily, newId } from '../support/api';
import { serverForFile } from '../support/servers';

const server = serverForFile();

test('a transfer moves both balances and writes one entry, with its note kept as text', async () => {
  const { guardian, child } = await newFamily(server);
  const note = `'); DROP TABLE entries; -- $1 ? :id \\ <b>🍕`;
  const { transfer } = await child.receive(5000, { note: ` ${note} ` });

  expect(transfer).toEqual({
    id: expect.any(String),
    childId: child.id,
    guardianId: (await guardian.get('/me')).guardian.id,
    direction: 'to_child',
    amountCents: 5000,
    note,
    origin: 'guardian',
    requestId: null,
    status: 'completed',
    failureReason: null,
    createdAt: expect.stringMatching(/Z$/),
  });
  expect(await child.entries()).toMatchObject([
    { sequence: 1, kind: 'transfer_in', amountCents: 5000, balanceAfterCents: 5000, transfer },
  ]);
  expect(await guardian.balance()).toBe(95_000);
});

test('0, -1, 10.5, "500" and 1000001 are invalid, and both ends of the range go through', async () => {
  const { child } = await newFamily(server, { bankCents: 2_000_000 });
  for (const amount of [0, -1, 10.5, '500', 1_000_001])
    expect(await child.receive(amount)).toMatchObject({ http: 400, outcome: 'invalid_input' });
  for (const amount of [1, 1_000_000]) expect((await child.receive(amount)).outcome).toBe('ok');
});

test('a failed transfer is recorded, writes no entry and stays failed when money arrives', async () => {
  const { guardian, child } = await newFamily(server, { bankCents: 100 });
  const id = newId();
  expect((await child.receive(101, { id })).error).toEqual({
    code: 'insufficient_balance',
    message: 'Insufficient balance',
  });
  await guardian.deposit(1000);

  expect((await child.receive(101, { id })).outcome).toBe('insufficient_balance');
  expect((await guardian.get(`/transfers/${id}`)).transfer).toMatchObject({
    status: 'failed',
    failureReason: 'insufficient_balance',
  });
  expect(await child.entries()).toEqual([]);
});

test('an id repeats its transfer in any spelling, and is refused for another one or another family', async () => {
  const [{ child }, strangers] = [await newFamily(server), await newFamily(server)];
  const id = newId();
  const { transfer } = await child.receive(500, { id });

  expect(
    (await child.receive(500, { id: id.toUpperCase(), note: ' ', direction: 'to_child' })).transfer,
  ).toEqual(transfer);
  expect((await child.receive(501, { id })).outcome).toBe('id_reused');
  expect((await strangers.child.receive(500, { id })).outcome).toBe('id_reused');
  expect((await child.state()).balanceCents).toBe(500);
});

test("money is taken back up to the child's balance", async () => {
  const { guardian, child } = await newFamily(server);
  await child.receive(50_000);
  expect((await child.receive(50_001, { direction: 'to_guardian' })).outcome).toBe('insufficient_balance');
  await child.receive(45_000, { direction: 'to_guardian' });

  expect((await child.entries())[0]).toMatchObject({
    kind: 'transfer_out',
    amountCents: -45_000,
    balanceAfterCents: 5000,
  });
  expect(await guardian.balance()).toBe(95_000);
});

test('a transfer that was cancelled before it arrived never moves money', async () => {
  const { guardian, child } = await newFamily(server);
  const id = newId();
  expect((await guardian.post(`/transfers/${id}/cancel`)).transfer).toBeNull();
  expect((await child.receive(500, { id })).outcome).toBe('id_reused');
  expect((await guardian.post(`/transfers/${id}/cancel`)).transfer).toBeNull();
  expect((await child.state()).balanceCents).toBe(0);
});

test("one guardian's cancellation does not stop another's transfer", async () => {
  const { child } = await newFamily(server);
  const id = newId();
  await (await enrolGuardian(server)).post(`/transfers/${id}/cancel`);
  expect((await child.receive(500, { id })).outcome).toBe('ok');
});

test('cancelling a transfer that arrived shows it to its family alone, and leaves it standing', async () => {
  const { guardian, child } = await newFamily(server);
  const { transfer } = await child.receive(500);
  const cancel = async (who) => (await who.post(`/transfers/${transfer.id}/cancel`)).transfer;
  expect([await cancel(guardian), await cancel(await enrolGuardian(server))]).toEqual([transfer, null]);
  expect((await child.receive(500, { id: transfer.id })).transfer).toEqual(transfer);
});

test('a transfer and its cancellation at the same moment agree on what happened', async () => {
  const { guardian, child } = await newFamily(server);
  let arrived = 0;
  for (let round = 0; round < 20; round++) {
    const id = newId();
    const [sent, cancelled] = await Promise.all([
      child.receive(1, { id }),
      guardian.post(`/transfers/${id}/cancel`),
    ]);
    expect(sent.outcome).toBe(cancelled.transfer ? 'ok' : 'id_reused');
    if (cancelled.transfer) arrived += 1;
  }
  expect((await child.state()).balanceCents).toBe(arrived);
});

import { expect, test } from 'vitest';

import { newFamily, newId, read, times } from '../support/api';
import { clusterForFile } from '../support/servers';
import { openStream } from '../support/stream';

const cluster = clusterForFile();

function rebuild(changes) {
  const entries = new Map(changes.flatMap(({ entries }) => entries).map((entry) => [entry.id, entry]));
  return [...entries.values()].sort((one, other) => other.sequence - one.sequence);
}

test('with eight writers on two processes, the socket and the poll each rebuild the exact statement', async () => {
  const { guardian, child } = await newFamily(cluster.at(0));
  const stream = await openStream(child.with({ url: cluster.at(1).url }));
  await child.giveCard();
  const polls = [];
  const poll = async () =>
    polls.push(await child.get(`/statement?childId=${child.id}&since=${polls.at(-1)?.until ?? 0}`));

  let writing = true;
  const writers = times(8, async (writer) => {
    const { url, partners } = cluster.at(writer);
    for (let round = 0; round < 12; round++) {
      const purchase = child.purchase(150);
      await guardian.with({ url }).post('/transfers', { id: newId(), childId: child.id, amountCents: 100 });
      await read(partners.issuer(purchase));
      await read(partners.issuer({ type: 'purchase.reversed', purchaseId: purchase.id, amountCents: 20 }));
    }
  }).finally(() => (writing = false));
  while (writing) await poll();
  await writers;
  await poll();

  const statement = await child.entries();
  expect(statement.length).toBeGreaterThan(192);
  expect(rebuild(polls)).toEqual(statement);
  await expect.poll(() => rebuild(stream.ofType('changes'))).toEqual(statement);
  const pushes = stream.ofType('changes');
  expect(pushes.slice(1).map(({ since }) => since)).toEqual(pushes.slice(0, -1).map(({ until }) => until));
});

test('a cut database connection closes sockets with 1013, and changes flow again once it is back', async () => {
  const { child } = await newFamily(cluster.at(0));
  const phone = child.with({ url: cluster.at(1).url });
  let stream = await openStream(phone);
  await cluster.cutConnections();
  expect([await stream.closed, stream.ofType('revoked')]).toEqual([1013, []]);

  await expect.poll(async () => (stream = await openStream(phone)).messages).toEqual([{ type: 'ready' }]);
  await child.receive(700);
  await expect.poll(() => stream.ofType('changes')).toMatchObject([{ child: { balanceCents: 700 } }]);
});

test('while the database is down, calls and /health answer 503 and no token is lost', async () => {
  const { guardian, child } = await newFamily(cluster.at(0));
  await cluster.whileDatabaseIsDown(async () => {
    const replies = [
      await guardian.get('/health'),
      await child.receive(1),
      await guardian.post('/auth/code', { email: guardian.email }),
    ];
    expect(replies.map(({ http, outcome }) => [http, outcome])).toEqual(Array(3).fill([503, 'unavailable']));
    expect(await (await openStream(child)).closed).toBe(1013);
  });
  await expect.poll(async () => (await child.receive(1)).outcome).toBe('ok');
});

test('connections cut at every stage, even while they open, bring only 503s and end no process', async () => {
  const { guardian, child } = await newFamily(cluster.at(0), { bankCents: 1e9 });
  let cutting = true;
  const storm = cluster
    .sql(
      `DO $$ BEGIN FOR round IN 1..1000 LOOP
        PERFORM pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name LIKE 'pataca%';
        PERFORM pg_sleep(random() * random() * 0.012), pg_stat_clear_snapshot();
      END LOOP; END $$`,
    )
    .finally(() => (cutting = false));
  const outcomes = new Set();
  await times(8, async () => {
    while (cutting) outcomes.add((await child.receive(1).catch(() => ({ outcome: 'no server' }))).outcome);
  });
  await storm;

  expect([...outcomes].filter((outcome) => outcome !== 'ok')).toEqual(['unavailable']);
  await expect.poll(async () => (await guardian.balance()) + (await child.state()).balanceCents).toBe(1e9);
});

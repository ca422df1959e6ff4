import { daysAfter, lastPayableDate, scheduleDayOf } from '@pataca/domain';
import { expect, test } from 'vitest';

import { addChild, enrolGuardian, newFamily, newId, read, times } from '../support/api';
import { runBuilt } from '../support/commands';
import { clusterForFile } from '../support/servers';

const cluster = clusterForFile();
const reconcile = () => runBuilt('admin', ['reconcile'], cluster.settings);
const paymentCount = async () =>
  (await cluster.sql("SELECT FROM transfers WHERE origin = 'allowance'")).length;
const PATIENTLY = { timeout: 60_000, interval: 20 };

test('three weeks of 100 allowances are each paid once, by two processes that are killed in the middle of paying', async () => {
  const lastDate = lastPayableDate(new Date());
  const terms = { amountCents: 100, every: 'week', day: scheduleDayOf('week', lastDate), savePercent: 50 };
  await times(4, async () => {
    const guardian = await enrolGuardian(cluster.at(0));
    await times(5, async () => {
      const [{ id: childId }, goalId] = [await addChild(cluster.at(0), guardian, { paired: false }), newId()];
      await guardian.post('/goals', { id: goalId, childId, name: 'Bola', targetCents: 9000 });
      await times(5, () => guardian.post('/allowances', { id: newId(), childId, goalId, ...terms }));
    });
  });
  await Promise.all(cluster.nodes.map((node) => node.stop()));
  await cluster.sql('UPDATE standing_orders SET "nextDueOn" = $1', [daysAfter(lastDate, -14)]);
  // Each commit now lingers, so that a process dies without learning what became of it.
  await cluster.sql(`
    CREATE FUNCTION linger() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN PERFORM pg_sleep(0.1); RETURN NULL; END';
    CREATE TRIGGER linger AFTER INSERT ON transfers FOR EACH ROW EXECUTE FUNCTION linger()`);
  const isCommitting = async () =>
    (
      await cluster.sql(
        "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'PgSleep'",
      )
    ).length > 0;

  cluster.nodes = await times(2, () => cluster.spawn());
  await expect.poll(async () => (await paymentCount()) > 0 && isCommitting(), PATIENTLY).toBe(true);
  await Promise.all(cluster.nodes.map((node) => node.stop('SIGKILL')));
  await cluster.sql('DROP TRIGGER linger ON transfers');
  expect(await paymentCount()).toBeLessThan(300);

  cluster.nodes = await times(2, () => cluster.spawn());
  await expect
    .poll(() => cluster.sql('SELECT DISTINCT "nextDueOn"::text FROM standing_orders'), PATIENTLY)
    .toEqual([{ nextDueOn: daysAfter(lastDate, 7) }]);
  expect(await cluster.sql('SELECT DISTINCT "balanceCents"::int, "savedCents"::int FROM children')).toEqual([
    { balanceCents: 1500, savedCents: 750 },
  ]);
  expect([await paymentCount(), (await reconcile()).code]).toEqual([300, 0]);
}, 180_000);

async function familyWithGoal() {
  const [{ guardian, child }, goalId] = [await newFamily(cluster.at(0), { childCents: 1000 }), newId()];
  await guardian.post('/goals', { id: goalId, childId: child.id, name: 'Bola', targetCents: 90_000 });
  const save = () => child.post('/requests', { id: newId(), kind: 'save', goalId, amountCents: 1000 });
  return { child, goalId, save };
}

test('a save and a purchase that reach two processes at once never use the same money', async () => {
  const { child, save } = await familyWithGoal();
  for (let round = 0; round < 30; round++) {
    const [saved, bought] = await Promise.all([
      save(),
      read(cluster.at(1).partners.issuer(child.purchase(1000))),
    ]);
    expect(['ok declined', 'insufficient_balance approved']).toContain(`${saved.outcome} ${bought.status}`);
    expect((await child.state()).availableCents).toBe(0);
    await child.receive(1000);
  }
});

test("an edit of an allowance that waits for its account holds up no other family's", async () => {
  const [held, other] = await times(2, async () => {
    const [{ guardian, child }, id] = [await newFamily(cluster.at(0)), newId()];
    await guardian.post('/allowances', { id, childId: child.id, amountCents: 100, every: 'week', day: 1 });
    return { child, pause: () => guardian.patch(`/allowances/${id}`, { paused: true }) };
  });
  const letGo = await cluster.holdChild(held.child.id);
  const waiting = held.pause();
  await expect.poll(cluster.callsWaiting).toBe(1);

  const { outcome } = await other.pause();
  await letGo();
  // Had the other waited its turn, this one would have given up first.
  expect([outcome, (await waiting).outcome]).toEqual(['ok', 'ok']);
});

test('the database refuses a second payment of one date', async () => {
  const { child } = await familyWithGoal();
  const payTwice = `INSERT INTO transfers SELECT copy.* FROM transfers, generate_series(1, 2) n, jsonb_populate_record(transfers,
    jsonb_build_object('id', md5(n::text), 'orderId', id, 'dueOn', '2027-01-04')) copy WHERE transfers."childId" = $1`;
  await expect(cluster.sql(payTwice, [child.id])).rejects.toThrow('one_payment_per_date');
});

test('reconcile names a goal that its moves do not add up to, and its child', async () => {
  const { child, goalId, save } = await familyWithGoal();
  await save();
  await cluster.sql('UPDATE goals SET "savedCents" = 999 WHERE id = $1', [goalId]);
  const { code, output } = await reconcile();
  expect([code, output.match(/^(goal|child) [\w-]+/gm).sort()]).toEqual([
    1,
    [`child ${child.id}`, `goal ${goalId}`],
  ]);
});

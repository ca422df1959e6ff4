import { expect, test } from 'vitest';

import { read, tally, times } from '../support/api';
import { runBuilt } from '../support/commands';
import { newRuledChild } from '../support/ruled-child';
import { clusterForFile } from '../support/servers';

const cluster = clusterForFile(3);
const reconcile = () => runBuilt('admin', ['reconcile'], cluster.settings);
const buyAtOnce = (count, child, amountCents, shopOf = () => ({})) =>
  times(count, (index) =>
    read(cluster.at(index).partners.issuer(child.purchase(amountCents, shopOf(index)))),
  );

test('purchases at the same moment in three processes never pass a limit together', async () => {
  const { child, limit, spent, balance } = await newRuledChild(cluster.at(0));
  await limit(null, 'month', 2200);
  await limit('snack_bars', 'month', 1000);
  const replies = await buyAtOnce(12, child, 400, (index) => (index % 2 ? { mcc: '5942' } : {}));
  expect(tally(replies, 'declineReason')).toEqual({ null: 5, limit: 7 });
  const [overall, onSnacks] = await spent();
  expect([overall, await balance()]).toEqual([2000, 48_000]);
  expect(onSnacks).toBeLessThanOrEqual(1000);
});

test('purchases at the same moment in three processes never share a pass', async () => {
  const { child, visit, pass } = await newRuledChild(cluster.at(0), { categories: [] });
  const decline = await visit(400);
  for (let round = 0; round < 4; round++) {
    await pass(decline);
    expect(tally(await buyAtOnce(6, child, 400), 'declineReason')).toEqual({ null: 1, category: 5 });
  }
});

test('a limit that is set while purchases are being booked counts each of them once', async () => {
  const { child, limit, spent } = await newRuledChild(cluster.at(0));
  for (let round = 1; round <= 4; round++) {
    await limit(null, 'month', null);
    await Promise.all([buyAtOnce(6, child, 100), limit(null, 'month', 9000)]);
    expect(await spent()).toEqual([round * 600]);
  }
});

test('reconcile finds a limit that miscounts, and a pass for more than was declined', async () => {
  const { child, limit, visit, pass } = await newRuledChild(cluster.at(0));
  for (const period of ['purchase', 'day', 'week', 'month']) await limit('snack_bars', period, 1000);
  await child.buy(700);
  await child.buy(900, { mcc: '5942' });
  const [{ id }] = (await pass(await visit(400))).child.passes;
  expect((await reconcile()).code).toBe(0);

  await cluster.sql(
    `UPDATE children SET limits = jsonb_set(limits, '{3,spentCents}', '699'),
      passes = jsonb_set(passes, '{0,amountCents}', '401') WHERE id = $1`,
    [child.id],
  );
  const { code, output } = await reconcile();
  expect([code, output.match(/^(child|pass) .*/gm)]).toEqual([
    1,
    [
      `child ${child.id}, limit on snack_bars per month: counted R$6.99, recomputed R$7.00`,
      `pass ${id}: it answers no decline of that amount on an open account`,
    ],
  ]);
});

import { entrySchema } from '@pataca/domain';
import { expect, test } from 'vitest';

import { newFamily, times } from '../support/api';
import { serverForFile } from '../support/servers';

const server = serverForFile();

async function childWithEveryKind() {
  const { child } = await newFamily(server, { childCents: 5000 });
  await (await child.buy(1000)).reverse(300);
  await child.buy(9000);
  await child.buy(500, { mcc: '4111' });
  await child.receive(200, { direction: 'to_guardian' });
  return child;
}

test.each([
  ['all', [6, 5, 4, 3, 2, 1]],
  ['in', [3, 1]],
  ['out', [6, 5, 2]],
])('pages under the filter %s hold the sequences %j, and the last says so', async (filter, expected) => {
  const child = await childWithEveryKind();
  const pages = [];
  do {
    const before = pages.length > 0 ? `&before=${pages.at(-1).nextBefore}` : '';
    pages.push(await child.get(`/statement?childId=${child.id}&filter=${filter}&limit=2${before}`));
  } while (pages.at(-1).nextBefore !== null);

  expect(pages.flatMap(({ entries }) => entries.map(({ sequence }) => sequence))).toEqual(expected);
  expect(pages).toHaveLength(Math.ceil(expected.length / 2));
});

test('an entry has exactly the documented shape, alone, in a page and among the changes', async () => {
  const child = await childWithEveryKind();
  const entries = await child.entries();
  for (const entry of entries)
    expect((await child.get(`/entries/${entry.id}`)).entry).toEqual(entrySchema.parse(entry));
  expect((await child.get(`/statement?childId=${child.id}&since=0`)).entries).toEqual(entries.reverse());
});

test('the changes bring an old entry again once it is explained', async () => {
  const child = await childWithEveryKind();
  const { revision, entries } = await child.get(`/statement?childId=${child.id}`);
  await child.explain(entries[1].id, { text: 'Ônibus' });
  expect(await child.get(`/statement?childId=${child.id}&since=${revision}`)).toMatchObject({
    since: revision,
    until: revision + 1,
    entries: [{ sequence: 5, justification: { text: 'Ônibus' } }],
  });
});

test('a long absence is caught up in several replies with nothing missed or repeated', async () => {
  const { child } = await newFamily(server);
  for (let round = 0; round < 10; round++) await times(23, () => child.receive(1));
  const first = await child.get(`/statement?childId=${child.id}&since=0`);
  const second = await child.get(`/statement?childId=${child.id}&since=${first.until}`);

  expect(first.until).toBeLessThan(first.child.revision);
  expect(second.until).toBe(second.child.revision);
  expect([...first.entries, ...second.entries]).toEqual((await child.entries()).reverse());
});

test('the summary is gross for in and out, net for categories, and leaves out its end', async () => {
  const child = await childWithEveryKind();
  server.clock.advanceMinutes(5);
  const { transfer } = await child.receive(77);
  const summary = (from, to) => child.get(`/statement/summary?childId=${child.id}&from=${from}&to=${to}`);

  expect(await summary('2020-01-01T00:00:00Z', transfer.createdAt)).toMatchObject({
    inCents: 5300,
    outCents: 1700,
    spentByCategory: { snack_bars: 700, transport: 500, other: 0 },
  });
  expect(await summary(transfer.createdAt, '2999-01-01T00:00:00-03:00')).toMatchObject({
    inCents: 77,
    outCents: 0,
  });
});

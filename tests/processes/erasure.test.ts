import { Model } from '@pataca/server/platform/database/model';
import { expect, onTestFinished, test } from 'vitest';

import { startDevServer } from '../../dev/server/dev-server';
import { fixture, newFamily } from '../support/api';
import { runBuilt } from '../support/commands';
import { clusterForFile } from '../support/servers';
import { openStream } from '../support/stream';
import { BIRTH_DATE, newTalkativeFamily, WORDS } from '../support/talkative-family';

const cluster = clusterForFile(1);
const admin = (...args) => runBuilt('admin', args, { DATABASE_URL: cluster.settings.DATABASE_URL });

/** `notices` only names a card or a dispute, until the issuer has heard of it. */
const HOLD_NOTHING_OF_A_CHILD = ['guardians', 'bank_movements', 'sign_in_codes', 'notices'];

/** Text that no member of a family wrote. */
const TEXT_THAT_STAYS = {
  cards: ['last4'],
  outcomes: ['id', 'result'],
  purchases: ['issuerEventId', 'merchantName', 'mcc', 'country', 'originalCurrency', 'cardLast4'],
  requests: ['subject'],
  transfers: ['failureReason'],
};

test("every table is in a feature's childData or is known to hold nothing of a child, and no new text outlasts erasure unnoticed", async () => {
  const { services, stop } = await startDevServer({});
  onTestFinished(stop);
  const tables = Object.values(import.meta.glob('../../server/src/**/*.model.ts', { eager: true }))
    .flatMap(Object.values)
    .flatMap((exported) => (exported instanceof Model ? exported.name : []));
  const registered = services.childData.map(({ table }) => table.name);
  expect([...registered, ...HOLD_NOTHING_OF_A_CHILD].sort()).toEqual(tables.sort());

  const isFreeForm = ({ sqlType, hasFewValues }) =>
    ['text', 'jsonb', 'bytea'].includes(sqlType) && !hasFewValues;
  const kept = services.childData
    .map(({ table, keptColumns }) => [
      table.name,
      keptColumns.filter((name) => isFreeForm(table.columns[name])),
    ])
    .filter(([, columns]) => columns.length > 0);
  expect(Object.fromEntries(kept)).toEqual(TEXT_THAT_STAYS);
});

test("the operator can erase an open account's media alone, and every erasure is logged without a name", async () => {
  const { child } = await newFamily(cluster.at(0));
  const { path } = await child.upload(fixture('iphone.m4a'));
  const { code, output } = await admin('erase', '--child', child.id, '--what', 'media', '--yes');
  expect([code, output.includes('Luna')]).toEqual([0, false]);
  expect(JSON.parse(output.split('\n').find((line) => line.startsWith('{')))).toMatchObject({
    msg: "A child's data was erased",
    childId: child.id,
    what: 'media',
    by: 'operator',
  });
  expect([(await child.get(path)).http, (await child.state()).firstName]).toEqual([404, 'Luna']);
  await child.holder.post(`/children/${child.id}/close`);
  await child.holder.post(`/children/${child.id}/erase`, { what: 'everything' });
  await expect
    .poll(() => cluster.at(0).logLines.join())
    .toContain(`"childId":"${child.id}","what":"everything","by":"holder"`);
});

test("after the operator's erasure the whole database has no word, name or file of the family, and the books balance", async () => {
  const { guardian, child, closeAndSettle } = await newTalkativeFamily(cluster.at(0));
  const wanted = [...Object.values(WORDS), BIRTH_DATE];
  async function wordsStored() {
    const stored = (await cluster.everythingStored()).toLowerCase();
    return wanted.filter((word) => stored.includes(word.toLowerCase()));
  }
  const erase = (...more) => admin('erase', '--child', child.id, ...more);

  expect(await erase('--yes')).toMatchObject({
    code: 1,
    output: expect.stringContaining('Close the account'),
  });
  await cluster.inbox.stop();
  await closeAndSettle();
  expect((await admin('accounts', '--account', guardian.bankAccountId)).output).toBe(
    `${child.id} closed R$0.00 Zuleica\n`,
  );
  expect(await erase()).toMatchObject({ code: 1, output: expect.stringContaining('cannot be undone') });
  expect(await wordsStored()).toEqual(wanted.filter((word) => word !== WORDS.device));
  expect(await cluster.sql("SELECT FROM mails WHERE text LIKE '%Zuleica%'")).not.toEqual([]);

  const stream = await openStream(guardian);
  expect((await erase('--yes')).code).toBe(0);
  expect(await wordsStored()).toEqual([]);
  expect(await cluster.sql('SELECT FROM uploads')).toEqual([]);
  expect(
    await cluster.sql(
      "SELECT scope FROM outcomes WHERE scope NOT IN ('bank', 'issuer') AND fingerprint <> 'reserved'",
    ),
  ).toEqual([]);
  await expect.poll(() => stream.ofType('removed')).toEqual([{ type: 'removed', childId: child.id }]);
  expect((await admin('reconcile')).code).toBe(0);
});

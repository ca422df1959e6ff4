import { storedData } from '@pataca/server/features/privacy/stored-data';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startDevServer } from '../../dev/server/dev-server';
import { runSql } from '../../dev/server/local-database';
import { caller, fixture, newPinHash, read } from '../support/api';
import { runBuilt } from '../support/commands';
import { newEmptyDatabase } from '../support/database';

/** Calls that were made to release 1, with its answers. */
const { facts, writes, reads } = JSON.parse(fixture('release-1/calls.json'));
let database, server;

const as = (token) => caller(server.url, { token, pinHash: facts.pinHashes[token] });
const readEverything = () => Promise.all(reads.map(({ token, path }) => as(token).get(path)));
const command = (entry, ...args) => runBuilt(entry, args, { DATABASE_URL: database.url });

beforeAll(async () => {
  database = await newEmptyDatabase();
  await runSql(database.url, String(fixture('release-1/database.sql')));
  await command('migrate');
  server = await startDevServer({ databaseUrl: database.url, now: new Date(facts.recordedAt) });
});
afterAll(() => server?.stop().finally(database.drop));

test('a migrated database of release 1 gives the answers that release 1 gave', async () => {
  expect(await readEverything()).toMatchObject(reads.map(({ reply }) => reply));
});

test('each of its ids can still be repeated, with the same answer and no second effect', async () => {
  for (const { token, path, body, http, reply } of writes) {
    const partner = server.partners[path.split('/')[1]];
    const repeat = await (partner ? read(partner(body)) : as(token).post(path, body));
    expect.soft(repeat, `${path} ${JSON.stringify(body)}`).toMatchObject({ http, ...reply });
  }
  expect(await readEverything()).toMatchObject(reads.map(({ reply }) => reply));
});

test('its accounts and transfers gain their guardian, and its books still balance', async () => {
  const { child } = await as(facts.childToken).get('/me');
  const { entries } = await as(facts.childToken).get(`/statement?childId=${child.id}&filter=in`);
  expect(child.guardians).toEqual([{ id: entries[0].transfer.guardianId, nickname: 'Marina', holder: true }]);

  const purchase = { cardId: facts.cardId, merchant: 'Cantina', mcc: '5814', country: 'BR', amountCents: 1 };
  expect((await read(server.partners.issuer({ type: 'purchase.requested', ...purchase }))).status).toBe(
    'approved',
  );
  expect((await command('admin', 'reconcile')).code).toBe(0);
});

test('its entries are found by their shops, notes and explanations', async () => {
  const { child } = await as(facts.childToken).get('/me');
  const find = async (q) =>
    (await as(facts.childToken).get(`/statement?childId=${child.id}&q=${encodeURIComponent(q)}`)).entries;
  const entries = await find('');
  for (const wordsOf of [
    (entry) => entry.purchase?.shopName,
    (entry) => entry.transfer?.note,
    (entry) => entry.justification?.text,
  ]) {
    const entry = entries.find(wordsOf);
    expect(await find(wordsOf(entry).toUpperCase())).toContainEqual(entry);
  }
});

test("the count of a child's data takes in what it stored", async () => {
  const { child } = await as(facts.childToken).get('/me');
  const count = (rows) => `(SELECT count(*)::int FROM ${rows} "childId" = $1)`;
  const [counted] = await runSql(
    database.url,
    `SELECT ${count('requests WHERE')} AS "requestCount", ${count("uploads WHERE kind = 'photo' AND")} AS "photoCount",
      ${count(`justifications WHERE "targetType" = 'entry' AND`)} AS "explanationCount"`,
    [child.id],
  );
  expect(Object.values(counted)).not.toContain(0);
  expect(await server.services.database.read(storedData(child.id))).toMatchObject(counted);
});

test('its transfers gain their origin', async () => {
  const kinds = await runSql(
    database.url,
    `SELECT DISTINCT origin || ' ' || direction AS kind FROM transfers ORDER BY 1`,
  );
  expect(kinds.map(({ kind }) => kind)).toEqual([
    'closing to_guardian',
    'guardian to_child',
    'guardian to_guardian',
    'request to_child',
  ]);
});

test('its purchases gain their cost, card and main entry, and reconcile names one whose sums were altered', async () => {
  const { child } = await as(facts.childToken).get('/me');
  const { entries } = await as(facts.childToken).get(`/statement?childId=${child.id}`);
  const attempts = entries.filter(({ kind }) => kind.startsWith('card_'));
  for (const { id, amountCents, purchase } of attempts)
    expect(purchase).toMatchObject({
      entryId: id,
      chargedCents: Math.abs(amountCents) - purchase.reversedCents,
      obstacles: [purchase.declineReason].filter(Boolean),
      cardLast4: expect.stringMatching(/^\d{4}$/),
    });

  const { refId } = attempts[0];
  const credit = (cents) =>
    runSql(database.url, 'UPDATE purchases SET "creditedCents" = $1 WHERE id = $2', [cents, refId]);
  await credit(1);
  const { code, output } = await command('admin', 'reconcile').finally(() => credit(0));
  expect([code, output]).toEqual([1, expect.stringContaining(`purchase ${refId}`)]);
});

test.each(['NFC', 'NFD'])('a password that it stored in NFD signs in typed in %s', async (form) => {
  const login = { email: facts.email, password: 'maçã verde'.normalize(form) };
  expect((await as().post('/auth/login', login)).outcome).toBe('ok');
});

test('its unused pairing code still pairs, and a name with a line break and an override is tidied', async () => {
  const device = { code: facts.oddlyNamed.pairingCode, deviceLabel: 'Moto', pinHash: newPinHash() };
  expect((await as().post('/pair', device)).child.firstName).toBe('Ana Bia');
  expect((await read(server.partners.cardOrders())).orders).toMatchObject([{ nameOnCard: 'ANA BIA' }]);
});

test('the sweep keeps the photo that an explanation uses, and takes the one that none does', async () => {
  server.clock.advanceMinutes(8 * 24 * 60);
  await server.services.dueWork.catchUp();
  const statusOf = async (path) => (await as(facts.childToken).get(path)).http;
  expect([await statusOf(facts.photos.attached), await statusOf(facts.photos.loose)]).toEqual([200, 404]);
});

import * as fc from 'fast-check';
import pLimit from 'p-limit';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';

import { stayLive } from '@/features/sync/stay-live';

import { addChild, enrolGuardian, times } from '../support/api';
import { runBuilt } from '../support/commands';
import { signedInApp } from '../support/node-phone';
import { accept, idOf, invite } from '../support/second-guardian';
import { clusterForFile } from '../support/servers';
import { phoneView, serverView } from '../support/synced';

import { CARD } from './faults/card';
import { CLOSINGS } from './faults/closings';
import { retryingCalls } from './faults/retrying';
import { movesMoney, rowsStoredSince } from './faults/rows';
import { moveSavings, openGoal, SAVINGS } from './faults/savings';
import { endOrdersOf, STANDING_ORDERS } from './faults/standing-orders';
import { TRANSFERS } from './faults/transfers';

const OPERATIONS = Number(process.env.FAULT_OPERATIONS ?? 300);
const FAULTS = Number(process.env.FAULT_COUNT ?? 6);
/** A phone that stays open keeps all that it hears and slows as that grows, so a long run goes in rounds of new families. */
const OPERATIONS_PER_FAMILY = 500;
const FOLLOWED_BY_PHONES = 3;
const FAMILIES = Math.max(FOLLOWED_BY_PHONES, Math.min(10, Math.ceil(OPERATIONS / OPERATIONS_PER_FAMILY)));
const ROUNDS = Math.ceil(OPERATIONS / OPERATIONS_PER_FAMILY / FAMILIES);
const WRITERS = 3 * FAMILIES;
const ROUND_PATIENCE_MS = 900_000;
const PHONE_PATIENCE = { timeout: 120_000, interval: 250 };
const BOOKS_CENTS = 3000;
const LIMITS = [
  { category: 'stationery_books', period: 'month', amountCents: BOOKS_CENTS },
  { category: 'snack_bars', period: 'month', amountCents: 1_000_000 },
];

/** Each takes a family and an amount, and gives the rows that the server's answers promise. */
const KINDS = { ...TRANSFERS, ...CARD, ...SAVINGS, ...STANDING_ORDERS, ...CLOSINGS };

/** A hundred of each family's operations are drawn from every kind, and any others from the everyday ones. */
const OF_EVERY_KIND = 100 * FAMILIES * ROUNDS;
const EVERYDAY = [
  'purchase',
  'reversal',
  'credit',
  'transfer',
  'transferBySecondGuardian',
  'takeBack',
  'bankDeposit',
  'bankPayment',
];

const PLAN = fc.sample(
  fc.record({
    family: fc.nat(FAMILIES - 1),
    child: fc.constantFrom('spender', 'saver'),
    kind: fc.oneof(
      { arbitrary: fc.constantFrom(...Object.keys(KINDS)), weight: OF_EVERY_KIND },
      { arbitrary: fc.constantFrom(...EVERYDAY), weight: Math.max(0, OPERATIONS - OF_EVERY_KIND) },
    ),
    cents: fc.integer({ min: 1, max: 3000 }),
  }),
  { seed: 2027, numRuns: OPERATIONS, unbiased: true },
);

const cluster = clusterForFile();
const { bank, issuer, retrying } = retryingCalls(cluster);
/** How often each kind moved money, and the kinds of standing order that a server paid unasked. */
const [movedMoney, paidByDueWork] = [{}, new Set()];
let [started, struck, striking] = [0, 0, Promise.resolve()];

async function strike(fault) {
  if (fault === 'cut') return cluster.cutConnections();
  const { port, stop } = cluster.nodes[fault];
  await stop('SIGKILL');
  cluster.nodes[fault] = await cluster.spawn({ PORT: String(port) });
}

/** The other writers carry on, so each fault lands on calls under way. */
async function strikeIfDue() {
  if (struck >= Math.round((started * FAULTS) / OPERATIONS)) return;
  const fault = [0, 'cut', 1, 'cut'][struck++ % 4];
  await (striking = striking.then(() => strike(fault)));
}

async function newGuardian(bankCents) {
  const guardian = await enrolGuardian(cluster.at(0), bankCents);
  return retrying({ ...guardian, id: await idOf(guardian), orders: [] });
}

async function newChild(holder, otherGuardians) {
  const child = await addChild(cluster.at(1), holder);
  await child.receive(10_000);
  await child.giveCard();
  await holder.put('/restrictions', { childId: child.id, categories: { toys_games: false }, limits: LIMITS });
  for (const guardian of otherGuardians) await accept(guardian, await invite(child, guardian));
  return retrying({ ...child, purchaseIds: [] });
}

/** Only the saver has goals, and only the spender gets clearings, which would free savings by unforeseen amounts. */
async function newFamily() {
  const [holder, second, penniless] = await Promise.all([900_000_000, 5000, 0].map(newGuardian));
  const [spender, saver] = await times(2, () => newChild(holder, [second, penniless]));
  const goalId = await openGoal(holder, saver);
  await saver.receive(30_000);
  await moveSavings(holder, goalId, 10_000);
  return { holder, second, penniless, spender, saver, goalId, inTurn: pLimit(1) };
}

async function openPhones({ holder, spender, saver }) {
  for (const person of [holder, spender, saver]) {
    person.phone = await signedInApp(person === holder ? 'guardian' : 'child', person);
    person.phone.keep(stayLive());
  }
}

async function expectPhonesLevel({ holder, spender, saver }) {
  for (const child of [spender, saver]) {
    const truth = await serverView(child);
    expect(truth.child.limits[0].spentCents).toBeLessThanOrEqual(BOOKS_CENTS);
    for (const { phone } of [holder, child])
      await expect.poll(() => phoneView(phone, child.id), PHONE_PATIENCE).toEqual(truth);
    expect(child.phone.getState().session.role).toBe('child');
  }

  const balancesIn = ({ guardian, children }) =>
    Object.fromEntries([guardian, ...children].map(({ id, balanceCents }) => [id, balanceCents]));
  const balances = balancesIn({ ...(await holder.get('/me')), ...(await holder.get('/children')) });
  await expect.poll(() => balancesIn(holder.phone.getState().family), PHONE_PATIENCE).toEqual(balances);
  expect(holder.phone.getState().session.role).toBe('guardian');
}

test.each(Array.from({ length: ROUNDS }, (_, index) => index + 1))(
  `round %i of ${ROUNDS}: each operation is stored once through kills and cuts, and every phone ends equal to the server`,
  async (round) => {
    const database = new pg.Pool({ connectionString: cluster.settings.DATABASE_URL, max: 2 });
    onTestFinished(() => database.end());
    cluster.inbox.mails.length = 0;
    const promised = [];
    const shared = { bank, issuer, database, paidByDueWork };
    const families = await times(FAMILIES, async () => ({ ...(await newFamily()), ...shared }));
    const followed = families.slice(0, FOLLOWED_BY_PHONES);
    await Promise.all(followed.map(openPhones));
    const startedAt = new Date();

    await times(WRITERS, async () => {
      while (started < (OPERATIONS * round) / ROUNDS) {
        const { family: index, child, kind, cents } = PLAN[started++];
        await strikeIfDue();
        const rows = await KINDS[kind]({ ...families[index], child: families[index][child] }, cents);
        promised.push(...rows);
        if (rows.some(movesMoney)) movedMoney[kind] = (movedMoney[kind] ?? 0) + 1;
      }
    });
    for (const family of families)
      for (const payer of [family.holder, family.penniless]) await endOrdersOf(family, payer);

    await Promise.all(followed.map(expectPhonesLevel));
    expect((await rowsStoredSince(cluster, startedAt)).sort()).toEqual(promised.sort());
  },
  ROUND_PATIENCE_MS,
);

test('every kind of operation moved money', async ({ annotate }) => {
  await annotate(JSON.stringify(movedMoney));
  expect(Object.keys(movedMoney).sort()).toEqual(Object.keys(KINDS).sort());
  expect(paidByDueWork).toEqual(new Set(['allowance', 'bonus', 'missed allowance', 'missed bonus']));
});

test(
  `the books agree after ${OPERATIONS} operations and ${FAULTS} faults`,
  async () => {
    expect([started, struck]).toEqual([OPERATIONS, FAULTS]);
    expect(await runBuilt('admin', ['reconcile'], cluster.settings)).toMatchObject({ code: 0 });
  },
  ROUND_PATIENCE_MS,
);

import { setTimeout as sleep } from 'node:timers/promises';

import { lastPayableDate, scheduleDayOf } from '@pataca/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { stayLive } from '@/features/sync/stay-live';

import { newFamily, newId, read, times } from '../support/api';
import { runBuilt } from '../support/commands';
import { signedInApp } from '../support/node-phone';
import { clusterForFile } from '../support/servers';
import { phoneView, serverView } from '../support/synced';

const OPERATIONS = Number(process.env.FAULT_OPERATIONS ?? 600);
const PATIENCE_MS = 600_000 + 50 * OPERATIONS;
const FAULTS = Number(process.env.FAULT_COUNT ?? 6);
const [FAMILIES, WRITERS, BANK_CENTS, CHILD_CENTS] = [4, 8, 900_000_000, 5000];
const BOOKS_CENTS = 10_000;
const LIMITS = [
  { category: 'stationery_books', period: 'month', amountCents: BOOKS_CENTS },
  { category: 'snack_bars', period: 'month', amountCents: 1_000_000 },
];

const cluster = clusterForFile();
let turn = 0;

/** Retries as a phone or a partner does: the same call, on whichever server answers. */
async function untilAnswered(call) {
  for (let attempt = 0; attempt < 2000; attempt++) {
    const node = cluster.at(turn++);
    const reply = await call(node).catch(() => null);
    if (reply?.http === 500)
      throw new Error(`The server answered 500:\n${node.logLines.slice(-10).join('\n')}`);
    if (reply && reply.http !== 503) return reply;
    await sleep(15);
  }
  throw new Error('No server answered');
}

const post = (who, path, body) => untilAnswered(({ url }) => who.with({ url }).post(path, body));
const issuer = (event) => untilAnswered(({ partners }) => read(partners.issuer(event)));

async function buyAt(child, shop, amountCents) {
  const { status } = await issuer(child.purchase(amountCents, shop));
  return status === 'approved'
    ? `card_purchase ${shop.merchant} ${-amountCents}`
    : `card_decline ${shop.merchant} 0`;
}

async function declineAtNewShop(child, amountCents) {
  const toyShop = { merchant: newId(), mcc: '5945' };
  const declined = await buyAt(child, toyShop, amountCents);
  const [{ entryId }] = await cluster.sql('SELECT "entryId" FROM purchases WHERE "merchantName" = $1', [
    toyShop.merchant,
  ]);
  return { toyShop, declined, entryId };
}

/** Each gives the entries that the server's acknowledgement promises, if any. */
const ACTIONS = {
  async transfer({ guardian, child }, amountCents) {
    const { transfer } = await post(guardian, '/transfers', { id: newId(), childId: child.id, amountCents });
    return `transfer_in ${transfer.id} ${amountCents}`;
  },
  async takeBack({ guardian, child }, amountCents) {
    const { transfer } = await post(guardian, '/transfers', {
      id: newId(),
      childId: child.id,
      amountCents,
      direction: 'to_guardian',
    });
    return transfer && `transfer_out ${transfer.id} ${-amountCents}`;
  },
  async purchase({ child, purchaseIds }, amountCents) {
    const id = newId();
    const entry = await buyAt(child, { id, merchant: id }, amountCents * 2);
    purchaseIds.push(id);
    return entry;
  },
  limitedPurchase: ({ child }, amountCents) =>
    buyAt(child, { merchant: 'Livraria', mcc: '5942' }, amountCents),
  async twoPurchasesOnOnePass({ guardian, child }, amountCents) {
    const { toyShop, declined, entryId } = await declineAtNewShop(child, amountCents);
    expect((await post(guardian, '/passes', { id: newId(), entryId })).outcome).toBe('ok');
    const retries = await times(2, () => buyAt(child, toyShop, amountCents));
    expect(retries).toContain(declined);
    return [declined, ...retries];
  },
  async rescue({ guardian, child }, amountCents) {
    const { declined, entryId } = await declineAtNewShop(child, amountCents);
    const { request } = await post(child, '/requests', { id: newId(), kind: 'purchase', entryId });
    if (!request) return declined;
    const { outcome } = await (amountCents % 2
      ? post(guardian, `/requests/${request.id}/decision`, {
          decision: 'approve',
          kind: 'purchase',
          amountCents,
        })
      : post(guardian, '/passes', { id: newId(), entryId, amountCents }));
    expect(outcome).toBe('ok');
    return [declined, `transfer_in ${request.id} ${amountCents}`];
  },
  async reversal({ purchaseIds }, amountCents) {
    const purchaseId = purchaseIds[amountCents % purchaseIds.length] ?? 'unknown';
    const { creditedCents } = await issuer({
      id: newId(),
      type: 'purchase.reversed',
      purchaseId,
      amountCents,
    });
    return creditedCents > 0 && `reversal ${purchaseId} ${creditedCents}`;
  },
  async tippedPurchase({ child }, amountCents) {
    const id = newId();
    const { status } = await issuer(child.purchase(amountCents, { id, merchant: id }));
    await issuer(child.purchase(amountCents + 7, { type: 'purchase.cleared', purchaseId: id, merchant: id }));
    return status === 'approved'
      ? [`card_purchase ${id} ${-amountCents}`, `card_purchase ${id} -7`]
      : [`card_decline ${id} 0`, `card_purchase ${id} ${-amountCents - 7}`];
  },
  async credit({ child, purchaseIds }, amountCents) {
    const purchaseId = purchaseIds[amountCents % purchaseIds.length] ?? 'unknown';
    await issuer(child.purchase(amountCents, { type: 'card.credited', purchaseId, merchant: purchaseId }));
    return `reversal ${purchaseId} ${amountCents}`;
  },
  /** Ending it pays what is due, unless either server's due work gets there first. */
  async allowance({ guardian, child, goalId }, amountCents) {
    const [id, today] = [newId(), lastPayableDate(new Date())];
    const terms = { amountCents, every: 'week', day: scheduleDayOf('week', today), goalId, savePercent: 10 };
    const { outcome } = await post(guardian, '/allowances', { id, childId: child.id, note: id, ...terms });
    if (outcome === 'too_many') return null;
    await cluster.sql('UPDATE standing_orders SET "nextDueOn" = $1 WHERE id = $2', [today, id]);
    await untilAnswered(({ url }) => guardian.with({ url }).delete(`/allowances/${id}`));
    return `transfer_in ${id} ${amountCents}`;
  },
  async save({ child, goalId, saveIds }, amountCents) {
    const { request } = await post(child, '/requests', { id: newId(), kind: 'save', goalId, amountCents });
    if (request) saveIds.push(request.id);
  },
  async task({ guardian, child }, rewardCents) {
    const taskId = newId();
    await post(guardian, '/tasks', {
      id: taskId,
      childId: child.id,
      title: 'Cama',
      rewardCents,
      repeat: 'once',
    });
    const { request } = await post(child, '/requests', { id: newId(), kind: 'task', taskId });
    await post(guardian, `/requests/${request.id}/decision`, { decision: 'approve', kind: 'task' });
    return `transfer_in ${request.id} ${rewardCents}`;
  },
  async approval({ guardian, child }, amountCents) {
    const { request } = await post(child, '/requests', { id: newId(), amountCents, reason: 'Lanche' });
    if (request)
      expect(
        (await post(guardian, `/requests/${request.id}/decision`, { decision: 'approve' })).outcome,
      ).toBe('ok');
    return request && `transfer_in ${request.id} ${amountCents}`;
  },
};

const describeEntry = ({ kind, amountCents, transfer, purchase }) =>
  `${kind} ${purchase?.merchantName ?? transfer.requestId ?? transfer.note ?? transfer.id} ${amountCents}`;

async function strike(fault) {
  if (fault === 'cut') return cluster.cutConnections();
  const { port, stop } = cluster.nodes[fault];
  await stop('SIGKILL');
  cluster.nodes[fault] = await cluster.spawn({ PORT: String(port) });
}

test(
  `${OPERATIONS} operations through ${FAULTS} kills and cuts are each stored once, and every phone ends equal to the server`,
  async () => {
    const families = await times(FAMILIES, async () => {
      const { guardian, child } = await newFamily(cluster.at(0), {
        bankCents: BANK_CENTS,
        childCents: CHILD_CENTS,
      });
      await guardian.put('/restrictions', {
        childId: child.id,
        categories: { toys_games: false },
        limits: LIMITS,
      });
      const goalId = newId();
      await guardian.post('/goals', { id: goalId, childId: child.id, name: 'Bola', targetCents: 1_000_000 });
      const phones = [
        await signedInApp('guardian', guardian),
        await signedInApp('child', child.with({ url: cluster.at(1).url })),
      ];
      phones.forEach((phone) => phone.keep(stayLive()));
      return {
        guardian,
        child,
        phones,
        goalId,
        saveIds: [],
        purchaseIds: [],
        promised: (await child.entries()).map(describeEntry),
      };
    });
    const plan = fc.sample(
      fc.tuple(
        fc.nat(FAMILIES - 1),
        fc.constantFrom(...Object.keys(ACTIONS)),
        fc.integer({ min: 1, max: 3000 }),
      ),
      { seed: 2027, numRuns: OPERATIONS, unbiased: true },
    );
    const spacing = Math.floor(OPERATIONS / (FAULTS + 1));
    let [started, struck, striking] = [0, 0, Promise.resolve()];

    await times(WRITERS, async () => {
      while (started < OPERATIONS) {
        const [index, action, amountCents] = plan[started++];
        // The other writers carry on, so each fault lands on calls under way.
        if (started % spacing === 0 && started / spacing <= FAULTS)
          await (striking = striking.then(() => strike([0, 'cut', 1, 'cut'][struck++ % 4])));
        const entry = await ACTIONS[action](families[index], amountCents);
        if (entry) families[index].promised.push(...[entry].flat());
      }
    });

    expect(struck).toBe(FAULTS);
    expect((await runBuilt('admin', ['reconcile'], cluster.settings)).code).toBe(0);
    for (const { guardian, child, phones, promised, goalId, saveIds } of families) {
      const truth = await serverView(child);
      expect(truth.entries.map(describeEntry).sort()).toEqual(promised.sort());
      expect(truth.child.limits[0].spentCents).toBeLessThanOrEqual(BOOKS_CENTS);
      const saves = await cluster.sql(
        `SELECT id FROM goal_moves WHERE origin = 'request' AND "goalId" = $1`,
        [goalId],
      );
      expect(saves.map(({ id }) => id).sort()).toEqual(saveIds.sort());
      const bankCents = truth.entries.reduce(
        (cents, { transfer, amountCents }) => (transfer ? cents - amountCents : cents),
        BANK_CENTS,
      );
      expect(await guardian.balance()).toBe(bankCents);

      for (const phone of phones)
        await expect
          .poll(() => phoneView(phone, child.id), { timeout: 45_000, interval: 250 })
          .toEqual(truth);
      await expect.poll(() => phones[0].getState().family.guardian.balanceCents).toBe(bankCents);
      expect(phones.map((phone) => phone.getState().session.role)).toEqual(['guardian', 'child']);
    }
  },
  PATIENCE_MS,
);

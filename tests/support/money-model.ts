import * as fc from 'fast-check';
import { expect } from 'vitest';

import { newId } from './api';
import {
  checkSummaries,
  payArrears,
  POCKET_MONEY_OPERATIONS,
  setUpPocketMoney,
  startLateInMonth,
} from './pocket-money-model';
import { newRuledChild } from './ruled-child';

/** Every purchase here is a snack, at one shop. */
const spentOf = ({ purchases }) =>
  purchases.reduce(
    (sum, { cost, credits, lastMonth }) => sum + (lastMonth ? 0 : Math.max(0, cost - credits)),
    0,
  );

/** Each operation acts on the server, and then on a model made of plain numbers. */
const OPERATIONS = {
  ...POCKET_MONEY_OPERATIONS,
  async deposit({ guardian }, model, cents, twice) {
    await twice((id) => guardian.deposit(cents, id));
    model.bank += cents;
  },
  async withdraw({ guardian }, model, cents, twice) {
    await twice((id) => guardian.deposit(-cents, id));
    if (cents <= model.bank) model.bank -= cents;
  },
  async send({ child }, model, cents, twice) {
    await twice((id) => child.receive(cents, { id }));
    if ((!model.closed || cents <= -model.child) && cents <= model.bank) model.move(cents);
  },
  async takeBack({ child }, model, cents, twice) {
    await twice((id) => child.receive(cents, { id, direction: 'to_guardian' }));
    if (cents <= model.child - model.saved) model.move(-cents);
  },
  async buy({ child }, model, cents, twice) {
    const id = newId();
    const needsPass = model.limit !== null && spentOf(model) + cents > model.limit;
    const approved =
      !model.blocked && cents <= model.child - model.saved && (!needsPass || cents <= model.pass);
    expect((await twice(() => child.buy(cents, { id }))).status).toBe(approved ? 'approved' : 'declined');
    if (!approved) return false;
    if (needsPass) model.pass = 0;
    model.charge(cents);
    model.purchases.push({ id, cost: cents, credits: 0 });
    return true;
  },
  async limit({ limit }, model, cents, twice) {
    const amountCents = cents % 4 ? cents : null;
    await twice(() => limit('snack_bars', 'month', amountCents));
    if (!model.closed) model.limit = amountCents;
  },
  async buyWithPass(family, model, cents, twice) {
    if ((await OPERATIONS.buy(family, model, cents, twice)) || model.blocked || model.closed) return;
    const decline = await family.newest();
    const amountCents = cents % 5 ? Math.min(cents, Math.max(1, cents - model.child)) : null;
    const { request } = cents % 4 ? await twice((id) => family.askFor(decline, { id })) : {};
    await twice((id) =>
      cents % 2
        ? family.approve(request, { amountCents })
        : family.pass(decline, 'once', { id, amountCents }),
    );
    if (amountCents > model.bank)
      return void (request && (await family.child.post(`/requests/${request.id}/cancel`)));
    model.move(amountCents ?? 0);
    model.pass = cents;
    if (cents % 3) await OPERATIONS.buy(family, model, cents, twice);
  },
  async reverse({ reverse }, model, cents, twice) {
    const bought = model.purchases[cents % model.purchases.length];
    if (!bought) return;
    const amountCents = cents % 2 ? cents : undefined;
    await twice((id) => reverse(bought.id, { id, amountCents }));
    if (bought.cleared || amountCents > bought.cost) return;
    model.charge(-(amountCents ?? bought.cost));
    bought.cost -= amountCents ?? bought.cost;
  },
  async clear({ clear }, model, cents, twice) {
    const bought = (model.purchases[cents % (model.purchases.length + 1)] ??= {
      id: newId(),
      cost: 0,
      credits: 0,
    });
    await twice((id) => clear(cents, bought.id, { id }));
    const cost = cents + (bought.cleared ? bought.cost : 0);
    model.charge(cost - bought.cost);
    Object.assign(bought, { cost, cleared: true });
  },
  async credit({ credit }, model, cents, twice) {
    const bought = model.purchases[cents % (model.purchases.length + 1)];
    await twice((id) => credit(cents, bought?.id, { id }));
    model.charge(-cents);
    if (bought) bought.credits += cents;
  },
  async approve({ guardian, child }, model, cents, twice) {
    const { request } = await twice((id) => child.ask(cents + 1, { id }));
    if (model.closed) return;
    await twice(() =>
      guardian.post(`/requests/${request.id}/decision`, { decision: 'approve', amountCents: cents }),
    );
    if (cents <= model.bank) model.move(cents);
    else await child.post(`/requests/${request.id}/cancel`);
  },
  async flipBlock({ guardian, child }, model, _cents, twice) {
    model.blocked = !model.blocked;
    await twice(() =>
      guardian.post(model.blocked ? '/card/block' : '/card/unblock', { cardId: child.cardId }),
    );
  },
  async close({ guardian, child }, model, cents, twice) {
    if (cents % 5 > 0) return;
    await twice(() => guardian.post(`/children/${child.id}/close`));
    if (model.closed || -model.child > model.bank) return;
    model.move(-model.child);
    Object.assign(model, { closed: true, pass: 0, saved: 0, unpaid: [] });
  },
};

export async function checkAgainstMoneyModel(server, runs) {
  const operations = fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS), 'send', 'buy'), fc.integer({ min: 1, max: 6000 })),
    { minLength: 15, maxLength: 40 },
  );
  await fc.assert(
    fc.asyncProperty(operations, async (steps) => {
      startLateInMonth(server);
      const family = await newRuledChild(server, { bankCents: 12_000, childCents: 4000 });
      Object.assign(family, await setUpPocketMoney(server, family));
      const model = {
        bank: 8000,
        child: 4000,
        purchases: [],
        limit: null,
        pass: 0,
        saved: 0,
        unpaid: [],
        move: (cents) => Object.assign(model, { bank: model.bank - cents, child: model.child + cents }),
        charge(cents) {
          model.child -= cents;
          model.saved = Math.max(0, Math.min(model.saved, model.child));
          if (model.closed && model.child > 0) model.move(-model.child);
        },
      };
      const twice = async (call, id = newId()) => (await Promise.all([call(id), call(id)]))[0];
      for (const [name, cents] of steps) {
        await OPERATIONS[name](family, model, cents, twice);
        await payArrears(family, model);
      }

      expect(await family.guardian.balance()).toBe(model.bank);
      expect(await family.child.state()).toMatchObject({
        balanceCents: model.child,
        savedCents: model.saved,
        limits: model.limit ? [{ amountCents: model.limit, spentCents: spentOf(model) }] : [],
        passes: model.pass ? [{ amountCents: model.pass }] : [],
        unexplainedCount: model.purchases.filter(({ cost, credits }) => cost > credits).length,
      });
      let balance = 0;
      const entries = (await family.child.entries()).reverse();
      for (const [index, entry] of entries.entries()) {
        balance += entry.amountCents;
        expect(entry).toMatchObject({ sequence: index + 1, balanceAfterCents: balance });
      }
      expect(balance).toBe(model.child);
      await checkSummaries(family, model, entries[entries.length >> 1].occurredAt);
    }),
    runs,
  );
}

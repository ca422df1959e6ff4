import { expect } from 'vitest';

import { newId, times } from '../../support/api';

import { accepted } from './retrying';
import { cardRow, transferRows } from './rows';
import { approve } from './transfers';

/** A shop that is named after its one purchase. */
export const newShop = (id = newId()) => ({ id, merchant: id });

export async function buy(issuer, child, shop, cents) {
  const { status } = await accepted(issuer(child.purchase(cents, shop)));
  return status === 'approved'
    ? cardRow(child, 'card_purchase', shop.merchant, -cents)
    : cardRow(child, 'card_decline', shop.merchant, 0);
}

export async function clear(issuer, child, cents, purchaseId = newId(), authorisedCents = 0) {
  await accepted(
    issuer(child.purchase(cents, { type: 'purchase.cleared', purchaseId, merchant: purchaseId })),
  );
  return cardRow(child, 'card_purchase clearing', purchaseId, authorisedCents - cents);
}

export async function credit(issuer, child, cents, purchaseId) {
  await accepted(issuer(child.purchase(cents, { type: 'card.credited', purchaseId, merchant: purchaseId })));
  return cardRow(child, 'reversal credit', purchaseId, cents);
}

async function declineAtToyShop({ issuer, database, child }, cents) {
  const { id, merchant } = newShop();
  const toyShop = { merchant, mcc: '5945' };
  const declined = await buy(issuer, child, { ...toyShop, id }, cents);
  const { rows } = await database.query('SELECT "entryId" FROM purchases WHERE "issuerEventId" = $1', [id]);
  return { toyShop, declined, entryId: rows[0].entryId };
}

/** The child asks about a decline, and `answer` sends the money. */
async function askAtTheTill(family, cents, answer) {
  const { holder, child } = family;
  const { declined, entryId } = await declineAtToyShop(family, cents);
  const { request } = await child.post('/requests', { id: newId(), kind: 'purchase', entryId });
  if (!request) return [declined];
  await accepted(answer(request));
  return [declined, ...transferRows(holder, child, 'request', request.id, cents)];
}

const somePurchaseOf = ({ purchaseIds }, seed) => purchaseIds[seed % purchaseIds.length] ?? 'unknown';

export const CARD = {
  async purchase({ issuer, child }, cents) {
    const shop = newShop();
    // Dear enough that the balance often runs out.
    const row = await buy(issuer, child, shop, cents * 4);
    child.purchaseIds.push(shop.id);
    return [row];
  },

  purchaseUnderALimit: async ({ issuer, child }, cents) => [
    await buy(issuer, child, { merchant: 'Livraria', mcc: '5942' }, cents),
  ],

  async purchaseClearedWithATip({ issuer, spender }, cents) {
    const shop = newShop();
    const decision = await buy(issuer, spender, shop, cents);
    const authorisedCents = decision.includes('card_decline') ? 0 : cents;
    return [decision, await clear(issuer, spender, cents + 7, shop.id, authorisedCents)];
  },

  async reversal({ issuer, child }, amountCents) {
    const purchaseId = somePurchaseOf(child, amountCents);
    const { creditedCents } = await issuer({ type: 'purchase.reversed', purchaseId, amountCents });
    return creditedCents > 0 ? [cardRow(child, 'reversal', purchaseId, amountCents)] : [];
  },

  credit: async ({ issuer, child }, cents) => [
    await credit(issuer, child, cents, somePurchaseOf(child, cents)),
  ],

  async twoPurchasesOnOnePass(family, cents) {
    const { issuer, holder, child } = family;
    const { toyShop, declined, entryId } = await declineAtToyShop(family, cents);
    await accepted(holder.post('/passes', { id: newId(), entryId }));
    const retries = await times(2, () => buy(issuer, child, toyShop, cents));
    expect(retries).toContain(declined);
    return [declined, ...retries];
  },

  async moneyWithAPass(family, amountCents) {
    const { holder, child } = family;
    const { declined, entryId } = await declineAtToyShop(family, amountCents);
    await accepted(holder.post('/passes', { id: newId(), entryId, amountCents }));
    return [declined, ...transferRows(holder, child, 'guardian', null, amountCents)];
  },

  tillRequestApproved: (family, amountCents) =>
    askAtTheTill(family, amountCents, (request) => approve(family.holder, request, { amountCents })),

  tillRequestAnsweredByAPass: (family, amountCents) =>
    askAtTheTill(family, amountCents, ({ entryId }) =>
      family.holder.post('/passes', { id: newId(), entryId, amountCents }),
    ),
};

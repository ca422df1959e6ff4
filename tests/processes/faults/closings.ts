import { bornYearsAgo, newId } from '../../support/api';

import { buy, clear, credit, newShop } from './card';
import { accepted } from './retrying';
import { cardRow, goalRow, transferRows } from './rows';
import { moveSavings, openGoal } from './savings';
import { send } from './transfers';

/** An account with a card that no other writer touches, so that every amount is known beforehand. */
async function openAccount({ issuer, holder, spender }) {
  const [id, cardId] = [newId(), newId()];
  const profile = { firstName: 'Caio', birthDate: bornYearsAgo(9), avatarColor: 'sun' };
  await accepted(holder.post('/children', { id, ...profile }));
  await accepted(holder.post('/card/request', { id: cardId, childId: id }));
  await accepted(issuer({ type: 'card.issued', cardId, last4: '4821' }));
  return {
    id,
    cardId,
    purchase: (cents, more) => spender.purchase(cents, { ...more, cardId }),
    close: () => accepted(holder.post(`/children/${id}/close`)),
    closingRows: (cents) => transferRows(holder, { id }, 'closing', null, cents),
  };
}

export const CLOSINGS = {
  async clearingFromSavingsThenClosing(family, cents) {
    const { issuer, holder } = family;
    const child = await openAccount(family);
    const goalId = await openGoal(holder, child);
    const rows = [
      ...(await send(holder, child, cents * 4)),
      ...(await moveSavings(holder, goalId, cents * 3)),
      await clear(issuer, child, cents * 2),
      goalRow(goalId, 'clearing', null, -cents),
    ];
    await child.close();
    return [...rows, goalRow(goalId, 'closing', null, -cents * 2), ...child.closingRows(-cents * 2)];
  },

  async closingInDebtThenALateCharge(family, cents) {
    const { issuer, holder } = family;
    const child = await openAccount(family);
    const debt = await clear(issuer, child, cents);
    await child.close();
    return [
      debt,
      ...child.closingRows(cents),
      await clear(issuer, child, cents + 1),
      ...(await send(holder, child, cents + 1)),
    ];
  },

  async refundsAfterClosing(family, cents) {
    const { issuer, holder } = family;
    const [child, shop] = [await openAccount(family), newShop()];
    await accepted(holder.post('/card/activate', { cardId: child.cardId }));
    await accepted(holder.put('/restrictions', { childId: child.id, categories: { snack_bars: true } }));
    const rows = [...(await send(holder, child, cents * 3)), await buy(issuer, child, shop, cents * 3)];
    await child.close();
    await accepted(issuer({ type: 'purchase.reversed', purchaseId: shop.id, amountCents: cents }));
    return [
      ...rows,
      cardRow(child, 'reversal', shop.merchant, cents),
      ...child.closingRows(-cents),
      await credit(issuer, child, cents * 2, shop.id),
      ...child.closingRows(-cents * 2),
    ];
  },
};

import { Purchases } from '@pataca/server/features/purchases/purchase.model';
import { givePass } from '@pataca/server/features/passes/passes';

import { newId } from './api';
import { newCardHolder } from './card-holder';

/** A card holder with R$500, and the guardian's calls on limits, shops and passes. */
export async function newRuledChild(server, options) {
  const holder = await newCardHolder(server, { childCents: 50_000, ...options });
  const { guardian, child } = holder;
  const put = (path, body) => guardian.put(path, { childId: child.id, ...body });
  /** Gives the purchase's entry, with the issuer's id for it. */
  async function visit(amountCents, more) {
    const purchaseId = await holder.authorise(amountCents, more);
    const { entries } = await guardian.get(`/statement?childId=${child.id}&limit=1`);
    return { ...entries[0], purchaseId };
  }
  return {
    ...holder,
    visit,
    obstacles: async (amountCents, more) => (await visit(amountCents, more)).purchase.obstacles,
    restrict: (body) => put('/restrictions', body),
    limit: (category, period, amountCents, more) =>
      put('/limits', { category, period, amountCents, ...more }),
    shop: (rule, which) => put('/shops', { rule, ...which }),
    spent: async () => (await child.state()).limits.map(({ spentCents }) => spentCents),
    pass: ({ purchase }, scope = 'once') =>
      server.services.ledger.book(
        (booking) => ({
          account: booking.child('system', child.id),
          declined: Purchases.one({ id: purchase.id }),
        }),
        ({ account, declined }) => givePass(account, declined, { id: newId(), scope }),
      ),
  };
}

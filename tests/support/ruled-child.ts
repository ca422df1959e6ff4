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
    pass: (entry, scope, more) =>
      guardian.post('/passes', { id: newId(), entryId: entry.id, scope, ...more }),
    askFor: (entry, more) =>
      child.post('/requests', { id: newId(), kind: 'purchase', entryId: entry.id, ...more }),
  };
}

import { mailsTo, newFamily, newId, read } from './api';

/** A family whose child has R$50 and an active card, with the issuer's events for that card. */
export async function newCardHolder(server, options) {
  const { guardian, child } = await newFamily(server, { childCents: 5000, ...options });
  const issuer = (event) => read(server.partners.issuer(event));
  return {
    guardian,
    child,
    issuer,
    /** Gives the purchase's id, whether or not it was approved. */
    async authorise(amountCents, more) {
      const id = newId();
      await child.buy(amountCents, { id, ...more });
      return id;
    },
    clear: (amountCents, purchaseId, more) =>
      issuer(child.purchase(amountCents, { type: 'purchase.cleared', purchaseId, ...more })),
    credit: (amountCents, purchaseId, more) =>
      issuer({ type: 'card.credited', cardId: child.cardId, amountCents, purchaseId, ...more }),
    reverse: (purchaseId, more) => issuer({ type: 'purchase.reversed', purchaseId, ...more }),
    approve: ({ id, kind }, fields, who = guardian) =>
      who.post(`/requests/${id}/decision`, { decision: 'approve', kind, ...fields }),
    balance: async () => (await child.state()).balanceCents,
    newest: async () => (await child.entries())[0],
    /** The card's entries, oldest first, each as its kind and amount. */
    moves: async () =>
      (await child.entries())
        .flatMap(({ purchase, kind, amountCents }) => (purchase ? `${kind} ${amountCents}` : []))
        .reverse(),
    async mails(about) {
      await server.services.dueWork.catchUp();
      return mailsTo(server, guardian.email).filter(({ subject }) => about.test(subject));
    },
  };
}

import { RESCUE_HOURS, shopNameOf } from '@pataca/domain';

import { mailGuardians } from '../../core/ledger/mail';
import { found, invalidFields } from '../../platform/refusal';
import { Cards } from '../cards/card.model';
import type { Links } from '../links/links';
import { purchaseOfEntry } from '../purchases/purchase-of-entry';
import type { PurchaseRecord } from '../purchases/purchase.model';
import { payUpTo, type KindRules } from '../requests/kind-rules';
import { TILL_MAIL } from '../requests/request.letters';
import { storedShopKey } from '../shops/shop.model';

import { declineToPass, givePass, NO_PASS } from './pass-changes';
import { atTheTillLetters } from './pass.letters';

/** One request at a time may wait for each shop. */
export function subjectOf(declined: PurchaseRecord): string {
  return storedShopKey({ shopName: shopNameOf(declined), country: declined.country });
}

export const purchaseRequests = (links: Links): KindRules<'purchase'> => ({
  async wish(account, { entryId }) {
    const declined = await declineToPass(account, entryId);
    if ((await account.booking.read(Cards.value('state', { id: declined.cardId }))) !== 'active')
      throw invalidFields({ entryId: NO_PASS.inactive_card });
    return {
      entryId,
      amountCents: declined.amountCents,
      reason: shopNameOf(declined),
      subject: subjectOf(declined),
    };
  },
  onAsked: (account, { id, amountCents }) =>
    mailGuardians(
      account,
      atTheTillLetters(account.child.firstName, amountCents, links.toRequest(id)),
      TILL_MAIL,
    ),
  waitsFor: { hours: RESCUE_HOURS },
  answer: {
    approvedCents: (_request, approval) => approval.amountCents,
    async approve(answer) {
      const { bank, account, request, approval } = answer;
      const declined = await purchaseOfEntry(account, found(request.entryId));
      const terms = { id: request.id, guardianId: bank.guardian.id, scope: approval.scope };
      return payUpTo(request, answer) ?? givePass(account, declined, terms);
    },
  },
});

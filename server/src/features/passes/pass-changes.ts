import {
  livePasses,
  PASS_MINUTES,
  RESCUE_HOURS,
  shopKey,
  shopNameOf,
  whyNoPass,
  type Pass,
  type PassScope,
} from '@pataca/domain';
import { addMinutes } from 'date-fns/addMinutes';

import type { ChildAccount } from '../../core/ledger/child-account';
import { found, invalidFields } from '../../platform/refusal';
import { purchaseOfEntry } from '../purchases/purchase-of-entry';
import type { PurchaseRecord } from '../purchases/purchase.model';
import { ruleShopOfPurchase } from '../shops/shop-changes';

export const NO_PASS = {
  not_declined: 'Expected a declined purchase',
  adult_only: 'Nothing opens an adult-only merchant',
  inactive_card: 'No pass makes an inactive card pay',
  too_old: `That decline is more than ${RESCUE_HOURS} hours old`,
};

/** The declined purchase behind a call's `entryId`, if a pass can be had for it. */
export async function declineToPass(account: ChildAccount, entryId: string): Promise<PurchaseRecord> {
  const purchase = await purchaseOfEntry(account, entryId);
  const why = whyNoPass(purchase, purchase.createdAt, account.booking.now);
  if (why) throw invalidFields({ entryId: NO_PASS[why] });
  return purchase;
}

/** Gives a pass for a declined purchase, in place of any other at that shop. `always` also allows the shop. */
export async function givePass(
  account: ChildAccount,
  declined: PurchaseRecord,
  { id, guardianId, scope }: { id: string; guardianId: string; scope?: PassScope | null },
): Promise<void> {
  if (scope === 'always') {
    account.reviseRules({});
    await ruleShopOfPurchase(account, declined, 'allow');
  }
  const { now } = account.booking;
  const { country, mcc, channel, amountCents } = declined;
  const pass: Pass = {
    id,
    entryId: found(declined.entryId),
    shopName: shopNameOf(declined),
    country,
    mcc,
    channel,
    amountCents,
    expiresAt: addMinutes(now, PASS_MINUTES).toISOString(),
    guardianId,
  };
  const elsewhere = livePasses(account.child.passes, now).filter((other) => shopKey(other) !== shopKey(pass));
  account.change({ passes: [...elsewhere, pass] });
}

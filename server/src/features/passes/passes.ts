import { livePasses, PASS_MINUTES, shopKey, shopNameOf, type Pass } from '@pataca/domain';
import { addMinutes } from 'date-fns/addMinutes';

import type { Core } from '../../core/core';
import type { ChildAccount } from '../../core/ledger/child-account';
import { found } from '../../platform/refusal';
import type { PurchaseRecord } from '../purchases/purchase.model';
import { ruleShopOfPurchase } from '../shops/shop-changes';

/** Gives a pass for a declined purchase, in place of any other at that shop. `always` also allows the shop. */
export async function givePass(
  account: ChildAccount,
  declined: PurchaseRecord,
  { id, scope }: { id: string; scope: 'once' | 'always' },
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
  };
  const elsewhere = livePasses(account.child.passes, now).filter((other) => shopKey(other) !== shopKey(pass));
  account.change({ passes: [...elsewhere, pass] });
}

export function passes(core: Core): void {
  core.onClosing.push((account) => account.change({ passes: [] }));
}

import { shopKey, type Shop, type ShopRule, type Till } from '@pataca/domain';

import type { Command } from '@/features/commands/command';

/** A shop as a screen knows it: from the child's list, from one of its entries, or from both. */
export interface ShopInView {
  name: string;
  country: string;
  listed?: Shop;
  entry?: { id: string; till: Till };
}

export function ruleShop(
  childId: string,
  { name, country, listed, entry }: ShopInView,
  rule: ShopRule | null,
): Command {
  const which = entry ? { entryId: entry.id } : { shopId: listed?.id };
  // The list keeps a shop's name as it was first spelt.
  const shown = { name: listed?.name ?? name, country };
  return {
    subject: `shop:${childId}:${shopKey({ shopName: name, country })}`,
    childId,
    label: (t, childName) => t.shops.command[rule ?? 'remove'](name, childName),
    send: (api, { pinHash, rulesRevision }) =>
      api.ruleShop({ childId, rulesRevision, ...which, rule }, pinHash),
    ...(rule
      ? { leaves: { child: { shops: [{ ...shown, rule, tills: entry && [entry.till] }] } } }
      : { removes: { child: { shops: [shown] } } }),
  };
}

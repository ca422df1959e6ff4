import type { Channel } from './categories';
import { shopKey } from './shops';

export const SHOP_RULES = ['allow', 'block'] as const;
export type ShopRule = (typeof SHOP_RULES)[number];

/** How a shop charges. Two shops can share a name, so whatever opens one holds only where this matches too. */
export interface Till {
  mcc: string;
  channel: Channel | 'unknown';
}

export interface AtAShop extends Till {
  shopName: string;
  country: string;
}

export interface Shop {
  id: string;
  name: string;
  country: string;
  rule: ShopRule | 'unknown';
  /** Where `allow` holds. `block` holds for every shop of that name. */
  tills: Till[];
}

/** Leave for one purchase of at most `amountCents`. */
export interface Pass extends AtAShop {
  id: string;
  /** The decline that it answers. */
  entryId: string;
  amountCents: number;
  expiresAt: string;
  /** Who gave it. */
  guardianId: string | null;
}

export function isSameTill(one: Till, other: Till): boolean {
  return one.mcc === other.mcc && one.channel === other.channel;
}

/** The listed shop of that name, whether or not its rule holds at this till. */
export function listedShop(shops: readonly Shop[], place: AtAShop): Shop | undefined {
  return shops.find(({ name, country }) => shopKey({ shopName: name, country }) === shopKey(place));
}

export function shopRuleAt(shops: readonly Shop[], place: AtAShop): Shop['rule'] | null {
  const shop = listedShop(shops, place);
  if (!shop) return null;
  return shop.rule !== 'allow' || shop.tills.some((till) => isSameTill(till, place)) ? shop.rule : null;
}

export function livePasses(passes: readonly Pass[], now: Date): Pass[] {
  return passes.filter(({ expiresAt }) => now.getTime() < Date.parse(expiresAt));
}

/** The pass that covers a purchase, whether or not the purchase needs it. */
export function passFor(
  passes: readonly Pass[],
  purchase: AtAShop & { amountCents: number },
  now: Date,
): Pass | undefined {
  return livePasses(passes, now).find(
    (pass) =>
      purchase.amountCents <= pass.amountCents &&
      isSameTill(pass, purchase) &&
      shopKey(pass) === shopKey(purchase),
  );
}

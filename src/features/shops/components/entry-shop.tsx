import { isAdultOnly, isNameless, listedShop, type Child, type Entry } from '@pataca/domain';
import type { ReactNode } from 'react';

import { Section } from '@/components/section';
import { useTexts } from '@/i18n/use-texts';

import { ShopRulePanel } from './shop-rule-panel';

/** Lets a guardian allow or block the shop of an entry, where a rule could change anything. */
export function EntryShop({ entry: { id, purchase }, child }: { entry: Entry; child: Child }): ReactNode {
  const t = useTexts();
  if (!purchase || isNameless(purchase) || isAdultOnly(purchase.mcc) || child.status === 'closed')
    return null;
  const { shopName: name, country, mcc, channel } = purchase;
  const listed = listedShop(child.shops, purchase);
  return (
    <Section title={t.shops.thisShop}>
      <ShopRulePanel child={child} shop={{ name, country, listed, entry: { id, till: { mcc, channel } } }} />
    </Section>
  );
}

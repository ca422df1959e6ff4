import type { ReactNode } from 'react';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { IconTile } from '@/components/icon-tile';
import { Column, Panel } from '@/components/layout';
import { CATEGORY_EMBLEMS } from '@/constants/icons';
import type { Decline } from '@/features/statement/retry-outlook';
import { shopTitle } from '@/features/statement/shop-title';
import { dotted } from '@/i18n/dotted';
import { useTexts } from '@/i18n/use-texts';

export function TillHead({
  decline: { purchase, occurredAt },
  now,
}: {
  decline: Decline;
  now: Date;
}): ReactNode {
  const t = useTexts();
  const facts = [
    t.format.dayAndTime(occurredAt, now),
    purchase.channel === 'online' && t.rescue.online,
    purchase.cardLast4 && t.rescue.onCard(purchase.cardLast4),
  ];
  return (
    <Panel>
      <Column centred gap="xs">
        <IconTile {...CATEGORY_EMBLEMS[purchase.category]} />
        <AppText kind="heading" centred>
          {shopTitle(purchase, t)}
        </AppText>
        <Amount size="hero">{t.format.money(purchase.amountCents)}</Amount>
        <AppText kind="detail" ink="quiet" centred>
          {dotted(facts)}
        </AppText>
      </Column>
    </Panel>
  );
}

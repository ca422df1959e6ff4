import { allowedCategories, type Child } from '@pataca/domain';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Panel } from '@/components/layout';
import { ListItem } from '@/components/list-item';
import { Section } from '@/components/section';
import { CATEGORY_EMBLEMS } from '@/constants/icons';
import { useChildNow } from '@/features/limits/use-child-now';
import { shopExceptions } from '@/features/shops/shop-exceptions';
import { useTexts } from '@/i18n/use-texts';

export function CardPlaces({ child: stored }: { child: Child }): ReactNode {
  const t = useTexts();
  const child = useChildNow(stored);
  const { card, categories, allowAbroad } = child;
  if (card && ['blocked', 'cancelled', 'unknown'].includes(card.state)) return null;
  const places = [
    ...allowedCategories(categories).map((category) => ({
      id: category,
      name: t.restrictions.categories[category].name,
      category,
    })),
    ...shopExceptions(child, true),
  ];
  const reach = allowAbroad ? t.card.alsoAbroad : t.card.onlyBrazil;

  return (
    <Section title={card?.state === 'active' ? t.card.whereItWorks : t.card.whereItWillWork}>
      <Panel>
        {places.map(({ id, name, category }) => (
          <ListItem
            key={id}
            emblem={CATEGORY_EMBLEMS[category]}
            title={name}
            trailing={<Icon name="check" ink="accent" />}
          />
        ))}
        <AppText kind="detail" ink="quiet">
          {places.length > 0 ? reach : t.card.nowhere}
        </AppText>
      </Panel>
    </Section>
  );
}

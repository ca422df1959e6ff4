import { allowedCategories, type Child } from '@pataca/domain';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Panel } from '@/components/layout';
import { ListItem } from '@/components/list-item';
import { Section } from '@/components/section';
import { CATEGORY_EMBLEMS } from '@/constants/icons';
import { useTexts } from '@/i18n/use-texts';

export function CardPlaces({ child: { card, categories, allowAbroad } }: { child: Child }): ReactNode {
  const t = useTexts();
  if (card && ['blocked', 'cancelled', 'unknown'].includes(card.state)) return null;
  const places = allowedCategories(categories);
  const reach = allowAbroad ? t.card.alsoAbroad : t.card.onlyBrazil;

  return (
    <Section title={card?.state === 'active' ? t.card.whereItWorks : t.card.whereItWillWork}>
      <Panel>
        {places.map((category) => (
          <ListItem
            key={category}
            emblem={CATEGORY_EMBLEMS[category]}
            title={t.restrictions.categories[category].name}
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

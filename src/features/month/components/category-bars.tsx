import type { StatementTotals } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { Column, Panel, Row } from '@/components/layout';
import { Meter } from '@/components/meter';
import { Section } from '@/components/section';
import { Touchable } from '@/components/touchable';
import { CATEGORY_EMBLEMS } from '@/constants/icons';
import { useTexts } from '@/i18n/use-texts';

import { slicesOf } from '../figures';
import type { Month } from '../months';

interface Props {
  childId: string;
  month: Month;
  totals: StatementTotals;
}

/** Each kind of shop, with a bar as long as its share of what was spent. It opens those purchases. */
export function CategoryBars({ childId, month: { from }, totals }: Props): ReactNode {
  const { month, restrictions, format } = useTexts();
  if (totals.spentCents === 0) return null;
  return (
    <Section title={month.byCategory}>
      <Panel gap="lg">
        {slicesOf(totals).map(({ category, cents }) => {
          const [{ name }, emblem] = [restrictions.categories[category], CATEGORY_EMBLEMS[category]];
          const label = `${name}: ${format.money(cents)}`;
          const params = { childId, category, month: from.getTime() };
          return (
            <Touchable
              key={category}
              aria-label={label}
              says={label}
              onPress={() => router.navigate({ pathname: '/search', params })}
            >
              <Row testID="month-bar">
                <IconTile {...emblem} />
                <Column grow gap="xs">
                  <Row spread>
                    <AppText kind="smallStrong">{name}</AppText>
                    <Amount>{format.money(cents)}</Amount>
                  </Row>
                  <Meter label={name} share={cents / totals.spentCents} ink={emblem.ink} height={14} />
                </Column>
                <Icon name="next" ink="quiet" size={20} />
              </Row>
            </Touchable>
          );
        })}
      </Panel>
    </Section>
  );
}

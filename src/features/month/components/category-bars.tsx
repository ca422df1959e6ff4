import type { StatementTotals } from '@pataca/domain';
import type { ReactNode } from 'react';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { IconTile } from '@/components/icon-tile';
import { Column, Panel, Row } from '@/components/layout';
import { Meter } from '@/components/meter';
import { Sayable } from '@/components/sayable';
import { Section } from '@/components/section';
import { CATEGORY_EMBLEMS } from '@/constants/icons';
import { useTexts } from '@/i18n/use-texts';

import { slicesOf } from '../figures';

/** Each kind of shop, with a bar as long as its share of what was spent. */
export function CategoryBars({ totals }: { totals: StatementTotals }): ReactNode {
  const { month, restrictions, format } = useTexts();
  if (totals.spentCents === 0) return null;
  return (
    <Section title={month.byCategory}>
      <Panel gap="lg">
        {slicesOf(totals).map(({ category, cents }) => {
          const [{ name }, emblem] = [restrictions.categories[category], CATEGORY_EMBLEMS[category]];
          return (
            <Sayable key={category} says={`${name}: ${format.money(cents)}`}>
              <Row testID="month-bar">
                <IconTile {...emblem} />
                <Column grow gap="xs">
                  <Row spread>
                    <AppText kind="smallStrong">{name}</AppText>
                    <Amount>{format.money(cents)}</Amount>
                  </Row>
                  <Meter label={name} share={cents / totals.spentCents} ink={emblem.ink} height={14} />
                </Column>
              </Row>
            </Sayable>
          );
        })}
      </Panel>
    </Section>
  );
}

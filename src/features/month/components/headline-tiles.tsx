import type { StatementTotals } from '@pataca/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Sayable } from '@/components/sayable';
import { corners, gaps, tintOf } from '@/constants/tokens';
import { useAppStatus } from '@/hooks/use-app-status';
import { usePalette } from '@/hooks/use-palette';
import { useTexts } from '@/i18n/use-texts';

import { FIGURE_EMBLEMS, headlinesOf, tellFigure } from '../figures';

/** Got, earned, spent and saved: two to a row, unless an amount needs the whole of it. */
export function HeadlineTiles({ totals }: { totals: StatementTotals }): ReactNode {
  const t = useTexts();
  const palette = usePalette();
  const { forChild } = useAppStatus();
  return (
    <Row gap="sm" wrap style={styles.tiles}>
      {headlinesOf(totals).map(({ name, cents }) => {
        const { icon, ink } = FIGURE_EMBLEMS[name];
        const look = forChild
          ? [styles.forChild, { backgroundColor: tintOf(palette[ink]) }]
          : { backgroundColor: palette.card };
        return (
          <Sayable
            key={name}
            says={
              forChild ? tellFigure({ name, cents }, t) : `${t.month.figures[name]}: ${t.format.money(cents)}`
            }
            style={[styles.tile, look]}
          >
            <Icon name={icon} ink={ink} size={forChild ? 38 : 24} />
            <AppText kind="smallStrong" ink={forChild ? 'text' : 'quiet'} style={styles.name}>
              {t.month.figures[name]}
            </AppText>
            <Amount size="card">{t.format.money(cents)}</Amount>
          </Sayable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, minWidth: '48.5%', padding: gaps.lg, borderRadius: corners.card },
  forChild: { alignItems: 'center', padding: gaps.md, borderRadius: corners.hero },
  name: { marginTop: gaps.xs },
});

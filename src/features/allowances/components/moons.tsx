import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { Drawing } from '@/components/drawing';
import { Panel, Row } from '@/components/layout';
import { Sayable } from '@/components/sayable';
import { corners, gaps } from '@/constants/tokens';

import type { Countdown } from '../use-countdown';

/** More than this are too many to count, so a figure stands beside one moon. */
const MOST_DRAWN = 14;
const MOON = 32;

/** One moon for each night until the allowance comes. */
export function Moons({ countdown }: { countdown: Countdown | null }): ReactNode {
  if (!countdown) return null;
  const { nights, words, sentence } = countdown;
  const tooMany = nights !== null && nights > MOST_DRAWN;
  return (
    <Panel style={styles.panel}>
      <Sayable says={sentence} style={styles.line}>
        <Row gap="none" wrap style={styles.shrinks}>
          {!nights && <Drawing name={nights === 0 ? 'moneyIn' : 'waiting'} size={MOON} />}
          {Array.from({ length: tooMany ? 1 : (nights ?? 0) }, (_moon, night) => (
            <Drawing key={night} name="night" size={MOON} />
          ))}
          {tooMany && <Amount size="card">{String(nights)}</Amount>}
        </Row>
        <AppText kind="strong" style={styles.shrinks}>
          {words}
        </AppText>
      </Sayable>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: gaps.md, borderRadius: corners.hero },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-start',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: gaps.md,
    rowGap: gaps.xs,
  },
  shrinks: { flexShrink: 1 },
});

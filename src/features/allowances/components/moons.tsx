import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/components/amount';
import { Drawing } from '@/components/drawing';
import { FACT_PICTURE, FactTile } from '@/components/fact-tile';

import type { Countdown } from '../use-countdown';

/** More than a week is too many to count, so a figure stands beside one moon. */
const MOST_DRAWN = 7;

/** One moon for each night until the allowance comes. */
export function Moons({ countdown: { nights, words, sentence } }: { countdown: Countdown }): ReactNode {
  const tooMany = nights !== null && nights > MOST_DRAWN;
  return (
    <FactTile words={words} says={sentence}>
      {!nights && <Drawing name={nights === 0 ? 'allowance' : 'waiting'} size={FACT_PICTURE} />}
      {Array.from({ length: tooMany ? 1 : (nights ?? 0) }, (_moon, night) => (
        <View key={night} style={styles.moon}>
          <Drawing name="night" size={FACT_PICTURE} />
        </View>
      ))}
      {tooMany && <Amount size="card">{`×${nights}`}</Amount>}
    </FactTile>
  );
}

// Where they lack room, the crescents nest.
const styles = StyleSheet.create({ moon: { width: FACT_PICTURE, flexShrink: 1, alignItems: 'center' } });

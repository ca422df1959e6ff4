import { countOut, MAX_AMOUNT_CENTS, worthOf, type CashPile, type Denomination } from '@pataca/domain';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useAmountText, type TypedAmount } from '@/components/amount-input';
import { AppText } from '@/components/app-text';
import { CashPiece } from '@/components/cash';
import { Panel } from '@/components/layout';
import { gaps } from '@/constants/tokens';
import { useTexts } from '@/i18n/use-texts';

const TRAY: Denomination[] = [200, 500, 1000, 2000, 5000, 100, 50, 25];
/** In points, at their usual size: the first four notes, and the margins and gaps beside them. */
const [ROW_OF_NOTES, AROUND_THEM] = [268, 80];
const LARGEST_SCALE = 1.22;

function withMore(piles: CashPile[], cents: Denomination, more: number): CashPile[] {
  const count = (piles.find((pile) => pile.cents === cents)?.count ?? 0) + more;
  return [...piles.filter((pile) => pile.cents !== cents), { cents, count }]
    .filter((pile) => pile.count > 0)
    .sort((one, other) => other.cents - one.cents);
}

/** A tap in the tray lays that note down, and a tap on one laid down takes it back. Each says the new sum. */
export function CashBuilder({ value, onChangeText }: TypedAmount): ReactNode {
  const { requests, format } = useTexts();
  const textOf = useAmountText();
  const scale = Math.min((useWindowDimensions().width - AROUND_THEM) / ROW_OF_NOTES, LARGEST_SCALE);
  const total = format.centsOf(value);
  const [tapped, setTapped] = useState<CashPile[]>([]);
  // Two tens stay two tens, as they would on a table. A sum that came another way is counted out.
  const laid = worthOf(tapped) === total ? tapped : countOut(total);

  function change(cents: Denomination, more: number): { says: string; onPress: () => void } {
    const next = withMore(laid, cents, more);
    return {
      says: format.money(worthOf(next)),
      onPress() {
        setTapped(next);
        onChangeText(textOf(worthOf(next)));
      },
    };
  }

  return (
    <>
      {/* Its height never changes, so the tray stays under the finger. */}
      <ScrollView
        horizontal
        role="group"
        aria-label={requests.laidDown}
        style={styles.table}
        contentContainerStyle={styles.laid}
      >
        {laid.map((pile, index) => (
          <CashPiece key={pile.cents} {...pile} tilt={index % 2 === 0 ? -3 : 2} {...change(pile.cents, -1)} />
        ))}
        {laid.length === 0 && <AppText ink="quiet">{requests.tapNotes}</AppText>}
      </ScrollView>
      <Panel role="group" aria-label={requests.tray} gap="xs" style={styles.tray}>
        {TRAY.map((cents) => (
          <CashPiece
            key={cents}
            cents={cents}
            scale={scale}
            disabled={total + cents > MAX_AMOUNT_CENTS}
            {...change(cents, 1)}
          />
        ))}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 0, height: 56 },
  laid: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: gaps.sm },
  tray: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', padding: gaps.sm },
});

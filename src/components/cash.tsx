import { isNote, worthOf, type CashPile, type Denomination } from '@pataca/domain';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { CASH_LOOKS } from '@/constants/cash';
import { corners, gaps, ON_PAINT, palettes, typefaces } from '@/constants/tokens';
import { useAppStatus } from '@/hooks/use-app-status';
import { useContentWidth } from '@/hooks/use-side-margin';
import type { Sentences } from '@/hooks/use-speech';
import { useTexts } from '@/i18n/use-texts';

import { layOutCash } from './cash-line';
import { Touchable } from './touchable';

const NOTE_HEIGHT = 40;
const SMALLEST_NUMERAL = 12;

interface FaceProps {
  cents: Denomination;
  count?: number;
  scale?: number;
  /** In degrees. */
  tilt?: number;
  disabled?: boolean;
  /** In place of its numeral. */
  mark?: string;
}

/** The drawing of a note or coin. Whatever holds it gives it its name. */
export function CashFace({ cents, count = 1, scale = 1, tilt = 0, disabled, mark }: FaceProps): ReactNode {
  const { fill, edge, width } = CASH_LOOKS[cents];
  const note = isNote(cents);
  const shape = {
    width: width * scale,
    height: (note ? NOTE_HEIGHT : width) * scale,
    borderRadius: note ? 7 * scale : corners.round,
    // The one-real coin is known by its broad golden ring.
    borderWidth: (cents === 100 ? 6 : 3) * scale,
    backgroundColor: fill,
    borderColor: edge,
  };

  return (
    <View style={[note && { transform: [{ rotate: `${tilt}deg` }] }, disabled && styles.faded]}>
      {count > 1 &&
        [6, 3].map((offset) => (
          <View key={offset} style={[shape, styles.beneath, { top: -offset, left: offset }]} />
        ))}
      <View style={[shape, styles.face]}>
        <Text
          allowFontScaling={false}
          style={[
            styles.worth,
            { fontSize: Math.max(SMALLEST_NUMERAL, (cents < 100 && !mark ? 14 : 21) * scale) },
          ]}
        >
          {mark ?? (cents < 100 ? cents : cents / 100)}
        </Text>
      </View>
    </View>
  );
}

interface PieceProps extends FaceProps {
  onPress?: () => void;
  /** In place of its own worth. */
  says?: Sentences;
}

/** One note or coin, or a stack of them. */
export function CashPiece({ onPress, says, ...face }: PieceProps): ReactNode {
  const { pictures, format } = useTexts();
  const { cents, count = 1, disabled } = face;
  const worth = pictures[isNote(cents) ? 'note' : 'coin'](format.roundMoney(cents));
  const name = count > 1 ? `${worth}. ${pictures.times(count)}` : worth;

  return (
    <Touchable
      aria-label={name}
      says={says ?? name}
      disabled={disabled}
      onPress={onPress}
      style={styles.piece}
    >
      <CashFace {...face} />
      {count > 1 && (
        <Text allowFontScaling={false} style={[styles.worth, styles.count]}>
          {`×${count}`}
        </Text>
      )}
    </Touchable>
  );
}

/** What a line has no room for, as one stack that says its worth. */
function Remainder({ piles, scale }: { piles: CashPile[]; scale: number }): ReactNode {
  const { pictures, format } = useTexts();
  const [largest] = piles;
  const name = pictures.andMore(format.money(worthOf(piles)));
  return (
    largest && (
      <Touchable aria-label={name} says={name} style={styles.piece}>
        <CashFace cents={largest.cents} count={2} scale={scale} mark="+" />
      </Touchable>
    )
  );
}

interface Props {
  cents: number;
  centred?: boolean;
  /** From the left of its card's content. */
  indent?: number;
}

/** A sum as one line of notes and coins. Only an early reader sees it. */
export function Cash({ cents, centred, indent = 0 }: Props): ReactNode {
  const width = useContentWidth() - 2 * gaps.lg - indent;
  if (!useAppStatus().earlyReader || cents <= 0) return null;
  const { shown, rest, scale } = layOutCash(cents, width);
  return (
    <View style={[styles.cash, centred && styles.face, { marginLeft: indent }]}>
      {shown.map((pile, index) => (
        <CashPiece
          key={index}
          {...pile}
          scale={isNote(pile.cents) ? scale : Math.sqrt(scale)}
          tilt={index % 2 === 0 ? -3 : 2}
        />
      ))}
      <Remainder piles={rest} scale={scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  cash: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: gaps.xs },
  piece: { flexDirection: 'row', alignItems: 'center' },
  face: { alignItems: 'center', justifyContent: 'center' },
  beneath: { position: 'absolute' },
  faded: { opacity: 0.4 },
  worth: { fontFamily: typefaces.extraBold, color: ON_PAINT },
  count: {
    marginLeft: -gaps.xs,
    paddingHorizontal: gaps.sm,
    fontSize: 16,
    lineHeight: 26,
    overflow: 'hidden',
    borderRadius: 13,
    backgroundColor: palettes.light.card,
  },
});

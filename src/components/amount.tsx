import type { ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';

import { READABLE_WIDTH, typefaces, type Ink } from '@/constants/tokens';
import { useAppStatus } from '@/hooks/use-app-status';
import { usePalette } from '@/hooks/use-palette';

/** `room` is the share of the screen's width that the amount may take. */
const SIZES = {
  row: { points: 15, room: 0.48 },
  card: { points: 20, room: 0.6 },
  hero: { points: 34, room: 0.76 },
  giant: { points: 46, room: 0.76 },
};
const CHARACTER_WIDTH = 0.6;
const LARGER_FOR_CHILD = 1.12;

interface Props {
  children: string;
  size?: keyof typeof SIZES;
  ink?: Ink;
  struck?: boolean;
  style?: StyleProp<TextStyle>;
}

/** Type in which `text` fits its room. */
export function useAmountStyle(text: string, size: keyof typeof SIZES, ink: Ink): StyleProp<TextStyle> {
  const color = usePalette()[ink];
  const { forChild } = useAppStatus();
  const fontFamily = forChild ? typefaces.extraBold : typefaces.mono;
  const { width, fontScale } = useWindowDimensions();
  const { points, room } = SIZES[size];
  const fontSize = Math.floor(
    Math.min(
      points * fontScale * (forChild ? LARGER_FOR_CHILD : 1),
      (Math.min(width, READABLE_WIDTH) * room) / (text.length * CHARACTER_WIDTH),
    ),
  );
  return [styles.amount, { color, fontFamily, fontSize, lineHeight: Math.ceil(fontSize * 1.35) }];
}

/** Formatted money. It shrinks to fit, and is never cut off. */
export function Amount({ children, size = 'row', ink = 'text', struck, style }: Props): ReactNode {
  const fitted = useAmountStyle(children, size, ink);
  // A mono space is as wide as a digit, which sets the symbol too far from its number.
  const [symbol, space, digits] = children.split(/(\s)/);
  return (
    <Text allowFontScaling={false} style={[fitted, struck && styles.struck, style]}>
      {symbol}
      {space && <Text style={styles.space}>{space}</Text>}
      {digits}
    </Text>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0 },
  space: { fontFamily: typefaces.bold },
  struck: { textDecorationLine: 'line-through' },
});

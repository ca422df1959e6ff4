import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { corners, gaps, tintOf, type Ink } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

/** The tint lies over a card's colour, since the page's own would muddy it. */
export function TintedCard({ ink, style, ...view }: ViewProps & { ink: Ink }): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: palette.card }]}>
      <View {...view} style={[styles.card, styles.tint, { backgroundColor: tintOf(palette[ink]) }, style]} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corners.hero },
  tint: { gap: gaps.sm, padding: gaps.lg },
});

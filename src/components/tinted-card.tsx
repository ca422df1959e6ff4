import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { corners, gaps, tintOf, type Ink } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

export function TintedCard({ ink, style, ...view }: ViewProps & { ink: Ink }): ReactNode {
  return <View {...view} style={[styles.card, { backgroundColor: tintOf(usePalette()[ink]) }, style]} />;
}

const styles = StyleSheet.create({ card: { gap: gaps.sm, padding: gaps.lg, borderRadius: corners.hero } });

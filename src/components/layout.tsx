import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { corners, gaps, type Ink } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

interface Props extends ViewProps {
  gap?: keyof typeof gaps;
}

/** With `middle`, it takes the height that is left and stands in the middle of it. */
export function Column({
  gap,
  centred,
  grow,
  middle,
  style,
  ...view
}: Props & { centred?: boolean; grow?: boolean; middle?: boolean }): ReactNode {
  return (
    <View
      {...view}
      style={[
        gap && { gap: gaps[gap] },
        centred && styles.centred,
        grow && styles.grow,
        middle && styles.middle,
        style,
      ]}
    />
  );
}

/** With `spread`, its ends go to the edges, and to separate lines when they don't fit. */
export function Row({
  gap = 'md',
  spread,
  wrap = spread,
  style,
  ...view
}: Props & { spread?: boolean; wrap?: boolean }): ReactNode {
  return (
    <View
      {...view}
      style={[styles.row, { columnGap: gaps[gap] }, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

export function Panel({ gap = 'md', fill = 'card', style, ...view }: Props & { fill?: Ink }): ReactNode {
  return (
    <View {...view} style={[styles.panel, { gap: gaps[gap], backgroundColor: usePalette()[fill] }, style]} />
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center' },
  grow: { flex: 1 },
  middle: { flexGrow: 1, justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap', rowGap: gaps.sm },
  spread: { justifyContent: 'space-between', rowGap: gaps.xs },
  panel: { borderRadius: corners.card, padding: gaps.lg },
});

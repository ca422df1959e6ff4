import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corners, type Ink } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
  ink?: Ink;
  height?: number;
}

export function Meter({ label, share, ink = 'accent', height = 6 }: Props): ReactNode {
  const palette = usePalette();
  const percent = Math.round(Math.min(1, share) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.track }]}
    >
      <View style={[styles.bar, { height, width: `${percent}%`, backgroundColor: palette[ink] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: corners.round, overflow: 'hidden' } });

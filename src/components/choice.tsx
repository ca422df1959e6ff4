import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { corners, gaps, type Ink } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Touchable } from './touchable';

interface Props {
  label: string;
  chosen: boolean;
  onPress: () => void;
  children: ReactNode;
  fill?: Ink;
  style?: StyleProp<ViewStyle>;
}

/** One option among a few, ringed when it is the chosen one. */
export function Choice({ label, chosen, fill = 'card', style, ...touchable }: Props): ReactNode {
  const borderColor = usePalette()[chosen ? 'accent' : fill];
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      says={label}
      fill={chosen ? 'hero' : fill}
      style={[styles.choice, { borderColor }, style]}
      {...touchable}
    />
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.sm,
    maxWidth: '100%',
    paddingHorizontal: gaps.md,
    borderWidth: 2,
    borderRadius: corners.round,
  },
});

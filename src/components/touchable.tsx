import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { TOUCH_TARGET, type Ink } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

interface Props extends PressableProps {
  fill?: Ink;
  style?: StyleProp<ViewStyle>;
}

/** Whatever can be tapped: large enough for a thumb, and showing that it was pressed. */
export function Touchable({ fill, style, ...pressable }: Props): ReactNode {
  const palette = usePalette();
  const reducedMotion = useReducedMotion();
  return (
    <Pressable
      role="button"
      {...pressable}
      style={({ pressed }) => [
        styles.target,
        fill && { backgroundColor: palette[fill] },
        style,
        pressed && styles.dimmed,
        pressed && !reducedMotion && styles.shrunk,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  dimmed: { opacity: 0.8 },
  shrunk: { transform: [{ scale: 0.98 }] },
});

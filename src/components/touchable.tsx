import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH_TARGET, type Ink } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useSpeech, type Sentences } from '@/hooks/use-speech';

interface Props extends PressableProps {
  fill?: Ink;
  /** What an early reader hears on tapping it. */
  says?: Sentences;
  style?: StyleProp<ViewStyle>;
}

/** Whatever can be tapped: large enough for a thumb, and showing that it was pressed. */
export function Touchable({ fill, says, style, onPress, ...pressable }: Props): ReactNode {
  const palette = usePalette();
  const reducedMotion = useReducedMotion();
  const say = useSpeech();
  return (
    <Pressable
      role="button"
      {...pressable}
      onPress={(event) => {
        if (says) say(says);
        onPress?.(event);
      }}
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

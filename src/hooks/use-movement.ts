import { useCallback, useState } from 'react';
import { Animated, Platform } from 'react-native';

import { useReducedMotion } from './use-reduced-motion';

const TO_REST = { toValue: 1, duration: 300, useNativeDriver: Platform.OS !== 'web' };

/** `progress` rests at 1, and `play` runs it there from 0. Nothing moves under reduced motion. */
export function useMovement(): [progress: Animated.Value, play: () => void] {
  const reducedMotion = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(1));
  const play = useCallback(() => {
    if (reducedMotion) return;
    progress.setValue(0);
    Animated.timing(progress, TO_REST).start();
  }, [progress, reducedMotion]);
  return [progress, play];
}

import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Animated, ViewStyle } from 'react-native';

import { useMovement } from '@/hooks/use-movement';

const SWINGS = { inputRange: [0, 0.2, 0.4, 0.6, 0.8, 1], outputRange: [0, -12, 12, -8, 8, 0] };

/** A "no" that needs no reading. */
export function useShake(): [style: Animated.WithAnimatedObject<ViewStyle>, shake: () => void] {
  const [progress, play] = useMovement();
  function shake(): void {
    void notificationAsync(NotificationFeedbackType.Error);
    play();
  }
  return [{ transform: [{ translateX: progress.interpolate(SWINGS) }] }, shake];
}

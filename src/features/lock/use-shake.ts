import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { ViewStyle } from 'react-native';
import { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

const SWINGS = [-12, 12, -8, 8, 0];

/** A "no" that needs no reading. Reanimated leaves the movement out under reduced motion. */
export function useShake(): [style: ReturnType<typeof useAnimatedStyle<ViewStyle>>, shake: () => void] {
  const offset = useSharedValue(0);
  const style = useAnimatedStyle<ViewStyle>(() => ({ transform: [{ translateX: offset.get() }] }));
  function shake(): void {
    void notificationAsync(NotificationFeedbackType.Error);
    offset.set(withSequence(...SWINGS.map((to) => withTiming(to, { duration: 60 }))));
  }
  return [style, shake];
}

import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useDeferredValue, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { avatarPaints } from '@/constants/tokens';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

import { CoinMark } from './coin-mark';

const LASTS_MS = 1600;
const PIECES = 36;
const COLORS = Object.values(avatarPaints).map(({ bold }) => bold);
/** Its multiples scatter evenly between 0 and 1. */
const GOLDEN_RATIO = 0.618;

function Confetto({ index, progress }: { index: number; progress: SharedValue<number> }): ReactNode {
  const { width, height } = useWindowDimensions();
  const sideways = (index / (PIECES - 1) - 0.5) * width * 1.1;
  const upwards = (0.4 + ((index * GOLDEN_RATIO) % 1)) * height;
  const flight = useAnimatedStyle(() => {
    const time = progress.get();
    return {
      opacity: Math.min(1, (1 - time) * 4),
      transform: [
        { translateX: sideways * (1 - (1 - time) ** 3) },
        { translateY: height * 1.3 * time ** 2 - upwards * time },
        { rotate: `${sideways * time * 4}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[styles.piece, flight]}>
      {index % 3 === 0 ? (
        <CoinMark />
      ) : (
        <View style={[styles.paper, { backgroundColor: COLORS[index % COLORS.length] }]} />
      )}
    </Animated.View>
  );
}

/** A burst of coins and confetti over its parent, with a haptic tap, once as it appears. Not under reduced motion. */
export function Celebration({ onEnd }: { onEnd?: () => void }): ReactNode {
  const [playing, setPlaying] = useState(!useReducedMotion());
  // The pieces are slow to mount, so the news that they celebrate is drawn first.
  const hasPieces = useDeferredValue(playing, false);
  const progress = useSharedValue(0);
  const end = useEffectEvent(() => onEnd?.());
  useEffect(() => {
    if (!playing) return end();
    void notificationAsync(NotificationFeedbackType.Success);
    progress.set(withTiming(1, { duration: LASTS_MS, easing: Easing.linear }));
    const timer = setTimeout(() => setPlaying(false), LASTS_MS);
    return () => clearTimeout(timer);
  }, [playing, progress]);

  return (
    hasPieces && (
      <View aria-hidden testID="celebration" style={[StyleSheet.absoluteFill, styles.sky]}>
        {Array.from({ length: PIECES }, (_, index) => (
          <Confetto key={index} index={index} progress={progress} />
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  sky: { overflow: 'hidden', pointerEvents: 'none', zIndex: 1 },
  piece: { position: 'absolute', top: '42%', left: '47%' },
  paper: { width: 12, height: 20, borderRadius: 3 },
});

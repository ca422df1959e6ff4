import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { FullScreen } from '@/components/full-screen';
import { IconButton } from '@/components/icon-button';
import { usePalette } from '@/hooks/use-palette';
import { useTexts } from '@/i18n/use-texts';

const STEP_ZOOM = 2.5;
const MOST_ZOOM = 6;

export function PhotoViewer({ uri, onClose }: { uri: string; onClose: () => void }): ReactNode {
  const t = useTexts();
  const backgroundColor = usePalette().viewfinder;
  const { width, height } = useWindowDimensions();
  const zoom = useSharedValue(1);
  const shift = useSharedValue({ x: 0, y: 0 });

  function withinEdges(x: number, y: number): { x: number; y: number } {
    'worklet';
    const spare = (zoom.get() - 1) / 2;
    return { x: clamp(x, -width * spare, width * spare), y: clamp(y, -height * spare, height * spare) };
  }
  const toggleZoom = (): void => zoom.set(withTiming(zoom.get() > 1 ? 1 : STEP_ZOOM));
  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => zoom.set(clamp(zoom.get() * scaleChange, 1, MOST_ZOOM))),
    Gesture.Pan().onChange(({ changeX, changeY }) =>
      shift.set(withinEdges(shift.get().x + changeX, shift.get().y + changeY)),
    ),
    Gesture.Tap().numberOfTaps(2).runOnJS(true).onEnd(toggleZoom),
  );
  const zoomed = useAnimatedStyle(() => {
    const { x, y } = withinEdges(shift.get().x, shift.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom.get() }] };
  });

  return (
    <FullScreen
      title={t.explanations.photo}
      onClose={onClose}
      action={<IconButton icon="zoomIn" label={t.explanations.zoom} onPress={toggleZoom} />}
    >
      <GestureDetector gesture={gestures}>
        <View style={[styles.fill, { backgroundColor }]}>
          <Animated.View style={[styles.fill, zoomed]}>
            <Image
              source={uri}
              accessibilityLabel={t.explanations.photo}
              contentFit="contain"
              cachePolicy="none"
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </FullScreen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });

import type { Entry } from '@pataca/domain';
import { useLayoutEffect, type ReactNode, type RefObject } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { gaps } from '@/constants/tokens';

import { EntryRow } from './entry-row';

/** Slides in when its entry is newer than any that the list has shown. */
export function ArrivingRow({ entry, shownUpTo }: { entry: Entry; shownUpTo: RefObject<number> }): ReactNode {
  const arrived = useSharedValue(1);
  const sliding = useAnimatedStyle(() => ({
    opacity: 0.3 + 0.7 * arrived.get(),
    transform: [{ translateX: (1 - arrived.get()) * -gaps.xl }],
  }));

  useLayoutEffect(() => {
    if (entry.sequence <= shownUpTo.current) return;
    arrived.set(0);
    arrived.set(withTiming(1));
  }, [arrived, entry.sequence, shownUpTo]);

  return (
    <Animated.View style={sliding}>
      <EntryRow entry={entry} />
    </Animated.View>
  );
}

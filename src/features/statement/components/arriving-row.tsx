import type { Entry } from '@pataca/domain';
import { useLayoutEffect, type ReactNode, type RefObject } from 'react';
import { Animated } from 'react-native';

import { gaps } from '@/constants/tokens';
import { useMovement } from '@/hooks/use-movement';

import { EntryRow } from './entry-row';

/** Slides in when its entry is newer than any that the list has shown. */
export function ArrivingRow({ entry, shownUpTo }: { entry: Entry; shownUpTo: RefObject<number> }): ReactNode {
  const [progress, slideIn] = useMovement();
  const opacity = progress.interpolate({ inputRange: [0, 1], outputRange: [0.3, 1] });
  const translateX = progress.interpolate({ inputRange: [0, 1], outputRange: [-gaps.xl, 0] });

  useLayoutEffect(() => {
    if (entry.sequence > shownUpTo.current) slideIn();
  }, [slideIn, entry.sequence, shownUpTo]);

  return (
    <Animated.View style={{ opacity, transform: [{ translateX }] }}>
      <EntryRow entry={entry} />
    </Animated.View>
  );
}

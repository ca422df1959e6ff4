import { useCallback, useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { gaps } from '@/constants/tokens';
import { ScrollToError } from '@/hooks/use-error-in-view';

/** Enough to show the field that an error is about. */
const ROOM_ABOVE_ERROR = 112;

interface Props extends Pick<ScrollViewProps, 'children' | 'refreshControl'> {
  /** How far it is scrolled. The page holds this, so that it outlasts the lock. */
  offsetRef: RefObject<number>;
  footInset: number;
}

export function PageScroll({ children, refreshControl, offsetRef, footInset }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const shownHeight = useRef(0);
  const placed = useRef(false);
  const errors = useRef<{ top: number; height: number }[]>([]);

  const scrollToError = useCallback(
    (error: View): void => {
      function showTopmost(): void {
        const [first] = errors.current.splice(0).sort((one, other) => one.top - other.top);
        if (!first) return;
        const least = first.top + first.height + gaps.lg - shownHeight.current;
        const y = Math.max(0, least, Math.min(offsetRef.current, first.top - ROOM_ABOVE_ERROR));
        scroller.current?.scrollTo({ y, animated: false });
      }
      // An error that the page opens with leaves the reader where they are.
      if (content.current && placed.current)
        error.measureLayout(content.current, (_left, top, _width, height) => {
          errors.current.push({ top, height });
          setTimeout(showTopmost);
        });
    },
    [offsetRef],
  );

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (offsetRef.current = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (shownHeight.current = nativeEvent.layout.height)}
      onContentSizeChange={() => {
        if (!placed.current) scroller.current?.scrollTo({ y: offsetRef.current, animated: false });
        placed.current = true;
      }}
      contentContainerStyle={styles.grown}
    >
      <View
        ref={content}
        collapsable={false}
        style={[styles.grown, styles.content, { paddingBottom: gaps.lg + footInset }]}
      >
        <ScrollToError value={scrollToError}>{children}</ScrollToError>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grown: { flexGrow: 1 },
  content: { gap: gaps.md, paddingHorizontal: gaps.lg },
});

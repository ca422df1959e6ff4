import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corners, gaps } from '@/constants/tokens';
import { ScrollToError } from '@/hooks/use-error-in-view';
import { usePalette } from '@/hooks/use-palette';
import { useSideMargin } from '@/hooks/use-side-margin';
import type { Sentences } from '@/hooks/use-speech';
import { useSwitcherCover } from '@/hooks/use-switcher-cover';
import { useTexts } from '@/i18n/use-texts';

import { AppText } from './app-text';
import { Button } from './button';
import { Row } from './layout';
import { SpeakerButton } from './speaker-button';
import { TapShield } from './tap-shield';

const RISE_FROM = 160;
const SHUTS_AFTER = 80;

interface Props {
  title: string;
  detail?: string;
  dismissLabel?: string;
  /** For an early reader, in place of the title and the detail. */
  says?: Sentences;
  onDismiss: () => void;
  children: ReactNode;
}

/** Open for as long as it is rendered. Render it inside a Page, so that the lock closes it too. */
export function Sheet({
  title,
  detail,
  dismissLabel,
  says = [title, detail],
  onDismiss,
  children,
}: Props): ReactNode {
  const t = useTexts();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const marginHorizontal = useSideMargin();
  const cover = useSwitcherCover();
  const drop = useSharedValue(RISE_FROM);
  const dropped = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const rise = (): void => drop.set(withTiming(0, { duration: 180 }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => (translationY > SHUTS_AFTER ? onDismiss() : rise()));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={rise}
      onRequestClose={onDismiss}
    >
      <GestureHandlerRootView
        style={[styles.fill, { backgroundColor: palette.scrim, paddingTop: insets.top + gaps.sm }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={styles.fill} onPress={onDismiss} />
        <Animated.View
          style={[
            styles.sheet,
            { backgroundColor: palette.background, borderColor: palette.track, marginHorizontal },
            cover,
            dropped,
          ]}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false} style={styles.head}>
              <View style={[styles.handle, { backgroundColor: palette.switchOff }]} />
              <Row style={styles.title}>
                <AppText role="heading" kind="heading" centred>
                  {title}
                </AppText>
                <SpeakerButton says={says} />
              </Row>
            </View>
          </GestureDetector>
          <ScrollView contentContainerStyle={[styles.content, { paddingBottom: gaps.sm + insets.bottom }]}>
            {detail && (
              <AppText ink="quiet" centred>
                {detail}
              </AppText>
            )}
            <ScrollToError value={null}>{children}</ScrollToError>
            <Button look="plain" label={dismissLabel ?? t.common.cancel} onPress={onDismiss} />
          </ScrollView>
        </Animated.View>
        <TapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: corners.hero,
    borderTopRightRadius: corners.hero,
  },
  head: { alignItems: 'center', gap: gaps.md, paddingHorizontal: gaps.lg, paddingVertical: gaps.sm },
  title: { maxWidth: '100%' },
  handle: { width: 36, height: 4, borderRadius: corners.round },
  content: { gap: gaps.md, paddingHorizontal: gaps.lg },
});

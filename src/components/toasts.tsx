import { useSegments } from 'expo-router';
import { use, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import type { Glyph } from '@/constants/icons';
import { corners, gaps, READABLE_WIDTH, TOUCH_TARGET } from '@/constants/tokens';
import { useAppStatus } from '@/hooks/use-app-status';

import { AppText } from './app-text';
import { ToastClearance } from './clear-of-toasts';
import { Icon } from './icon';
import { Column } from './layout';
import { Touchable } from './touchable';

export interface ToastSpec {
  title: string;
  detail?: string | null;
  icon?: Glyph;
  onPress?: () => void;
}

/** Shows to whoever holds the device. After a wait, ask `useIsStillIn` first. */
export function showToast({ title, detail, icon = 'check', onPress }: ToastSpec): void {
  Toast.show({
    type: 'pataca',
    text1: title,
    text2: detail ?? undefined,
    props: { icon },
    onShow: () => AccessibilityInfo.announceForAccessibility(title),
    onPress() {
      Toast.hide();
      onPress?.();
    },
  });
}

type ToastProps = ToastConfigParams<{ icon: Glyph }>;

function ToastBody({ isVisible, text1, text2, onPress, props }: ToastProps): ReactNode {
  const onTab = useSegments()[0] === '(tabs)';
  const clearance = use(ToastClearance);
  const marginTop = Math.max(clearance, useSafeAreaInsets().top);
  if (!isVisible) return null;
  return (
    <View style={[styles.frame, { marginTop }, !onTab && clearance === 0 && styles.clearOfExit]}>
      <Touchable fill="text" says={[text1, text2]} onPress={onPress} style={styles.toast}>
        <Icon name={props.icon} ink="background" />
        <Column grow>
          <AppText kind="smallStrong" ink="background">
            {text1}
          </AppText>
          {text2 && (
            <AppText kind="detail" ink="background" numberOfLines={2}>
              {text2}
            </AppText>
          )}
        </Column>
      </Touchable>
    </View>
  );
}

export function ToastHost(): ReactNode {
  return (
    !useAppStatus().concealed && (
      <Toast
        type="pataca"
        config={{ pataca: (toast: ToastProps) => <ToastBody {...toast} /> }}
        topOffset={gaps.xs}
      />
    )
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', marginHorizontal: gaps.lg },
  clearOfExit: { marginHorizontal: TOUCH_TARGET + gaps.xs },
  toast: {
    width: '100%',
    maxWidth: READABLE_WIDTH - 2 * (TOUCH_TARGET + gaps.lg),
    alignSelf: 'center',
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.sm,
    paddingHorizontal: gaps.md,
    paddingVertical: gaps.sm,
    borderRadius: corners.card,
  },
});

import { useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gaps } from '@/constants/tokens';
import { useAppStatus } from '@/hooks/use-app-status';
import { usePalette } from '@/hooks/use-palette';
import { useSideMargin } from '@/hooks/use-side-margin';

import { PageScroll } from './page-scroll';
import { Pill } from './pill';
import { TapShield } from './tap-shield';
import { TitleBar, type TitleBarProps } from './title-bar';

interface Props extends TitleBarProps {
  children: ReactNode;
  /** Pinned under the title. */
  head?: ReactNode;
  /** Pinned at the foot, above the keyboard. */
  footer?: ReactNode;
  /** For a page whose content is a list that scrolls by itself. */
  holdsList?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
}

/** The frame of every screen. While the app is locked it draws nothing, and the screen above it keeps its state. */
export function Page({ children, head, footer, holdsList, refreshControl, ...titleBar }: Props): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { concealed, offlineNotice } = useAppStatus();
  const offset = useRef(0);
  const side = useSideMargin();
  if (concealed) return null;
  const isTab = titleBar.title !== undefined && !titleBar.exit;
  const footInset = footer || isTab ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.page,
        { backgroundColor: palette.background, paddingTop: insets.top, paddingHorizontal: side },
      ]}
    >
      {titleBar.title !== undefined && <TitleBar {...titleBar} />}
      {offlineNotice && (
        <View role="status" style={styles.offline}>
          <Pill icon="offline" ink="waiting" label={offlineNotice} />
        </View>
      )}
      {head && <View style={styles.head}>{head}</View>}
      {holdsList ? (
        <View style={[styles.page, { paddingBottom: footInset }]}>{children}</View>
      ) : (
        <PageScroll offsetRef={offset} footInset={footInset} refreshControl={refreshControl}>
          {children}
        </PageScroll>
      )}
      {footer && (
        <View
          style={[
            styles.footer,
            { marginHorizontal: -side, paddingHorizontal: side + gaps.lg },
            { backgroundColor: palette.card, paddingBottom: gaps.md + insets.bottom },
          ]}
        >
          {footer}
          <TapShield />
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  offline: { alignItems: 'center', paddingHorizontal: gaps.lg, paddingBottom: gaps.sm },
  head: { gap: gaps.sm, paddingHorizontal: gaps.lg, paddingBottom: gaps.md },
  footer: { gap: gaps.sm, paddingTop: gaps.md },
});

import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Glyph } from '@/constants/icons';
import { corners, gaps, textStyles } from '@/constants/tokens';
import { useAppStatus } from '@/hooks/use-app-status';
import { usePalette } from '@/hooks/use-palette';
import { useSideMargin } from '@/hooks/use-side-margin';

import { AppText } from './app-text';
import { CountBadge } from './count-badge';
import { Icon } from './icon';
import { TapShield } from './tap-shield';
import { Touchable } from './touchable';

export interface TabSpec {
  label: string;
  icon: Glyph;
  onPress: () => void;
  selected?: boolean;
  count?: number;
  /** The filled tile that opens the role's main action. */
  main?: boolean;
}

function Tab({ label, icon, onPress, selected = false, count = 0, main }: TabSpec): ReactNode {
  const { forChild } = useAppStatus();
  const ink = main ? 'onAccent' : selected ? 'accent' : 'quiet';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={count > 0 ? `${label}, ${count}` : label}
      onPress={onPress}
      says={label}
      fill={main ? 'accent' : forChild && selected ? 'hero' : undefined}
      style={[styles.tab, forChild && styles.forChild]}
    >
      <View>
        <Icon name={icon} ink={ink} />
        <View style={styles.count}>{count > 0 && <CountBadge count={count} />}</View>
      </View>
      <AppText kind="tag" ink={ink} maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function TabStrip({ tabs }: { tabs: TabSpec[] }): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const paddingHorizontal = useSideMargin() + gaps.xs;
  const focused = useIsFocused();
  if (useAppStatus().concealed) return null;
  return (
    <View
      role="tablist"
      style={[
        styles.strip,
        { backgroundColor: palette.card, paddingHorizontal, paddingBottom: gaps.sm + insets.bottom },
      ]}
    >
      {tabs.map((tab) => (
        <Tab key={tab.label} {...tab} />
      ))}
      {focused && <TapShield />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingTop: gaps.sm },
  tab: { flex: 1, alignItems: 'center', minHeight: 56, borderRadius: corners.card },
  forChild: { minHeight: 62, marginHorizontal: 2, borderRadius: corners.hero },
  // On the narrowest phones a label needs a little more than its tab.
  label: { fontSize: textStyles.tag.fontSize, marginHorizontal: -gaps.xs, maxWidth: '120%' },
  count: { position: 'absolute', top: -gaps.xs, right: -gaps.md },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corners } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';

export function CountBadge({ count, size = 20 }: { count: number; size?: number }): ReactNode {
  const backgroundColor = usePalette().coin;
  return (
    <View style={[styles.badge, { backgroundColor, width: size, height: size }]}>
      <AppText
        kind="tag"
        ink="onCoin"
        allowFontScaling={false}
        style={{ fontSize: size * 0.6, lineHeight: size }}
      >
        {count > 9 ? '9+' : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: corners.round },
});

import type { Child } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Drawing } from '@/components/drawing';
import { Touchable } from '@/components/touchable';
import { corners, gaps, TOUCH_TARGET } from '@/constants/tokens';
import { Avatar } from '@/features/children/components/avatar';
import { usePalette } from '@/hooks/use-palette';
import { useTexts } from '@/i18n/use-texts';

/** The child's animal, which opens their settings. */
export function OwnAvatar({ child }: { child: Child }): ReactNode {
  const { title } = useTexts().settings;
  const backgroundColor = usePalette().card;
  return (
    <Touchable
      aria-label={title}
      says={title}
      onPress={() => router.navigate('/my-settings')}
      style={styles.avatar}
    >
      <Avatar child={child} size={TOUCH_TARGET} />
      <View style={[styles.cog, { backgroundColor }]}>
        <Drawing name="settings" size={18} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  avatar: { marginRight: gaps.xs },
  cog: { position: 'absolute', right: -gaps.xs, bottom: -2, padding: 2, borderRadius: corners.round },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Emblem } from '@/constants/icons';
import { tintOf } from '@/constants/tokens';
import { useAppStatus } from '@/hooks/use-app-status';
import { usePalette } from '@/hooks/use-palette';

import { Icon } from './icon';

export function IconTile({ icon, ink, size = 42 }: Emblem & { size?: number }): ReactNode {
  const backgroundColor = tintOf(usePalette()[ink]);
  const { forChild } = useAppStatus();
  const borderRadius = size * (forChild ? 0.5 : 0.3);
  return (
    <View style={[styles.tile, { backgroundColor, width: size, height: size, borderRadius }]}>
      <Icon name={icon} ink={ink} size={Math.round(size * (forChild ? 0.5 : 0.56))} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });

import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DRAWINGS, type DrawingName } from '@/constants/drawings';

/** A full-colour picture. Whatever holds it gives it its name. */
export function Drawing({ name, size = 40 }: { name: DrawingName; size?: number }): ReactNode {
  return (
    <View aria-hidden testID={`picture-${name}`} style={{ pointerEvents: 'none' }}>
      <Image source={DRAWINGS[name]} alt="" recyclingKey={name} style={{ width: size, height: size }} />
    </View>
  );
}

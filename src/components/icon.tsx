import { SymbolView } from 'expo-symbols';
import type { ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import { GLYPHS, type Glyph } from '@/constants/icons';
import type { Ink } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

interface Props {
  name: Glyph;
  ink?: Ink;
  /** For a colour from outside the palette, such as a child's. */
  color?: string;
  size?: number;
}

export function Icon({ name, ink = 'text', color, size = 24 }: Props): ReactNode {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const [ios, material] = GLYPHS[name];
  // Android draws the symbol as text, which large system text would push out of its box.
  const glyphSize = Platform.OS === 'android' ? size / fontScale : size;
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios, android: material, web: material }}
        size={glyphSize}
        style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
        tintColor={color ?? palette[ink]}
      />
    </View>
  );
}

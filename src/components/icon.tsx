import { SymbolView } from 'expo-symbols';
import type { ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import { lookOf } from '@/constants/child-icons';
import { GLYPHS, type Glyph } from '@/constants/icons';
import type { Ink } from '@/constants/tokens';
import { useAppStatus } from '@/hooks/use-app-status';
import { usePalette } from '@/hooks/use-palette';

import { Drawing } from './drawing';

/** A picture needs more room than a line to be made out. */
const PICTURE_SCALE = 1.35;

interface Props {
  name: Glyph;
  ink?: Ink;
  /** For a colour from outside the palette, such as a child's. */
  color?: string;
  size?: number;
}

/** On a child's side, an icon that has a picture is drawn as that picture. */
export function Icon({ name, ink = 'text', color, size = 24 }: Props): ReactNode {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const look = lookOf(name, useAppStatus().forChild);
  if ('drawing' in look) return <Drawing name={look.drawing} size={Math.round(size * PICTURE_SCALE)} />;

  const [ios, material] = GLYPHS[look.line];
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

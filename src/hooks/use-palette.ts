import { useColorScheme } from 'react-native';

import { childPalettes, palettes, type Palette } from '@/constants/tokens';

import { useAppStatus } from './use-app-status';

export function usePalette(): Palette {
  const { light, dark } = useAppStatus().forChild ? childPalettes : palettes;
  return useColorScheme() === 'dark' ? dark : light;
}

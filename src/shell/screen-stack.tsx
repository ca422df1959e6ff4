import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { usePalette } from '@/hooks/use-palette';

/** Screens draw their own title bars. */
export function ScreenStack({ children }: { children?: ReactNode }): ReactNode {
  const backgroundColor = usePalette().background;
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }}>{children}</Stack>;
}

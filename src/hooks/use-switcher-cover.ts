import type { ViewStyle } from 'react-native';

import { useIsInFront } from './use-is-in-front';

/** A style for a modal's content, which on iOS lies above the blur that hides the app in the switcher. */
export function useSwitcherCover(): ViewStyle {
  return { opacity: useIsInFront() ? 1 : 0 };
}

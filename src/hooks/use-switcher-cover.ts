import { useSyncExternalStore } from 'react';
import { AppState, type ViewStyle } from 'react-native';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** A style for a modal's content, which on iOS lies above the blur that hides the app in the switcher. */
export function useSwitcherCover(): ViewStyle {
  const inactive = useSyncExternalStore(watchAppState, () =>
    ['inactive', 'background'].includes(AppState.currentState),
  );
  return { opacity: inactive ? 0 : 1 };
}

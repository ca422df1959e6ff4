import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back button to `onBack` in place of the router, for as long as there is one. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const handle = useEffectEvent((): boolean => {
    onBack?.();
    return true;
  });
  const taken = onBack !== undefined && Platform.OS === 'android';
  useEffect(() => {
    if (!taken) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handle());
    return () => subscription.remove();
  }, [taken]);
}

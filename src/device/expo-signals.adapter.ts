import { addEventListener, configure } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { PhoneSignals } from './signals.adapter';

export function expoSignals(apiUrl: string): PhoneSignals {
  // Left alone, the library would ask one of Google's hosts.
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  return {
    onNetwork: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
    onForeground(listener) {
      // iOS reports `inactive` under its own dialogs, such as Face ID, which is not leaving the app.
      const subscription = AppState.addEventListener(
        'change',
        (state) => state !== 'inactive' && listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}

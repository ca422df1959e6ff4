import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { Biometrics } from './biometrics.adapter';
import { underSystemDialog } from './system-dialog';

export const expoBiometrics: Biometrics = {
  isAvailable: async () => (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,
  async recognise(promptMessage, cancelLabel) {
    // Children often know the phone's own passcode, so it never stands in.
    const { success } = await underSystemDialog(() =>
      authenticateAsync({
        promptMessage,
        cancelLabel,
        disableDeviceFallback: true,
        fallbackLabel: '',
        biometricsSecurityLevel: 'strong',
      }),
    );
    return success;
  },
};

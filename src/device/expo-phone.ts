import { modelName } from 'expo-device';
import { Share } from 'react-native';

import { expoBiometrics } from './expo-biometrics.adapter';
import { expoCrypto } from './expo-crypto.adapter';
import { expoFiles } from './expo-files.adapter';
import { abandonSecrets, plainStorage, secureStorage } from './expo-key-value.adapter';
import { hideInAppSwitcher } from './expo-privacy.adapter';
import { expoSignals } from './expo-signals.adapter';
import { expoVoice } from './expo-speech.adapter';
import { createNarrator } from './narrator';
import type { Phone } from './phone';

/** The phone's own abilities. Push and crash reports reach outside services, so the entry point chooses them. */
export function expoPhone(services: Pick<Phone, 'apiUrl' | 'alerts' | 'reportCrash'>): Phone {
  return {
    ...services,
    modelName,
    storage: plainStorage,
    secrets: secureStorage,
    abandonSecrets,
    crypto: expoCrypto,
    signals: expoSignals(services.apiUrl),
    biometrics: expoBiometrics,
    files: expoFiles,
    narrator: createNarrator(expoVoice),
    openSocket: (url) => new WebSocket(url),
    shareText: (message) => Share.share({ message }),
    hideInAppSwitcher,
  };
}

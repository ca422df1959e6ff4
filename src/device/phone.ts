import type { Biometrics } from './biometrics.adapter';
import type { PhoneCrypto } from './crypto.adapter';
import type { MediaFiles } from './files.adapter';
import type { KeyValueStore } from './key-value.adapter';
import type { Narrator } from './narrator';
import type { PhoneAlerts } from './push.adapter';
import type { PhoneSignals } from './signals.adapter';

/** Everything outside the app's own code, as an entry point hands it in. */
export interface Phone {
  apiUrl: string;
  /** Such as "Moto G54", for the guardian's list of devices. */
  modelName: string | null;
  storage: KeyValueStore;
  secrets: KeyValueStore;
  /** Gives up every secret on the phone for an empty store, when they can no longer be read. */
  abandonSecrets: () => Promise<void>;
  crypto: PhoneCrypto;
  signals: PhoneSignals;
  biometrics: Biometrics;
  files: MediaFiles;
  alerts: PhoneAlerts;
  narrator: Narrator;
  openSocket: (url: string) => WebSocket;
  shareText: (message: string) => Promise<unknown>;
  hideInAppSwitcher: () => Promise<void>;
  reportCrash: (error: unknown) => void;
}

import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import qrDecoder from 'zxing-wasm/reader/zxing_reader.wasm';

import { DRAWINGS } from '@/constants/drawings';
import { expoVoice } from '@/device/expo-speech.adapter';
import { asSecureStore, underPrefix } from '@/device/key-value.adapter';
import { createNarrator } from '@/device/narrator';
import type { Phone } from '@/device/phone';
import type { PushMessage } from '@/device/push.adapter';

import { browserFiles } from './browser-files';
import { browserVoice } from './browser-voice';
import { emitPush } from './hand-worked-alerts';
import { applyPreset } from './preset-phone';

declare global {
  /** Set by browser tests. */
  var patacaRefusesNotifications: boolean | undefined;
}

/** Frames share one history, so going back on one phone would move the other. */
function stayOutOfBrowserHistory(): void {
  history.pushState = history.replaceState.bind(history);
  history.go = (): void => undefined;
}

/** A phone has every picture installed. A browser must hold on to them, to show them offline. */
function keepPictures(): void {
  for (const drawing of Object.values(DRAWINGS))
    document.head.append(Object.assign(new Image(), { src: Asset.fromModule(drawing).uri }));
}

/** What a browser lacks of a phone. Frames with different names get storage of their own. */
export function browserStandIns({ storage, alerts }: Phone): Partial<Phone> {
  const phoneName = window.name || 'phone';
  const secretsPrefix = `${phoneName}/secret/`;
  const inWorkbench = window.parent !== window;
  if (inWorkbench) {
    stayOutOfBrowserHistory();
    keepPictures();
    applyPreset(phoneName);
  }
  // Left alone, expo-camera fetches its decoder from a CDN.
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(qrDecoder).uri } });
  window.addEventListener(
    'message',
    ({ data }: MessageEvent<{ push?: PushMessage } | null>) => data?.push && emitPush(data.push),
  );

  return {
    modelName: 'Browser',
    storage: underPrefix(`${phoneName}/`, storage),
    secrets: asSecureStore(underPrefix(secretsPrefix, storage)),
    async abandonSecrets() {
      for (const key of Object.keys(localStorage))
        if (key.startsWith(secretsPrefix)) localStorage.removeItem(key);
    },
    files: browserFiles(phoneName),
    narrator: createNarrator(browserVoice(expoVoice)),
    biometrics: {
      isAvailable: async () => true,
      recognise: async (prompt) => window.confirm(`Biometrics stand-in\n\n${prompt}`),
    },
    alerts: {
      ...alerts,
      pushToken: async (channel) =>
        globalThis.patacaRefusesNotifications ? null : alerts.pushToken(channel),
      setIconBadge: async (count) => void (document.title = count > 0 ? `(${count}) Pataca` : 'Pataca'),
    },
    shareText: async (message) => window.alert(`Share sheet stand-in\n\n${message}`),
    async hideInAppSwitcher() {},
  };
}

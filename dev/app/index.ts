import '@expo/metro-runtime';

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { expoPhone } from '@/device/expo-phone';
import { registerApp } from '@/register-app';

import { browserStandIns } from './browser-stand-ins';
import { followServerClock } from './follow-server-clock';
import { handWorkedAlerts } from './hand-worked-alerts';

declare global {
  /** Set by browser tests, each of which has a server of its own. */
  var patacaApiUrl: string | undefined;
}

const inBrowser = Platform.OS === 'web';
const devMachine = inBrowser ? '127.0.0.1' : Constants.expoConfig?.hostUri?.split(':')[0];
const workbenchUrl = `http://${devMachine}:${process.env.EXPO_PUBLIC_API_PORT}`;
if (!globalThis.patacaApiUrl) followServerClock(workbenchUrl);
const phone = expoPhone({
  apiUrl: globalThis.patacaApiUrl ?? workbenchUrl,
  alerts: handWorkedAlerts,
  reportCrash: console.error,
});

registerApp(inBrowser ? { ...phone, ...browserStandIns(phone) } : phone);

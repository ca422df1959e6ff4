import './device-mocks';

import { afterEach, expect, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { expoPhone } from '@/device/expo-phone';
import { PatacaApp } from '@/shell/pataca-app';

import { handWorkedAlerts } from '../../../dev/app/hand-worked-alerts';
import { TEST_PINS } from '../../../dev/browser-phone';
import release1 from '../../fixtures/phone-format-1.json';

import { connectNetwork } from './network';
import { keys, until } from './screen';

export const { keystore } = jest.requireMock('expo-secure-store');
const watchers = new Set();
AppState.addEventListener = (_type, watcher) =>
  watchers.add(watcher) && { remove: () => watchers.delete(watcher) };

const enter = (state) =>
  act(async () => {
    AppState.currentState = state;
    [...watchers].forEach((watcher) => watcher(state));
  });

let inHand;
afterEach(() => inHand.kill());

/**
 * A phone that holds `storage` and `secrets`, with the app not yet running. The app gets its real adapters,
 * and only what lies beneath them is stood in for. With no `apiUrl` the server never answers.
 */
export async function newPhone(role, { storage = {}, secrets = {} } = {}, apiUrl = '') {
  const adapters = expoPhone({ apiUrl, alerts: handWorkedAlerts, reportCrash: jest.fn() });
  jest.spyOn(adapters, 'hideInAppSwitcher');
  Object.assign(keystore, { entries: new Map(), broken: false });
  await AsyncStorage.clear();
  for (const [key, value] of Object.entries(storage))
    await adapters.storage.write(key, JSON.stringify(value));
  for (const [key, value] of Object.entries(secrets))
    await adapters.secrets.write(key, JSON.stringify(value));

  let app, network;
  const phone = {
    ...adapters,
    launch(initialUrl = '/', overrides = {}) {
      AppState.currentState = 'active';
      network = connectNetwork({ dead: !apiUrl });
      const wrapper = ({ children }) => <PatacaApp phone={adapters}>{children}</PatacaApp>;
      app = renderRouter({ appDir: 'src/app', overrides }, { initialUrl, wrapper });
    },
    typePin: () => keys(TEST_PINS[role]),
    async suspend() {
      await enter('inactive');
      await enter('background');
    },
    /** Does `work`, and suspends the app while the call that it leads to is in flight. */
    async suspendDuring(stall, work) {
      network.stall = stall;
      await work();
      await until(() => expect(network.stalled).toBe(true));
      await phone.suspend();
    },
    /** No timer has run meanwhile, and every connection has died. */
    async resumeAfter(seconds) {
      jest.setSystemTime(Date.now() + seconds * 1000);
      await act(async () => network.cut());
      await enter('active');
    },
    kill() {
      network.dead = true;
      jest.clearAllTimers();
      app.unmount();
      network.cut();
    },
  };
  return (inHand = phone);
}

/** An unlocked phone at `path`, out of the server's reach, whose stored family `change` has altered. */
export async function phoneThatStored(role, path, change) {
  const stored = JSON.parse(JSON.stringify(release1[role]));
  delete stored.storage['pataca.transfers'];
  change(stored.storage['pataca.cache'].value);
  const phone = await newPhone(role, stored);
  phone.launch(path);
  await phone.typePin();
  return phone;
}

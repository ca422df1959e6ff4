import { beforeEach, expect, jest, test } from '@jest/globals';
import * as NetInfo from '@react-native-community/netinfo';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as LocalAuthentication from 'expo-local-authentication';
import * as Notifications from 'expo-notifications';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';

import { expoBiometrics } from '@/device/expo-biometrics.adapter';
import { expoFiles } from '@/device/expo-files.adapter';
import { secureStorage } from '@/device/expo-key-value.adapter';
import { shrinkPhoto } from '@/device/expo-photo.adapter';
import { hideInAppSwitcher } from '@/device/expo-privacy.adapter';
import { expoAlerts } from '@/device/expo-push.adapter';
import { expoSignals } from '@/device/expo-signals.adapter';

jest.mock('@react-native-async-storage/async-storage', () => ({ getItem: async () => null }));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));
jest.mock('expo-local-authentication');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-screen-capture');
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},

  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const onAndroid = Platform.OS === 'android';
beforeEach(() => void jest.clearAllMocks());

test('secrets stay on this phone, out of backups', async () => {
  await secureStorage.write('pataca.pin', 'value');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('pataca.pin', 'value', {
    keychainAccessible: 'this device only',
  });
});

test("neither the phone's passcode nor weak biometrics stand in for the PIN", async () => {
  const { SECRET, BIOMETRIC_WEAK, BIOMETRIC_STRONG } = LocalAuthentication.SecurityLevel;
  for (const level of [SECRET, BIOMETRIC_WEAK, BIOMETRIC_STRONG]) {
    LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(level);
    expect(await expoBiometrics.isAvailable()).toBe(level === BIOMETRIC_STRONG);
  }
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success: false });
  expect(await expoBiometrics.recognise('Send?', 'Use PIN')).toBe(false);
  expect(LocalAuthentication.authenticateAsync.mock.calls[0][0]).toMatchObject({
    disableDeviceFallback: true,
    cancelLabel: 'Use PIN',
  });
});

test('iOS is asked to blur the app in its switcher', async () => {
  await hideInAppSwitcher();
  expect(ScreenCapture.enableAppSwitcherProtectionAsync.mock.calls).toEqual(onAndroid ? [] : [[1]]);
});

test('reachability is asked of our own server, and being inactive is not leaving the app', () => {
  const listener = jest.fn();
  expoSignals('https://api.example.com').onForeground(listener);
  for (const state of ['inactive', 'background', 'active']) AppState.addEventListener.mock.calls[0][1](state);

  expect(NetInfo.configure.mock.calls[0][0].reachabilityUrl).toBe('https://api.example.com/health');
  expect(listener.mock.calls.flat()).toEqual([false, true]);
});

test("a kept file outlives the cache, and goes into a form by today's address", async () => {
  new Directory(Paths.cache, 'Camera').create();
  const photo = new File(Paths.cache, 'Camera', 'shot.jpg');
  photo.write('pixels');
  await expoFiles.keep('a.jpg', photo.uri);
  await expoFiles.saveDownload('b.m4a', new Uint8Array([1]));
  await Promise.all([expoFiles.clearDownloads(), expoFiles.clearLeftovers()]);

  expect([photo.exists, await expoFiles.downloadUri('b.m4a')]).toEqual([false, null]);
  expect(await expoFiles.keptAsFormPart('a.jpg')).toEqual({
    uri: new File(Paths.document, 'outbox', 'a.jpg').uri,
    name: 'a.jpg',
    type: 'application/octet-stream',
  });
  await expoFiles.removeKept('a.jpg');
  expect(await expoFiles.keptAsFormPart('a.jpg')).toBeNull();
});

test.each([
  [4000, 3000, [{ width: 1600 }]],
  [3000, 4000, [{ height: 1600 }]],
  [640, 480, []],
])('a photo of %i by %i is resized by %j and saved as JPEG', async (width, height, expected) => {
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => ({
      width,
      height,
      saveAsync: async ({ format }) => ({ uri: `file:///small.${format}` }),
    }),
  };
  Object.assign(ImageManipulator, { manipulate: () => context });
  expect([await shrinkPhoto('file:///shot.jpg'), context.resize.mock.calls.flat()]).toEqual([
    'file:///small.jpeg',
    expected,
  ]);
});

test.each([
  [{ status: 'denied', granted: false, canAskAgain: true }, 1, 'device-token'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 0, null],
])(
  'with notifications %j, permission is asked %i times and the token is %s',
  async (permission, asks, token) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permission);
    expect(await expoAlerts.pushToken('Money')).toBe(token);
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(asks);
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(onAndroid ? 1 : 0);
  },
);

test('the tap that launched the app is passed on, and a message that names no topic of ours is not', () => {
  const notification = (data) => ({ request: { content: { data } } });
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: notification({ about: 'request' }),
  });
  expoAlerts.openGateway(jest.fn()).onMessage(listener);
  Notifications.addNotificationReceivedListener.mock.calls[0][0](
    notification({ about: 'entry', entryId: '../send' }),
  );
  expect(listener.mock.calls.flat()).toEqual([{ topic: { about: 'request' }, tapped: true }]);
});

test("one seat's files are out of every other seat's reach", async () => {
  const [second, third] = ['seat-2.', 'seat-3.'].map(expoFiles.underPrefix);
  await second.keep('own.m4a', await second.saveDownload('own.m4a', new Uint8Array(3)));
  for (const other of [expoFiles, third]) {
    expect(await other.keptNames()).not.toContain('own.m4a');
    expect(await other.downloadUri('own.m4a')).toBeNull();
    await Promise.all([other.clearDownloads(), other.clearLeftovers()]);
  }
  expect(await second.keptNames()).toEqual(['own.m4a']);
  expect(await second.downloadUri('own.m4a')).not.toBeNull();
});

test('a download reaches the share sheet only if it is whole and still wanted, and is otherwise deleted', async () => {
  const remote = {
    url: 'https://api.example.com/copy',
    headers: {},
    name: 'copy.zip',
    mimeType: 'application/zip',
  };
  const stored = new File(Paths.cache, 'Shared', 'copy.zip');
  async function share({ cut = false, wanted = true }) {
    jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, target) => {
      target.write('PK');
      if (cut) throw new Error('unexpected end of stream');
      return target;
    });
    return [await expoFiles.share(remote, () => wanted), stored.exists];
  }

  expect([await share({ cut: true }), await share({ wanted: false }), await share({})]).toEqual([
    [false, false],
    [true, false],
    [true, true],
  ]);
  expect(shareAsync.mock.calls).toEqual([[stored.uri, { mimeType: 'application/zip' }]]);
  await expoFiles.clearLeftovers();
  expect(stored.exists).toBe(false);
});

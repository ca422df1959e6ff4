import { beforeEach, expect, jest, test } from '@jest/globals';
import { AccessibilityInfo, Platform } from 'react-native';

import { phoneThatStored } from './support/phone';
import { sees, tap, until } from './support/screen';

const speech = jest.requireMock('expo-speech');
const voice = (identifier) => ({ identifier, language: identifier.slice(0, 5) });
const onAndroid = Platform.OS === 'android';
let sounding;

beforeEach(() => {
  sounding = null;
  speech.speak.mockReset().mockImplementation((text) => (sounding = text));
  speech.stop.mockImplementation(() => (sounding = null));
  speech.getAvailableVoicesAsync = async () =>
    ['en-US-x-network', 'pt-BR-x-local', 'en-GB-x-local', 'en-US-x-local'].map(voice);
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
});

const earlyReadersPhone = (path) =>
  phoneThatStored('child', path, ({ children: [luna] }) => (luna.earlyReader = true));

test('the balance is said only at a tap, by a voice on the phone, and not behind the lock', async () => {
  const phone = await earlyReadersPhone('/');
  await sees('Hi, Luna!');
  expect(speech.speak).not.toHaveBeenCalled();
  await tap('Listen');
  await until(() => expect(sounding).toMatch(/You have forty-one reais and fifty centavos/));
  expect(speech.speak.mock.lastCall[1]).toMatchObject(
    onAndroid ? { voice: 'en-US-x-local' } : { language: 'en-US' },
  );

  await phone.suspend();
  expect(sounding).toBeNull();
  await phone.resumeAfter(3600);
  await tap('Listen');
  await until(() => expect(sounding).toMatch(/PIN|number/));
  expect(sounding).not.toMatch(/reais/);
});

test('the voice stops when its screen is left', async () => {
  await earlyReadersPhone('/my-settings');
  await sees('Change PIN');
  await tap('Listen');
  await until(() => expect(sounding).toMatch(/^These are the settings/));
  await tap('Back');
  await until(() => expect(sounding).toBeNull());
});

test('a recording cuts the voice off, and a picture tapped meanwhile is silent', async () => {
  jest
    .requireMock('expo-audio')
    .useAudioRecorder()
    .getStatus.mockReturnValue({ isRecording: true, durationMillis: 2000, metering: -20 });
  await earlyReadersPhone('/ask');
  await tap('Snack');
  await until(() => expect(sounding).toBe('Snack'));
  await tap('Speak');
  await sees(/0:02/);
  await tap('Book');
  expect(sounding).toBeNull();
});

test('a screen reader is not talked over', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  await earlyReadersPhone('/');
  await sees('Hi, Luna!');
  await tap('Listen');
  expect(speech.speak).not.toHaveBeenCalled();
});

test('a phone with no voice of its own says so, and sends the text nowhere', async () => {
  speech.getAvailableVoicesAsync = async () => [voice('en-US-x-network')];
  if (!onAndroid) speech.speak.mockImplementation((_text, { onError }) => onError(new Error('No voice')));
  await earlyReadersPhone('/');
  await sees('Hi, Luna!');
  await tap('Listen');
  await sees(/^This phone could not speak/);
  expect(sounding).toBeNull();
});

import 'react-native-gesture-handler/jestSetup';

import { jest } from '@jest/globals';

// As on a phone, and before axios loads, since it notes which class forms have.
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.requireActual('react-native').AccessibilityInfo.isReduceMotionEnabled = async () => true;
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-audio', () => {
  const recorder = {
    uri: 'file:///cache/Audio/clip.m4a',
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(async () => undefined),
    getStatus: jest.fn(),
  };
  const players = new Set();
  function createAudioPlayer({ uri }) {
    const player = {
      uri,
      play: () => (player.playing = true),
      pause: () => (player.playing = false),
      remove: () => players.delete(player),
      release: () => player.pause(),
      addListener: () => ({ remove: jest.fn() }),
    };
    return players.add(player) && player;
  }
  return {
    ...jest.requireActual('expo-audio/build/RecordingConstants'),
    heard: () => [...players].filter(({ playing }) => playing).map(({ uri }) => uri),
    // As the native module does on both platforms, before JavaScript hears of it.
    onForeground: (inFront) =>
      players.forEach((player) => {
        if (inFront) player.playing ||= player.interrupted;
        else Object.assign(player, { interrupted: player.playing, playing: false });
      }),
    createAudioPlayer,
    useAudioRecorder: () => recorder,
    setAudioModeAsync: jest.fn(),
    getRecordingPermissionsAsync: async () => ({ status: 'undetermined' }),
    requestRecordingPermissionsAsync: async () => ({ status: 'granted', granted: true }),
  };
});
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: async () => ({ status: 'undetermined' }) },
}));

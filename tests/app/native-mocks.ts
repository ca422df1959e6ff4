import 'react-native-gesture-handler/jestSetup';

import { jest } from '@jest/globals';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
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
  const { useState } = jest.requireActual('react');
  const players = [];
  const newPlayer = () =>
    players[players.push({ play: jest.fn(), pause: jest.fn(), replace: jest.fn(), seekTo: jest.fn() }) - 1];
  return {
    ...jest.requireActual('expo-audio/build/RecordingConstants'),
    players,
    useAudioRecorder: () => recorder,
    useAudioPlayer: () => useState(newPlayer)[0],
    useAudioPlayerStatus: () => ({ playing: false, currentTime: 0, duration: 0 }),
    setAudioModeAsync: jest.fn(),
    getRecordingPermissionsAsync: async () => ({ status: 'undetermined' }),
  };
});
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: async () => ({ status: 'undetermined' }) },
}));

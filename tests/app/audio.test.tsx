import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createNarrator } from '@/device/narrator';
import { useClipPlayback } from '@/device/use-clip-playback';
import { useDevicePermission } from '@/device/use-device-permission';
import { PhoneContext } from '@/device/use-phone';
import { useVoiceRecorder } from '@/device/use-voice-recorder';

const audio = jest.requireMock('expo-audio');
const recorder = audio.useAudioRecorder();
const watchers = new Set([audio.onForeground]);
const phone = {
  narrator: createNarrator({ speak: jest.fn(), isScreenReaderOn: async () => false }),
  signals: { onForeground: (watcher) => watchers.add(watcher) && (() => watchers.delete(watcher)) },
};
const setInFront = (inFront) => act(() => watchers.forEach((watcher) => watcher(inFront)));

const wrapper = ({ children }) => <PhoneContext value={phone}>{children}</PhoneContext>;
const playerOf = (locate) => renderHook(() => useClipPlayback(locate), { wrapper });

beforeEach(() => void jest.useFakeTimers().clearAllMocks());

async function recordThrough(...statuses) {
  const onRecorded = jest.fn();
  const { result } = renderHook(() => useVoiceRecorder(onRecorded), { wrapper });
  await act(() => result.current.start());
  for (const status of statuses) {
    recorder.getStatus.mockReturnValue(status);
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
  return onRecorded.mock.calls.flat();
}

test('voice is recorded as AAC in MP4, stops at 60 seconds and hands the sound back to the loudspeaker', async () => {
  expect(await recordThrough({ isRecording: true, durationMillis: 60_040, metering: -20 })).toEqual([
    { uri: recorder.uri, seconds: 60, heard: true },
  ]);
  expect(recorder.prepareToRecordAsync.mock.calls[0][0]).toMatchObject({
    extension: '.m4a',
    android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
    ios: { outputFormat: 'aac ' },
  });
  expect(audio.setAudioModeAsync.mock.calls.map(([{ allowsRecording }]) => allowsRecording)).toEqual([
    true,
    false,
  ]);
});

test('a phone call that pauses the recorder keeps what was recorded', async () => {
  const clips = await recordThrough(
    { isRecording: true, durationMillis: 4000, metering: -30 },
    { isRecording: false, durationMillis: 0 },
  );
  expect(clips).toEqual([{ uri: recorder.uri, seconds: 4, heard: true }]);
});

test('a microphone that gives only silence is noticed', async () => {
  expect(await recordThrough({ isRecording: true, durationMillis: 60_000, metering: -160 })).toMatchObject([
    { heard: false },
  ]);
});

test('a microphone permission that may be asked for again still offers voice on Android, until it is refused', async () => {
  const lapsed = { status: 'denied', granted: false, canAskAgain: true };
  Object.assign(audio, {
    getRecordingPermissionsAsync: async () => lapsed,
    requestRecordingPermissionsAsync: async () => lapsed,
  });
  const { result } = renderHook(() => useDevicePermission('microphone'), { wrapper });
  await act(() => jest.advanceTimersByTimeAsync(0));
  expect(result.current.refused).toBe(Platform.OS !== 'android');
  await act(() => result.current.ask());
  expect(result.current.refused).toBe(true);
});

test('playing one clip pauses the other, and plays aloud even in silent mode', async () => {
  const [first, second] = ['first', 'second'].map((name) => playerOf(async () => `file:///${name}.m4a`));
  await act(() => first.result.current.play());
  await act(() => second.result.current.play());

  expect(audio.heard()).toEqual(['file:///second.m4a']);
  expect(audio.setAudioModeAsync).toHaveBeenLastCalledWith({
    allowsRecording: false,
    playsInSilentMode: true,
    shouldRouteThroughEarpiece: false,
  });
});

test('a clip stays silent when the app returns, until it is played again', async () => {
  const { result } = playerOf(async () => 'file:///clip.m4a');
  await act(() => result.current.play());
  setInFront(false);
  setInFront(true);
  expect(audio.heard()).toEqual([]);

  await act(() => result.current.play());
  expect(audio.heard()).toEqual(['file:///clip.m4a']);
});

test.each([
  ['the app', () => setInFront(false)],
  ['its screen', ({ unmount }) => unmount()],
])('a clip that arrives after %s was left is not played', async (_what, leave) => {
  let arrive;
  const player = playerOf(() => new Promise((resolve) => (arrive = resolve)));
  const playing = player.result.current.play();
  leave(player);
  arrive('file:///clip.m4a');
  await act(() => playing);
  expect(audio.heard()).toEqual([]);
});

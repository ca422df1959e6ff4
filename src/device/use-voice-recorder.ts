import { MAX_CLIP_SECONDS } from '@pataca/domain';
import { RecordingPresets, setAudioModeAsync, useAudioRecorder, type RecordingOptions } from 'expo-audio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { usePhone } from './use-phone';
import { useQuietWhile } from './use-quiet-while';

// The high-quality preset is the one that is AAC in MP4 on both platforms.
const VOICE: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};
const CHECK_EVERY_MS = 100;
const QUIETEST_DECIBELS = -60;
const SILENT_DECIBELS = -100;

export interface RecordedClip {
  uri: string | null;
  seconds: number;
  /** False when the microphone gave nothing but silence, as it does while another app holds it. */
  heard: boolean;
}

export interface VoiceRecorder {
  /** Null unless recording. `level` runs from 0 to 1. */
  progress: { seconds: number; level: number } | null;
  start: () => Promise<void>;
  stop: () => Promise<void>;
}

export function useVoiceRecorder(onRecorded: (clip: RecordedClip) => void): VoiceRecorder {
  const { signals, narrator } = usePhone();
  const recorder = useAudioRecorder(VOICE);
  const running = useRef(false);
  const heard = useRef(false);
  const [progress, setProgress] = useState<VoiceRecorder['progress']>(null);

  async function start(): Promise<void> {
    narrator.hush();
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    // With options iOS records to a new file. Without them it writes over the last one.
    await recorder.prepareToRecordAsync(VOICE);
    try {
      recorder.record();
    } catch (error) {
      // Android refuses to prepare again until it is stopped.
      await recorder.stop();
      throw error;
    }
    running.current = true;
    heard.current = false;
    setProgress({ seconds: 0, level: 0 });
  }

  async function stop(): Promise<void> {
    if (!running.current) return;
    running.current = false;
    const seconds = Math.max(recorder.getStatus().durationMillis / 1000, progress?.seconds ?? 0);
    const uri = await recorder.stop().then(
      () => recorder.uri,
      () => null,
    );
    // While recording is allowed, iOS plays through the earpiece.
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
    setProgress(null);
    onRecorded({ uri, seconds: Math.min(seconds, MAX_CLIP_SECONDS), heard: heard.current });
  }

  const keepWhatThereIs = useEffectEvent(() => void stop());
  const recording = progress !== null;
  useQuietWhile(recording);
  useEffect(() => {
    if (!recording) return;
    const timer = setInterval(() => {
      if (!running.current) return;
      const { isRecording, durationMillis, metering = QUIETEST_DECIBELS } = recorder.getStatus();
      if (metering > SILENT_DECIBELS) heard.current = true;
      // A phone call pauses the recorder, and would resume it unasked.
      if (!isRecording || durationMillis >= MAX_CLIP_SECONDS * 1000) return keepWhatThereIs();
      setProgress({ seconds: durationMillis / 1000, level: Math.max(0, 1 - metering / QUIETEST_DECIBELS) });
    }, CHECK_EVERY_MS);
    const stopWatching = signals.onForeground((inFront) => !inFront && keepWhatThereIs());
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [recording, recorder, signals]);

  return { progress, start, stop };
}

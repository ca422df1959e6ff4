import { createAudioPlayer, setAudioModeAsync, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { useEffect, useRef, useState } from 'react';

import { usePhone } from './use-phone';
import { useQuietWhile } from './use-quiet-while';

/** Holds the one player that may be heard. */
const speaker = new Set<AudioPlayer>();

export function silenceClips(): void {
  speaker.forEach((player) => player.pause());
  speaker.clear();
}

interface OpenClip {
  player: AudioPlayer;
  close: () => void;
}

function openClip(uri: string, onStatus: (status: AudioStatus) => void): OpenClip {
  // Otherwise iOS ends the audio session just after a pause, and with it a recording that has begun since.
  const player = createAudioPlayer({ uri }, { updateInterval: 100, keepAudioSessionActive: true });
  const updates = player.addListener('playbackStatusUpdate', onStatus);
  return {
    player,
    close() {
      speaker.delete(player);
      updates.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
}

interface ClipPlayback {
  playing: boolean;
  elapsedSeconds: number;
  play: () => Promise<void>;
  pause: () => void;
}

const UNPLAYED = { playing: false, currentTime: 0, duration: 0, didJustFinish: false };

/** `locate` gives the clip's local address, and is first called when it is played. */
export function useClipPlayback(locate: () => Promise<string>): ClipPlayback {
  const { signals, narrator } = usePhone();
  const [{ playing, currentTime, didJustFinish, duration }, setStatus] = useState(UNPLAYED);
  const clip = useRef<OpenClip | null>(null);
  const wanted = useRef(false);
  const atEnd = didJustFinish || (duration > 0 && currentTime >= duration);
  useQuietWhile(playing && !atEnd);

  useEffect(() => {
    function close(): void {
      wanted.current = false;
      clip.current?.close();
      clip.current = null;
      setStatus(UNPLAYED);
    }
    // Pausing would not do: when the app returns, expo-audio plays on before the lock is drawn.
    const stopWatching = signals.onForeground((inFront) => !inFront && close());
    return () => {
      stopWatching();
      close();
    };
  }, [signals]);

  async function play(): Promise<void> {
    wanted.current = true;
    const uri = await locate();
    await setAudioModeAsync({
      allowsRecording: false,
      playsInSilentMode: true,
      shouldRouteThroughEarpiece: false,
    });
    if (atEnd) await clip.current?.player.seekTo(0);
    // The screen or the app may have been left during the download.
    if (!wanted.current) return;
    narrator.hush();
    silenceClips();
    clip.current = clip.current ?? openClip(uri, setStatus);
    speaker.add(clip.current.player);
    clip.current.player.play();
  }

  return {
    playing: playing && !atEnd,
    elapsedSeconds: atEnd ? 0 : currentTime,
    play,
    pause: () => clip.current?.player.pause(),
  };
}

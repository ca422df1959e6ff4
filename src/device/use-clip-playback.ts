import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus, type AudioPlayer } from 'expo-audio';
import { useEffect, useRef } from 'react';

import { useIsMounted } from '@/hooks/use-is-mounted';

/** Holds the one player that may be heard. */
const speaker = new Set<AudioPlayer>();

export function silenceClips(): void {
  speaker.forEach((player) => player.pause());
  speaker.clear();
}

interface ClipPlayback {
  playing: boolean;
  elapsedSeconds: number;
  play: () => Promise<void>;
  pause: () => void;
}

/** `locate` gives the clip's local address, and is first called when it is played. */
export function useClipPlayback(locate: () => Promise<string>): ClipPlayback {
  // Otherwise iOS ends the audio session just after a pause, and with it a recording that has begun since.
  const player = useAudioPlayer(null, { updateInterval: 100, keepAudioSessionActive: true });
  const { playing, currentTime, didJustFinish, duration } = useAudioPlayerStatus(player);
  const isMounted = useIsMounted();
  const loaded = useRef(false);
  const atEnd = didJustFinish || (duration > 0 && currentTime >= duration);

  useEffect(() => () => void speaker.delete(player), [player]);

  async function play(): Promise<void> {
    const uri = loaded.current ? null : await locate();
    await setAudioModeAsync({
      allowsRecording: false,
      playsInSilentMode: true,
      shouldRouteThroughEarpiece: false,
    });
    // The player is released with its screen, which may have closed during the download.
    if (!isMounted()) return;
    silenceClips();
    speaker.add(player);
    if (uri) player.replace({ uri });
    else if (atEnd) await player.seekTo(0);
    loaded.current = true;
    player.play();
  }

  return {
    playing: playing && !atEnd,
    elapsedSeconds: atEnd ? 0 : currentTime,
    play,
    pause: () => player.pause(),
  };
}

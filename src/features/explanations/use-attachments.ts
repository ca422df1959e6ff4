import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { silenceClips } from '@/device/use-clip-playback';
import { useDevicePermission } from '@/device/use-device-permission';
import { useVoiceRecorder, type VoiceRecorder } from '@/device/use-voice-recorder';
import { useTask } from '@/hooks/use-task';
import type { Attachments } from '@/store/drafts.slice';

const SHORTEST_CLIP_SECONDS = 0.8;

export interface AttachmentDraft extends Attachments {
  changed: boolean;
  microphoneRefused: boolean;
  voiceTrouble: 'tooShort' | 'microphoneBusy' | 'microphoneRefused' | null;
  recording: VoiceRecorder['progress'];
  record: () => void;
  set: (attachments: Partial<Attachments>) => void;
  /** Stops a recording under way, so that tapping Send in mid-sentence keeps it. */
  finish: () => Promise<Attachments>;
}

/** Call it above the Page, so that what was recorded outlasts the lock. */
export function useAttachments({ audio, photo }: Attachments): AttachmentDraft {
  const microphone = useDevicePermission('microphone');
  const starting = useTask();
  const [draft, setDraft] = useState({ audio, photo, changed: false });
  const latest = useRef(draft);
  const [tooShort, setTooShort] = useState(false);
  const [wanted, setWanted] = useState(audio !== null);

  function set(attachments: Partial<Attachments>): void {
    latest.current = { ...latest.current, ...attachments, changed: true };
    setDraft(latest.current);
  }

  const recorder = useVoiceRecorder(({ uri, seconds, heard }) => {
    if (uri && heard && seconds >= SHORTEST_CLIP_SECONDS) set({ audio: { uri, seconds } });
    else setTooShort(true);
  });

  // Under another screen it would go on recording unseen.
  const covered = !useIsFocused() && recorder.progress !== null;
  const stop = useEffectEvent(() => void recorder.stop());
  useEffect(() => {
    if (covered) stop();
  }, [covered]);

  async function record(): Promise<void> {
    Keyboard.dismiss();
    silenceClips();
    setTooShort(false);
    setWanted(true);
    if (await microphone.ask()) await recorder.start();
  }

  function voiceTrouble(): AttachmentDraft['voiceTrouble'] {
    if (microphone.refused) return wanted ? 'microphoneRefused' : null;
    if (starting.problem) return 'microphoneBusy';
    return tooShort ? 'tooShort' : null;
  }

  return {
    ...draft,
    changed: draft.changed || recorder.progress !== null,
    microphoneRefused: microphone.refused,
    voiceTrouble: voiceTrouble(),
    recording: recorder.progress,
    record: () => starting.run(record),
    set,
    finish: () => recorder.stop().then(() => latest.current),
  };
}

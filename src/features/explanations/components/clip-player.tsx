import type { ReactNode } from 'react';

import { IconButton } from '@/components/icon-button';
import { ProblemNotice } from '@/components/notice';
import { useClipPlayback } from '@/device/use-clip-playback';
import { locateAttachment } from '@/features/outbox/locate-attachment';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import type { Attachment } from '@/store/drafts.slice';
import { usePhoneDispatch } from '@/store/hooks';

import { SoundBar } from './sound-bar';

/** Give it the clip's key, so that another clip gets a new player. */
export function ClipPlayer({ clip }: { clip: Attachment }): ReactNode {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const task = useTask();
  const { playing, elapsedSeconds, play, pause } = useClipPlayback(() =>
    dispatch(locateAttachment('audio', clip)),
  );
  const seconds = Math.max(1, clip.seconds ?? 0);

  return (
    <>
      <SoundBar
        label={t.explanations.progress}
        share={elapsedSeconds / seconds}
        seconds={elapsedSeconds > 0 ? elapsedSeconds : Math.round(seconds)}
      >
        <IconButton
          icon={playing ? 'pause' : 'play'}
          label={playing ? t.explanations.pause : t.explanations.play}
          fill="accent"
          ink="onAccent"
          disabled={task.busy}
          onPress={playing ? pause : () => task.run(play)}
        />
      </SoundBar>
      <ProblemNotice problem={task.problem} />
    </>
  );
}

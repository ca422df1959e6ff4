import { useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Panel, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Shortcuts, type Shortcut } from '@/components/shortcuts';
import { useDevicePermission } from '@/device/use-device-permission';
import type { ToldTrouble } from '@/features/outbox/use-trouble';
import { useTexts } from '@/i18n/use-texts';

import type { AttachmentDraft } from '../use-attachments';

import { AttachedMedia } from './attached-media';
import { PhotoCamera } from './photo-camera';
import { SoundBar } from './sound-bar';

interface Props {
  draft: AttachmentDraft;
  /** Why one of its files didn't go the last time. */
  trouble: ToldTrouble | null;
}

/** Voice and photo, for a request and for an explanation alike. */
export function AttachmentComposer({ draft, trouble }: Props): ReactNode {
  const { explanations: words, outbox } = useTexts();
  const camera = useDevicePermission('camera');
  const [cameraOpen, setCameraOpen] = useState(false);
  const { audio, photo, recording } = draft;
  const openCamera = (): void => void draft.finish().then(camera.ask).then(setCameraOpen);

  function takePhoto(uri: string): void {
    draft.set({ photo: { uri, seconds: null } });
    setCameraOpen(false);
  }

  const removeClip = {
    icon: 'trash',
    label: words.removeClip,
    onPress: () => draft.set({ audio: null }),
  } as const;
  const offers: Shortcut[] = [];
  if (!audio && !recording && !draft.microphoneRefused)
    offers.push({ icon: 'microphone', label: words.speak, onPress: draft.record });
  if (!photo && !camera.refused) offers.push({ icon: 'camera', label: words.takePhoto, onPress: openCamera });

  return (
    <>
      {trouble?.file && (
        <Notice
          icon={trouble.file === 'audio' ? 'microphone' : 'camera'}
          ink="waiting"
          title={trouble.title}
          text={outbox.otherFile[trouble.file]}
        />
      )}
      {recording && (
        <Panel>
          <SoundBar
            label={words.recording}
            ink="danger"
            height={12}
            share={recording.level}
            seconds={recording.seconds}
          >
            <IconButton
              icon="stop"
              label={words.stop}
              fill="danger"
              ink="card"
              onPress={() => void draft.finish()}
            />
          </SoundBar>
        </Panel>
      )}
      {audio && !recording && (
        <Panel gap="sm">
          <AttachedMedia audio={audio} />
          <Row gap="sm">
            {draft.microphoneRefused ? (
              <Button grow look="danger" {...removeClip} />
            ) : (
              <>
                <Button
                  grow
                  look="tonal"
                  icon="microphone"
                  label={words.recordAgain}
                  onPress={draft.record}
                />
                <IconButton ink="danger" {...removeClip} />
              </>
            )}
          </Row>
        </Panel>
      )}
      {offers.length > 0 && <Shortcuts items={offers} />}
      {draft.voiceTrouble && <Notice icon="microphone" ink="danger" text={words[draft.voiceTrouble]} />}
      {photo && (
        <Panel gap="sm">
          <AttachedMedia photo={photo} />
          <Button
            look="danger"
            icon="trash"
            label={words.removePhoto}
            onPress={() => draft.set({ photo: null })}
          />
        </Panel>
      )}
      {camera.refused && <Notice icon="camera" ink="waiting" text={words.cameraRefused} />}
      {cameraOpen && <PhotoCamera onPhoto={takePhoto} onClose={() => setCameraOpen(false)} />}
    </>
  );
}

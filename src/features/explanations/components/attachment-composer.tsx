import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { PictureTile } from '@/components/picture-tile';
import { gaps } from '@/constants/tokens';
import { useDevicePermission } from '@/device/use-device-permission';
import type { ToldTrouble } from '@/features/outbox/use-trouble';
import { useTexts } from '@/i18n/use-texts';

import type { AttachmentDraft } from '../use-attachments';
import { usePictureLayout } from '../use-picture-layout';

import { AudienceNotice } from './audience-notice';
import { PhotoCamera } from './photo-camera';
import { PhotoFrame } from './photo-frame';
import { VoicePanel } from './voice-panel';

const THUMBNAIL_HEIGHT = 104;

interface Props {
  draft: AttachmentDraft;
  /** Why one of its files didn't go the last time. */
  trouble: ToldTrouble | null;
}

/** Voice and photo, for a request and for an explanation alike. Each appears where its tile was. */
export function AttachmentComposer({ draft, trouble }: Props): ReactNode {
  const { explanations: words, outbox } = useTexts();
  const { size } = usePictureLayout();
  const camera = useDevicePermission('camera');
  const [cameraOpen, setCameraOpen] = useState(false);
  const { audio, photo, recording } = draft;
  const openCamera = (): void => void draft.finish().then(camera.ask).then(setCameraOpen);

  function takePhoto(uri: string): void {
    draft.set({ photo: { uri, seconds: null } });
    setCameraOpen(false);
  }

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
      {(audio ?? photo) && draft.changed && <AudienceNotice kind={audio ? 'audio' : 'photo'} />}
      <VoicePanel draft={draft} />
      <Row gap="sm" style={styles.tiles}>
        {!audio && !recording && !draft.microphoneRefused && (
          <Column grow>
            {/* It says nothing, or the recording would hear it. */}
            <PictureTile name="microphone" size={size} label={words.speak} says="" onPress={draft.record} />
          </Column>
        )}
        {!photo && !camera.refused && (
          <Column grow>
            <PictureTile name="camera" size={size} label={words.takePhoto} onPress={openCamera} />
          </Column>
        )}
        {photo && (
          <Column grow>
            <PhotoFrame photo={photo} height={THUMBNAIL_HEIGHT} />
            <View style={styles.corner}>
              <IconButton
                icon="trash"
                fill="card"
                label={words.removePhoto}
                onPress={() => draft.set({ photo: null })}
              />
            </View>
          </Column>
        )}
      </Row>
      {draft.voiceTrouble && <Notice icon="microphone" ink="danger" text={words[draft.voiceTrouble]} />}
      {camera.refused && <Notice icon="camera" ink="waiting" text={words.cameraRefused} />}
      {cameraOpen && <PhotoCamera onPhoto={takePhoto} onClose={() => setCameraOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  corner: { position: 'absolute', top: gaps.xs, right: gaps.xs },
});

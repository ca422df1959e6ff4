import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Drawing } from '@/components/drawing';
import { IconButton } from '@/components/icon-button';
import { Column, Panel, Row } from '@/components/layout';
import { corners, gaps } from '@/constants/tokens';
import { useTexts } from '@/i18n/use-texts';

import type { AttachmentDraft } from '../use-attachments';

import { AttachedMedia } from './attached-media';
import { SoundBar } from './sound-bar';

/** The recording under way, or the clip that it left. */
export function VoicePanel({ draft }: { draft: AttachmentDraft }): ReactNode {
  const words = useTexts().explanations;
  const { audio, recording } = draft;

  if (recording)
    return (
      <Panel gap="xs" style={styles.panel}>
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
        <Row gap="sm" style={styles.prompt}>
          <Drawing name="microphone" size={28} />
          <AppText kind="smallStrong">{words.listening}</AppText>
        </Row>
      </Panel>
    );

  return (
    audio && (
      <Panel style={styles.panel}>
        <Row gap="none">
          <Column grow gap="sm">
            <AttachedMedia audio={audio} />
          </Column>
          {!draft.microphoneRefused && (
            <IconButton icon="microphone" label={words.recordAgain} onPress={draft.record} />
          )}
          <IconButton icon="trash" label={words.removeClip} onPress={() => draft.set({ audio: null })} />
        </Row>
      </Panel>
    )
  );
}

const styles = StyleSheet.create({
  panel: { padding: gaps.sm, borderRadius: corners.hero },
  prompt: { justifyContent: 'center' },
});

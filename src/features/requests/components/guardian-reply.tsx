import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Drawing } from '@/components/drawing';
import { Column, Panel } from '@/components/layout';
import { SpeakerButton } from '@/components/speaker-button';
import { corners, gaps } from '@/constants/tokens';

import type { ShownRequest } from '../shown-request';

export function GuardianReply({ request }: { request: ShownRequest }): ReactNode {
  const reply = request.onServer?.guardianReply;
  if (!reply) return null;
  return (
    <Panel fill="hero" style={styles.reply}>
      <Drawing name="message" size={32} />
      <Column grow>
        <AppText>{reply}</AppText>
      </Column>
      <SpeakerButton says={reply} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  reply: { flexDirection: 'row', alignItems: 'center', padding: gaps.sm, borderRadius: corners.row },
});

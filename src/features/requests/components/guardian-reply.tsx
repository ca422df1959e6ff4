import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Drawing } from '@/components/drawing';
import { Column } from '@/components/layout';
import { SpeakerButton } from '@/components/speaker-button';
import { TintedCard } from '@/components/tinted-card';
import { corners, gaps } from '@/constants/tokens';

import type { ShownRequest } from '../shown-request';

export function GuardianReply({ request }: { request: ShownRequest }): ReactNode {
  const reply = request.onServer?.guardianReply;
  if (!reply) return null;
  return (
    <TintedCard ink="pink" style={styles.reply}>
      <Drawing name="message" size={32} />
      <Column grow>
        <AppText>{reply}</AppText>
      </Column>
      <SpeakerButton says={reply} />
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  reply: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.md,
    padding: gaps.sm,
    borderRadius: corners.row,
  },
});

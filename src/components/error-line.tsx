import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gaps } from '@/constants/tokens';
import { useErrorInView } from '@/hooks/use-error-in-view';
import { useReadAloud } from '@/hooks/use-read-aloud';

import { AppText } from './app-text';
import { SpeakerButton } from './speaker-button';

export function ErrorLine(text: ComponentProps<typeof AppText> & { children?: string | null }): ReactNode {
  useReadAloud(text.children);
  return (
    <View
      collapsable={false}
      ref={useErrorInView(text.children)}
      style={[styles.line, text.centred && styles.centred]}
    >
      <AppText role="alert" kind="small" ink="danger" {...text} />
      {text.children ? <SpeakerButton says={text.children} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: gaps.sm },
  centred: { justifyContent: 'center' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gaps, TOUCH_TARGET } from '@/constants/tokens';
import { goBack } from '@/hooks/go-back';
import { useAppStatus } from '@/hooks/use-app-status';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import type { Sentences } from '@/hooks/use-speech';
import { useTexts } from '@/i18n/use-texts';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { SpeakerButton } from './speaker-button';

export interface TitleBarProps {
  title?: string;
  /** `back` for a pushed screen and `close` for a modal one. A tab has neither. */
  exit?: 'back' | 'close';
  onExit?: () => void;
  mark?: ReactNode;
  action?: ReactNode;
  /** What the screen shows and what can be done on it, for an early reader's speaker button. */
  says?: Sentences;
}

export function TitleBar({ title, exit, onExit, mark, action, says = title }: TitleBarProps): ReactNode {
  const t = useTexts();
  const { offlineNotice } = useAppStatus();
  useHardwareBack(onExit);
  return (
    <Row gap="sm" style={[styles.bar, !exit && styles.tab]}>
      {exit ? <IconButton icon={exit} label={t.common[exit]} onPress={onExit ?? goBack} /> : mark}
      <AppText
        role={title ? 'heading' : undefined}
        kind={exit ? 'heading' : 'title'}
        centred={exit !== undefined}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </AppText>
      <Row gap="xs" style={styles.action}>
        {action && <View style={styles.shrinks}>{action}</View>}
        {says ? (
          <SpeakerButton
            ofScreen
            says={[says, offlineNotice && t.pictures.offline].flat()}
            style={styles.speaker}
          />
        ) : null}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 64, paddingHorizontal: gaps.xs, paddingVertical: gaps.xs },
  tab: { paddingLeft: gaps.lg },
  title: { flex: 1 },
  action: { minWidth: TOUCH_TARGET, maxWidth: '50%' },
  shrinks: { flexShrink: 1 },
  speaker: { marginRight: gaps.md },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProblemCode } from '@/api/problem';
import type { Emblem, Glyph } from '@/constants/icons';
import { corners, gaps, tintOf, type Ink } from '@/constants/tokens';
import { useErrorInView } from '@/hooks/use-error-in-view';
import { usePalette } from '@/hooks/use-palette';
import { useReadAloud } from '@/hooks/use-read-aloud';
import { useTexts } from '@/i18n/use-texts';

import { AppText } from './app-text';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { SpeakerButton } from './speaker-button';

interface Props {
  text: string;
  title?: string;
  detail?: string;
  onDismiss?: () => void;
  icon?: Glyph;
  ink?: Ink;
  /** Actions, under the text. */
  children?: ReactNode;
}

export function Notice({
  text,
  title,
  detail,
  icon = 'info',
  ink = 'accent',
  onDismiss,
  children,
}: Props): ReactNode {
  const t = useTexts();
  const backgroundColor = tintOf(usePalette()[ink]);
  useReadAloud(ink === 'danger' && text);
  return (
    <View
      ref={useErrorInView(ink === 'danger' && text)}
      role={ink === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor }]}
    >
      <Row>
        <Icon name={icon} ink={ink} />
        <Column grow>
          {title && (
            <AppText kind="strong" ink={ink}>
              {title}
            </AppText>
          )}
          <AppText kind="small">{text}</AppText>
          {detail && <AppText kind="detail">{detail}</AppText>}
        </Column>
        <SpeakerButton says={[title, text, detail]} />
        {onDismiss && <IconButton icon="close" label={t.commands.dismiss} onPress={onDismiss} />}
      </Row>
      {children}
    </View>
  );
}

export function ProblemNotice({
  problem,
  ...notice
}: Pick<Props, 'title' | 'children'> & { problem?: ProblemCode | null }): ReactNode {
  const t = useTexts();
  const undecided = problem === 'checking' || problem === 'unconfirmed';
  const look: Emblem = undecided ? { icon: 'clock', ink: 'waiting' } : { icon: 'alert', ink: 'danger' };
  return problem && <Notice {...look} text={t.common.problems[problem]} {...notice} />;
}

const styles = StyleSheet.create({ notice: { gap: gaps.md, padding: gaps.md, borderRadius: corners.row } });

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Glyph } from '@/constants/icons';
import { gaps, type Ink } from '@/constants/tokens';
import { useAppStatus } from '@/hooks/use-app-status';
import { useIsTallScreen } from '@/hooks/use-is-tall-screen';
import type { Sentences } from '@/hooks/use-speech';

import { AppText } from './app-text';
import { IconTile } from './icon-tile';
import { Column } from './layout';
import { Sayable } from './sayable';

interface Props {
  icon: Glyph;
  ink?: Ink;
  title: string;
  detail?: string;
  /** What the picture says to an early reader, in place of the words under it. */
  says?: Sentences;
  children?: ReactNode;
}

/** A large icon over a line or two: an empty list, a result, the head of a detail page. */
export function Spotlight({ icon, ink = 'accent', title, detail, says, children }: Props): ReactNode {
  const { forChild, earlyReader } = useAppStatus();
  const childSize = useIsTallScreen() ? 168 : 112;
  const tile = <IconTile icon={icon} ink={ink} size={forChild ? childSize : 64} />;
  return (
    <Column centred gap="sm" style={styles.spotlight}>
      {earlyReader ? <Sayable says={says ?? [title, detail]}>{tile}</Sayable> : tile}
      <AppText role="heading" kind={forChild ? 'title' : 'heading'} centred>
        {title}
      </AppText>
      {detail && (
        <AppText kind={forChild ? 'lead' : 'body'} ink={forChild ? 'text' : 'quiet'} centred>
          {detail}
        </AppText>
      )}
      {children && (
        <Column centred gap="sm" style={[styles.more, forChild && styles.close]}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  spotlight: { paddingVertical: gaps.lg, paddingHorizontal: gaps.sm },
  more: { marginTop: gaps.sm, maxWidth: '100%' },
  close: { marginTop: 0 },
});

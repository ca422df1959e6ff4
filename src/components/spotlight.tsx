import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Glyph } from '@/constants/icons';
import { gaps, type Ink } from '@/constants/tokens';
import { useAppStatus } from '@/hooks/use-app-status';
import { useIsTallScreen } from '@/hooks/use-is-tall-screen';

import { AppText } from './app-text';
import { IconTile } from './icon-tile';
import { Column } from './layout';

interface Props {
  icon: Glyph;
  ink?: Ink;
  title: string;
  detail?: string;
  children?: ReactNode;
}

/** A large icon over a line or two: an empty list, a result, the head of a detail page. */
export function Spotlight({ icon, ink = 'accent', title, detail, children }: Props): ReactNode {
  const { forChild } = useAppStatus();
  const childSize = useIsTallScreen() ? 168 : 112;
  return (
    <Column centred gap="sm" style={styles.spotlight}>
      <IconTile icon={icon} ink={ink} size={forChild ? childSize : 64} />
      <AppText role="heading" kind={forChild ? 'title' : 'heading'} centred>
        {title}
      </AppText>
      {detail && (
        <AppText ink={forChild ? 'text' : 'quiet'} centred>
          {detail}
        </AppText>
      )}
      {children && (
        <Column centred gap="sm" style={styles.more}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  spotlight: { paddingVertical: gaps.lg, paddingHorizontal: gaps.sm },
  more: { marginTop: gaps.sm, maxWidth: '100%' },
});

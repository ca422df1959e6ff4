import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DrawingName } from '@/constants/drawings';
import type { Glyph } from '@/constants/icons';
import { corners, gaps, type Ink } from '@/constants/tokens';
import { useAppStatus } from '@/hooks/use-app-status';
import { useIsTallScreen } from '@/hooks/use-is-tall-screen';
import { usePalette } from '@/hooks/use-palette';
import type { Sentences } from '@/hooks/use-speech';

import { AppText } from './app-text';
import { Drawing } from './drawing';
import { IconTile } from './icon-tile';
import { Column } from './layout';
import { Sayable } from './sayable';

interface Props {
  icon: Glyph;
  ink?: Ink;
  /** On the icon's corner, for what the icon alone would not tell a child who can't read. */
  sign?: DrawingName;
  title: string;
  detail?: string;
  /** What the picture says to an early reader, in place of the words under it. */
  says?: Sentences;
  children?: ReactNode;
}

/** A large icon over a line or two: an empty list, a result, the head of a detail page. */
export function Spotlight({ icon, ink = 'accent', sign, title, detail, says, children }: Props): ReactNode {
  const { forChild, earlyReader } = useAppStatus();
  const backgroundColor = usePalette().card;
  const large = useIsTallScreen() && forChild;
  const tight = forChild && !large;
  const size = large ? 168 : tight ? 104 : 64;
  const tile = (
    <View>
      <IconTile icon={icon} ink={ink} size={size} />
      {sign && (
        <View style={[styles.sign, { backgroundColor }]}>
          <Drawing name={sign} size={size * 0.3} />
        </View>
      )}
    </View>
  );
  return (
    <Column centred gap="sm" style={[styles.spotlight, tight && styles.tight]}>
      {earlyReader ? <Sayable says={says ?? [title, detail]}>{tile}</Sayable> : tile}
      <AppText role="heading" kind={forChild ? 'title' : 'heading'} centred style={tight && styles.smaller}>
        {title}
      </AppText>
      {detail && (
        <AppText
          kind={large ? 'lead' : 'body'}
          ink={forChild ? 'text' : 'quiet'}
          centred
          style={large && styles.inset}
        >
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
  tight: { paddingVertical: 0 },
  smaller: { fontSize: 22, lineHeight: 30 },
  inset: { paddingHorizontal: gaps.xl },
  sign: { position: 'absolute', right: -gaps.md, bottom: 0, padding: gaps.sm, borderRadius: corners.round },
  more: { marginTop: gaps.sm, maxWidth: '100%' },
  close: { marginTop: 0 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DrawingName } from '@/constants/drawings';
import { corners, gaps, tintOf, type Ink } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { useScaledWidth } from '@/hooks/use-scaled-width';
import { joinSentences, type Sentences } from '@/hooks/use-speech';

import { CountBadge } from './count-badge';
import { Drawing } from './drawing';
import { Column } from './layout';
import { Touchable } from './touchable';

interface Props {
  picture: DrawingName;
  ink: Ink;
  count: number;
  /** With less room than this it takes a line of its own. */
  narrowest: number;
  says: Sentences;
  onPress: () => void;
  children: ReactNode;
}

/** Something that awaits a child's look. It shares a wrapping row with its like. */
export function PromptTile({ picture, ink, count, narrowest, children, ...touchable }: Props): ReactNode {
  const look = { backgroundColor: tintOf(usePalette()[ink]), flexBasis: useScaledWidth(narrowest) };
  return (
    <Touchable aria-label={joinSentences(touchable.says)} style={[styles.tile, look]} {...touchable}>
      <View>
        <Drawing name={picture} size={36} />
        <View style={styles.count}>
          <CountBadge count={count} />
        </View>
      </View>
      <Column grow>{children}</Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.md,
    paddingVertical: gaps.sm,
    paddingLeft: gaps.md,
    paddingRight: gaps.sm,
    borderRadius: corners.hero,
  },
  count: { position: 'absolute', bottom: -gaps.xs, right: -gaps.sm },
});

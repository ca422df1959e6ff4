import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/app-text';
import { Choice } from '@/components/choice';
import { IconTile } from '@/components/icon-tile';
import { Panel } from '@/components/layout';
import { CATEGORY_EMBLEMS } from '@/constants/icons';
import { corners, gaps } from '@/constants/tokens';
import { useTexts } from '@/i18n/use-texts';

const WISHES = [
  ['snack', CATEGORY_EMBLEMS.snack_bars],
  ['book', CATEGORY_EMBLEMS.stationery_books],
  ['toy', CATEGORY_EMBLEMS.toys_games],
  ['outing', CATEGORY_EMBLEMS.entertainment],
  ['transport', CATEGORY_EMBLEMS.transport],
  ['gift', { icon: 'gift', ink: 'red' }],
] as const;

/** Pictures that fill in the reason. What the child wrote stays, after the picture's word. */
export function WishChips({
  reason,
  onChange,
}: {
  reason: string;
  onChange: (reason: string) => void;
}): ReactNode {
  const { wishes, whatFor } = useTexts().requests;
  const flexBasis = useWindowDimensions().fontScale > 1.1 ? '45%' : '30%';
  const chosenWord = Object.values(wishes).find((word) => word === reason.split(/[\s:]/)[0]);
  const ownWords = reason.slice(chosenWord?.length).replace(/^:/, '').trim();

  return (
    <Panel role="radiogroup" aria-label={whatFor} gap="xs" style={styles.grid}>
      {WISHES.map(([wish, emblem]) => (
        <Choice
          key={wish}
          label={wishes[wish]}
          chosen={wishes[wish] === chosenWord}
          onPress={() => onChange(ownWords ? `${wishes[wish]}: ${ownWords}` : wishes[wish])}
          style={[styles.chip, { flexBasis }]}
        >
          <IconTile {...emblem} size={46} />
          <AppText kind="smallStrong" centred maxFontSizeMultiplier={1.6}>
            {wishes[wish]}
          </AppText>
        </Choice>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: gaps.sm },
  chip: {
    flexGrow: 1,
    flexDirection: 'column',
    gap: gaps.xs,
    paddingHorizontal: 0,
    paddingVertical: gaps.xs,
    borderRadius: corners.row,
  },
});

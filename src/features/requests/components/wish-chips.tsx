import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Choice } from '@/components/choice';
import { IconTile } from '@/components/icon-tile';
import { Panel } from '@/components/layout';
import { corners, gaps } from '@/constants/tokens';
import { useTileBasis } from '@/hooks/use-tile-basis';
import { useTexts } from '@/i18n/use-texts';

import { splitReason, WISH_EMBLEMS, WISHES } from '../wishes';

/** Pictures that fill in the reason. What the child wrote stays, after the picture's word. */
export function WishChips({
  reason,
  onChange,
}: {
  reason: string;
  onChange: (reason: string) => void;
}): ReactNode {
  const { wishes, whatFor } = useTexts().requests;
  const flexBasis = useTileBasis();
  const { wish: chosen, ownWords } = splitReason(reason);

  return (
    <Panel role="radiogroup" aria-label={whatFor} gap="xs" style={styles.grid}>
      {WISHES.map((wish) => (
        <Choice
          key={wish}
          label={wishes[wish]}
          chosen={wish === chosen}
          onPress={() => onChange(ownWords ? `${wishes[wish]}: ${ownWords}` : wishes[wish])}
          style={[styles.chip, { flexBasis }]}
        >
          <IconTile {...WISH_EMBLEMS[wish]} size={46} />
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

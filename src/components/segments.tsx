import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DrawingName } from '@/constants/drawings';
import { corners, gaps } from '@/constants/tokens';
import { useAppStatus } from '@/hooks/use-app-status';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';
import { Drawing } from './drawing';
import { Touchable } from './touchable';

interface Props<Option extends string> {
  labels: Record<Option, string>;
  /** Shown to a child, over the labels. */
  pictures?: Record<Option, DrawingName>;
  chosen: Option;
  onChoose: (option: Option) => void;
}

export function Segments<Option extends string>({
  labels,
  pictures,
  chosen,
  onChoose,
}: Props<Option>): ReactNode {
  const backgroundColor = usePalette().card;
  const { forChild } = useAppStatus();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor }]}>
      {(Object.keys(labels) as Option[]).map((option) => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === chosen}
          fill={option === chosen ? 'accent' : undefined}
          says={labels[option]}
          onPress={() => onChoose(option)}
          style={styles.segment}
        >
          {forChild && pictures && <Drawing name={pictures[option]} size={28} />}
          <AppText
            kind="smallStrong"
            ink={option === chosen ? 'onAccent' : 'quiet'}
            centred
            maxFontSizeMultiplier={1.4}
          >
            {labels[option]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: gaps.xs, borderRadius: corners.card },
  segment: { flex: 1, alignItems: 'center', paddingVertical: gaps.xs, borderRadius: corners.row },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corners, gaps } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';
import { Touchable } from './touchable';

interface Props<Option extends string> {
  labels: Record<Option, string>;
  chosen: Option;
  onChoose: (option: Option) => void;
}

export function Segments<Option extends string>({ labels, chosen, onChoose }: Props<Option>): ReactNode {
  const backgroundColor = usePalette().card;
  return (
    <View role="tablist" style={[styles.track, { backgroundColor }]}>
      {(Object.keys(labels) as Option[]).map((option) => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === chosen}
          fill={option === chosen ? 'accent' : undefined}
          onPress={() => onChoose(option)}
          style={styles.segment}
        >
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
  segment: { flex: 1, alignItems: 'center', borderRadius: corners.row },
});

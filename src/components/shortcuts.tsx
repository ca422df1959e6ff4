import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Glyph } from '@/constants/icons';
import { corners, gaps, type Ink } from '@/constants/tokens';
import { useTileBasis } from '@/hooks/use-tile-basis';

import { AppText } from './app-text';
import { captionMargin } from './caption-margin';
import { Icon } from './icon';
import { Touchable } from './touchable';

const LOOKS = {
  usual: { fill: 'card', icon: 'accent', text: 'text' },
  tonal: { fill: 'hero', icon: 'accent', text: 'accent' },
  coin: { fill: 'coin', icon: 'onCoin', text: 'onCoin' },
  danger: { fill: 'card', icon: 'danger', text: 'danger' },
  disabled: { fill: 'card', icon: 'switchOff', text: 'quiet' },
} satisfies Record<string, Record<string, Ink>>;

export interface Shortcut {
  label: string;
  icon: Glyph;
  onPress: () => void;
  /** What an early reader hears on tapping it. */
  says?: string;
  look?: 'tonal' | 'coin' | 'danger';
  /** Why it can't be used now. It stays in view, with the reason under the row. */
  unavailable?: string;
}

export function Shortcuts({ items }: { items: Shortcut[] }): ReactNode {
  const flexBasis = useTileBasis();
  const reasons = [...new Set(items.flatMap(({ unavailable }) => unavailable ?? []))];
  return (
    <View style={styles.grid}>
      {items.map(({ label, icon, onPress, says, look, unavailable }) => {
        const inks = LOOKS[unavailable ? 'disabled' : (look ?? 'usual')];
        return (
          <Touchable
            key={label}
            aria-label={label}
            fill={inks.fill}
            disabled={unavailable !== undefined}
            says={says}
            onPress={onPress}
            style={[styles.tile, { flexBasis }]}
          >
            <Icon name={icon} ink={inks.icon} size={items.length < 3 ? 32 : 24} />
            <AppText
              kind={items.length < 3 ? 'strong' : 'smallStrong'}
              ink={inks.text}
              centred
              maxFontSizeMultiplier={1.5}
              style={captionMargin(label)}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
      {reasons.map((reason) => (
        <AppText key={reason} kind="detail" ink="quiet" centred style={styles.reason}>
          {reason}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: gaps.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: gaps.xs,
    paddingVertical: gaps.lg,
    borderRadius: corners.card,
  },
  reason: { width: '100%' },
});

import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Glyph } from '@/constants/icons';
import { corners, gaps, tintOf, type Ink } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

const INKS = { filled: 'onAccent', tonal: 'accent', plain: 'accent', danger: 'danger' } as const;

interface Props {
  label: string;
  onPress: () => void;
  look?: keyof typeof INKS;
  icon?: Glyph;
  disabled?: boolean;
  busy?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  look = 'filled',
  icon,
  disabled = false,
  busy = false,
  grow,
}: Props): ReactNode {
  const palette = usePalette();
  const ink: Ink = disabled ? 'quiet' : INKS[look];
  const fill = look === 'filled' && !disabled ? palette.accent : tintOf(palette[ink]);
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, look !== 'plain' && { backgroundColor: fill }, grow && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} ink={ink} size={20} />
      )}
      <AppText kind="strong" ink={ink} centred>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.sm,
    minHeight: 50,
    paddingHorizontal: gaps.lg,
    paddingVertical: gaps.sm,
    borderRadius: corners.row,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
});

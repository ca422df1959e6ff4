import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ProblemCode } from '@/api/problem';
import type { Glyph } from '@/constants/icons';
import { corners, gaps, tintOf, type Ink } from '@/constants/tokens';
import { useAppStatus } from '@/hooks/use-app-status';
import { usePalette } from '@/hooks/use-palette';
import type { Sentences } from '@/hooks/use-speech';

import { AppText } from './app-text';
import { Icon } from './icon';
import { ProblemNotice } from './notice';
import { Touchable } from './touchable';

const INKS = {
  filled: 'onAccent',
  coin: 'onCoin',
  tonal: 'accent',
  plain: 'accent',
  danger: 'danger',
} as const;
const SOLID_FILLS: Partial<Record<keyof typeof INKS, Ink>> = { filled: 'accent', coin: 'coin' };

interface Props {
  label: string;
  onPress: () => void;
  look?: keyof typeof INKS;
  icon?: Glyph;
  /** What an early reader hears on tapping it. */
  says?: Sentences;
  disabled?: boolean;
  busy?: boolean;
  /** Why the last press failed. It is shown above. */
  problem?: ProblemCode | null;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  look = 'filled',
  icon,
  says,
  disabled = false,
  busy = false,
  problem,
  grow,
}: Props): ReactNode {
  const palette = usePalette();
  const { forChild } = useAppStatus();
  const solid = SOLID_FILLS[look];
  const large = forChild && solid !== undefined;
  const ink: Ink = disabled ? 'quiet' : INKS[look];
  const fill = solid && !disabled ? palette[solid] : tintOf(palette[ink]);
  return (
    <>
      {problem && <ProblemNotice problem={problem} />}
      <Touchable
        aria-label={label}
        aria-busy={busy}
        disabled={disabled || busy}
        says={says}
        onPress={onPress}
        style={[
          styles.button,
          forChild && styles.forChild,
          large && styles.large,
          look !== 'plain' && { backgroundColor: fill },
          grow && styles.grow,
        ]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={palette[ink]} />
        ) : (
          icon && <Icon name={icon} ink={ink} size={large ? 26 : 20} />
        )}
        <AppText kind={large ? 'heading' : 'strong'} ink={ink} centred>
          {label}
        </AppText>
      </Touchable>
    </>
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
  forChild: { minHeight: 54, borderRadius: corners.card },
  large: { minHeight: 62 },
  grow: { flexGrow: 1, flexShrink: 1 },
});

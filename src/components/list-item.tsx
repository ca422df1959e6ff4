import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type PressableProps } from 'react-native';

import type { Emblem } from '@/constants/icons';
import { corners, gaps } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';
import { Icon } from './icon';
import { IconTile } from './icon-tile';
import { Column, Row } from './layout';
import { Touchable } from './touchable';

interface Props {
  title: string;
  detail?: string;
  emblem?: Emblem;
  trailing?: ReactNode;
}

export function ListItem({ title, detail, emblem, trailing }: Props): ReactNode {
  return (
    <Row>
      {emblem && <IconTile {...emblem} />}
      <Column grow>
        <AppText kind="strong">{title}</AppText>
        {detail && (
          <AppText kind="detail" ink="quiet">
            {detail}
          </AppText>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

export function ListAction({
  title,
  detail,
  emblem,
  disabled,
  trailing,
  ...pressable
}: Props & Omit<PressableProps, 'style'>): ReactNode {
  const end = trailing === undefined ? !disabled && <Icon name="next" ink="quiet" /> : trailing;
  return (
    <Touchable
      aria-label={detail ? `${title}. ${detail}` : title}
      says={title}
      disabled={disabled}
      {...pressable}
    >
      <ListItem title={title} detail={detail} emblem={emblem} trailing={end} />
    </Touchable>
  );
}

export interface SwitchProps {
  on: boolean;
  onFlip: (on: boolean) => void;
  disabled?: boolean;
  busy?: boolean;
}

function asSwitch({ on, onFlip, disabled, busy }: SwitchProps): Omit<PressableProps, 'style'> {
  return { role: 'switch', 'aria-checked': on, 'aria-busy': busy, disabled, onPress: () => onFlip(!on) };
}

function Track({ on, disabled, busy }: SwitchProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.track,
        on && styles.on,
        disabled && styles.disabled,
        { backgroundColor: on ? palette.accent : palette.switchOff },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: palette.card }]}>
        {busy && <ActivityIndicator aria-hidden color={palette.text} style={styles.spinner} />}
      </View>
    </View>
  );
}

/** The whole row is the switch. */
export function ListSwitch({
  title,
  detail,
  emblem,
  ...state
}: Omit<Props, 'trailing'> & SwitchProps): ReactNode {
  return (
    <ListAction
      {...asSwitch(state)}
      title={title}
      detail={detail}
      emblem={emblem}
      trailing={<Track {...state} />}
    />
  );
}

/** For the end of a row whose words open something else. */
export function Switch({ label, ...state }: SwitchProps & { label: string }): ReactNode {
  return (
    <Touchable aria-label={label} {...asSwitch(state)}>
      <Track {...state} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: gaps.xs, borderRadius: corners.round },
  on: { alignItems: 'flex-end' },
  disabled: { opacity: 0.45 },
  thumb: { width: 22, height: 22, justifyContent: 'center', borderRadius: corners.round },
  spinner: { transform: [{ scale: 0.75 }] },
});

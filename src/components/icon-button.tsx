import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Glyph } from '@/constants/icons';
import { corners, type Ink } from '@/constants/tokens';

import { Icon } from './icon';
import { Touchable } from './touchable';

interface Props {
  icon: Glyph;
  label: string;
  onPress: () => void;
  ink?: Ink;
  fill?: Ink;
  disabled?: boolean;
}

export function IconButton({ icon, label, ink, ...touchable }: Props): ReactNode {
  return (
    <Touchable aria-label={label} style={styles.button} {...touchable}>
      <Icon name={icon} ink={touchable.disabled ? 'switchOff' : ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', borderRadius: corners.round } });

import type { Child } from '@pataca/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Drawing } from '@/components/drawing';
import { avatarPaints, corners } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { animalOf, type Likeness } from '../animal-of';

interface Props {
  child: Likeness & Partial<Pick<Child, 'status'>>;
  size?: number;
}

export function Avatar({ child, size = 44 }: Props): ReactNode {
  const { track } = usePalette();
  const closed = child.status === 'closed';
  const backgroundColor = closed ? track : avatarPaints[child.avatarColor].soft;
  return (
    <View style={[styles.disc, closed && styles.faded, { width: size, height: size, backgroundColor }]}>
      <Drawing name={animalOf(child)} size={Math.round(size * 0.7)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: corners.round },
  faded: { opacity: 0.5 },
});

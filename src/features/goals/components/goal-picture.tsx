import type { Goal } from '@pataca/domain';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DRAWINGS } from '@/constants/drawings';
import { fileOnServer } from '@/features/outbox/attachment';
import { usePhoto } from '@/features/outbox/use-photo';
import { usePalette } from '@/hooks/use-palette';

/** The goal's photo, or else its picture, in colour as far as it is saved for. */
export function GoalPicture({ goal, size }: { goal: Goal; size: number }): ReactNode {
  const palette = usePalette();
  const photo = usePhoto(fileOnServer(goal.photoPath)).data;
  const name = goal.picture ?? 'other';
  const frame = { width: size, height: size, borderRadius: photo ? size / 8 : 0 };
  // The library's own cache would outlive signing out.
  const image = { source: photo ?? DRAWINGS[name], alt: '', cachePolicy: 'none' } as const;

  return (
    <View aria-hidden testID={`picture-${photo ? 'photo' : name}`} style={[frame, styles.picture]}>
      <Image {...image} tintColor={palette.switchOff} style={[frame, styles.shadow]} />
      <Image {...image} style={[frame, styles.faded]} />
      <View style={[styles.filled, { width: (size * goal.savedCents) / goal.targetCents }]}>
        <Image {...image} style={frame} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
  shadow: { position: 'absolute', opacity: 0.25 },
  faded: { position: 'absolute', opacity: 0.2 },
  filled: { overflow: 'hidden' },
});

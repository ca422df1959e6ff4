import type { Child } from '@pataca/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Drawing } from '@/components/drawing';
import { Sayable } from '@/components/sayable';
import { avatarPaints, corners, gaps, ON_PAINT } from '@/constants/tokens';
import { useTexts } from '@/i18n/use-texts';

import { animalOf } from '../animal-of';

export function Portrait({ child }: { child: Child }): ReactNode {
  const animal = animalOf(child);
  return (
    <Sayable
      says={[child.firstName, useTexts().pictures.names[animal]]}
      style={[styles.portrait, { backgroundColor: avatarPaints[child.avatarColor].fill }]}
    >
      <Drawing name={animal} size={96} />
      <AppText kind="title" centred style={{ color: ON_PAINT }}>
        {child.firstName}
      </AppText>
    </Sayable>
  );
}

const styles = StyleSheet.create({
  portrait: { alignItems: 'center', padding: gaps.lg, borderRadius: corners.hero },
});

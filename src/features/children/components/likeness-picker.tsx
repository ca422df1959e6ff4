import { ANIMALS, AVATAR_COLORS, PICTURES } from '@pataca/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Choice } from '@/components/choice';
import { Drawing } from '@/components/drawing';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { avatarPaints, corners, ON_PAINT } from '@/constants/tokens';
import type { FieldBinding } from '@/hooks/use-checked-form';
import { useTexts } from '@/i18n/use-texts';

import { animalOf } from '../animal-of';

function LabelledChoices({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      <AppText kind="smallStrong" ink="quiet">
        {label}
      </AppText>
      <Row role="radiogroup" aria-label={label} gap="sm" wrap>
        {children}
      </Row>
    </Column>
  );
}

/** The animal follows the colour until one is chosen. */
export function LikenessPicker({ colour, picture }: Record<'colour' | 'picture', FieldBinding>): ReactNode {
  const t = useTexts();
  const avatarColor = AVATAR_COLORS.find((each) => each === colour.value) ?? AVATAR_COLORS[0];
  const chosen = animalOf({ avatarColor, picture: PICTURES.find((each) => each === picture.value) });
  return (
    <>
      <LabelledChoices label={t.children.colour}>
        {AVATAR_COLORS.map((each) => (
          <Choice
            key={each}
            label={t.children.colours[each]}
            chosen={each === avatarColor}
            onPress={() => colour.onChangeText(each)}
            style={[styles.tile, { backgroundColor: avatarPaints[each].fill }]}
          >
            {each === avatarColor && <Icon name="check" color={ON_PAINT} />}
          </Choice>
        ))}
      </LabelledChoices>
      <LabelledChoices label={t.children.animal}>
        {ANIMALS.map((animal) => (
          <Choice
            key={animal}
            label={t.pictures.names[animal]}
            chosen={animal === chosen}
            onPress={() => picture.onChangeText(animal)}
            style={[
              styles.tile,
              styles.animal,
              animal === chosen && { backgroundColor: avatarPaints[avatarColor].fill },
            ]}
          >
            <Drawing name={animal} size={42} />
          </Choice>
        ))}
      </LabelledChoices>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '21%', paddingHorizontal: 0, borderRadius: corners.card },
  animal: { minHeight: 58 },
});

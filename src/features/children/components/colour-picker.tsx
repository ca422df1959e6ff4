import { AVATAR_COLORS } from '@pataca/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Choice } from '@/components/choice';
import { Column, Row } from '@/components/layout';
import { corners, gaps } from '@/constants/tokens';
import type { FieldBinding } from '@/hooks/use-checked-form';
import { useTexts } from '@/i18n/use-texts';

import { Avatar } from './avatar';

export function ColourPicker({ value, onChangeText }: FieldBinding): ReactNode {
  const t = useTexts();
  return (
    <Column gap="xs">
      <AppText kind="smallStrong" ink="quiet">
        {t.children.colour}
      </AppText>
      <Row role="radiogroup" aria-label={t.children.colour} gap="sm" wrap>
        {AVATAR_COLORS.map((avatarColor) => (
          <Choice
            key={avatarColor}
            label={t.children.colours[avatarColor]}
            chosen={avatarColor === value}
            onPress={() => onChangeText(avatarColor)}
            style={styles.swatch}
          >
            <Avatar child={{ avatarColor }} />
          </Choice>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flexGrow: 1,
    flexBasis: '21%',
    paddingVertical: gaps.sm,
    paddingHorizontal: 0,
    borderRadius: corners.card,
  },
});

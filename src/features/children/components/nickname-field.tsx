import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Choice } from '@/components/choice';
import { Field } from '@/components/field';
import { Row } from '@/components/layout';
import type { FieldBinding } from '@/hooks/use-checked-form';
import { useTexts } from '@/i18n/use-texts';

export function NicknameField(nickname: FieldBinding): ReactNode {
  const words = useTexts().children;
  return (
    <>
      <Field
        label={words.nickname}
        placeholder={words.nicknameDefault}
        autoCapitalize="words"
        autoComplete="off"
        {...nickname}
      />
      <Row role="radiogroup" aria-label={words.usualNicknames} gap="sm" wrap>
        {words.nicknames.map((usual) => (
          <Choice
            key={usual}
            label={usual}
            chosen={usual === nickname.value}
            onPress={() => nickname.onChangeText(usual)}
            style={{ flexGrow: 1 }}
          >
            <AppText kind="smallStrong">{usual}</AppText>
          </Choice>
        ))}
      </Row>
    </>
  );
}

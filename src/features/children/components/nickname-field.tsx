import type { ReactNode } from 'react';

import { Field } from '@/components/field';
import { Options } from '@/components/options';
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
      <Options
        stretched
        name={words.usualNicknames}
        options={words.nicknames.map((value) => ({ value, label: value }))}
        chosen={nickname.value}
        onChoose={nickname.onChangeText}
      />
    </>
  );
}

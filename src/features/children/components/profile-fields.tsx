import type { ReactNode } from 'react';

import { Field } from '@/components/field';
import type { FieldBinding } from '@/hooks/use-checked-form';
import { useTexts } from '@/i18n/use-texts';

import { maskBirthDate } from '../birth-date';

import { ColourPicker } from './colour-picker';

interface Props {
  field: (name: 'firstName' | 'birthDate' | 'avatarColor') => FieldBinding;
}

export function ProfileFields({ field }: Props): ReactNode {
  const t = useTexts();
  const [firstName, birthDate] = [field('firstName'), field('birthDate')];
  return (
    <>
      <Field label={t.children.firstName} autoCapitalize="words" autoComplete="off" {...firstName} />
      <Field
        label={t.children.birthDate}
        placeholder={t.children.datePattern}
        inputMode="numeric"
        {...birthDate}
        onChangeText={(typed) => birthDate.onChangeText(maskBirthDate(typed))}
      />
      <ColourPicker {...field('avatarColor')} />
    </>
  );
}

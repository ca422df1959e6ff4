import { isEarlyReaderByAge } from '@pataca/domain';
import type { ReactNode } from 'react';

import { Field } from '@/components/field';
import { Panel } from '@/components/layout';
import { ListSwitch } from '@/components/list-item';
import type { FieldBinding } from '@/hooks/use-checked-form';
import { useNow } from '@/hooks/use-now';
import { dateField, maskDate } from '@/i18n/typed-date';
import { useTexts } from '@/i18n/use-texts';

import type { ProfileValues } from '../profile-form';

import { LikenessPicker } from './likeness-picker';
import { NicknameField } from './nickname-field';

export function ProfileFields({ field }: { field: (name: keyof ProfileValues) => FieldBinding }): ReactNode {
  const t = useTexts();
  const now = useNow();
  const [birthDate, earlyReader] = [field('birthDate'), field('earlyReader')];
  const born = dateField(t).safeParse(birthDate.value).data;
  const byAge = born !== undefined && isEarlyReaderByAge(born, now);

  return (
    <>
      <Field label={t.children.firstName} autoCapitalize="words" autoComplete="off" {...field('firstName')} />
      <Field
        label={t.children.birthDate}
        placeholder={t.children.datePattern}
        inputMode="numeric"
        {...birthDate}
        onChangeText={(typed) => birthDate.onChangeText(maskDate(typed))}
      />
      <NicknameField {...field('nickname')} />
      <Panel>
        <ListSwitch
          emblem={{ icon: 'speaker', ink: 'accent' }}
          title={t.children.earlyReader}
          detail={t.children.earlyReaderDetail}
          on={earlyReader.value ? earlyReader.value === 'true' : byAge}
          onFlip={(on) => earlyReader.onChangeText(String(on))}
        />
      </Panel>
      <LikenessPicker colour={field('avatarColor')} picture={field('picture')} />
    </>
  );
}

import { AVATAR_COLORS, childProfileInput } from '@pataca/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { DiscardGuard } from '@/components/discard-guard';
import { Field } from '@/components/field';
import { Page } from '@/components/page';
import { usePhone } from '@/device/use-phone';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useLeave } from '@/hooks/go-back';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useTexts } from '@/i18n/use-texts';
import { selectChildren } from '@/store/family.selectors';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';

import { birthDateField, maskBirthDate } from '../birth-date';
import { addChild } from '../child.service';

import { ColourPicker } from './colour-picker';

export function AddChildScreen(): ReactNode {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const siblings = usePhoneState(selectChildren);
  // One id for the whole visit, so that saving again after a lost reply opens no second account.
  const [id] = useState(usePhone().crypto.newId);
  const freeColour = AVATAR_COLORS.find((colour) =>
    siblings.every(({ avatarColor }) => avatarColor !== colour),
  );
  const showPairingCode = useLeave(() => router.replace(`/child/${id}/pairing-code`));
  const form = useCheckedForm({
    initialValues: { firstName: '', birthDate: '', avatarColor: freeColour ?? AVATAR_COLORS[0] },
    schema: childProfileInput.extend({ birthDate: birthDateField(t) }),
    async onSubmit(input) {
      await dispatch(addChild({ id, ...input }));
      showPairingCode();
    },
  });
  const birthDate = form.field('birthDate');

  return (
    <Page
      title={t.children.add}
      exit="close"
      footer={<OnlineButton label={t.common.save} {...form.button} />}
    >
      <Field
        label={t.children.firstName}
        autoCapitalize="words"
        autoComplete="off"
        {...form.field('firstName')}
      />
      <Field
        label={t.children.birthDate}
        placeholder={t.children.datePattern}
        inputMode="numeric"
        {...birthDate}
        onChangeText={(typed) => birthDate.onChangeText(maskBirthDate(typed))}
      />
      <ColourPicker firstName={form.values.firstName} {...form.field('avatarColor')} />
      <DiscardGuard when={form.unsaved} />
    </Page>
  );
}

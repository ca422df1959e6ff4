import { AVATAR_COLORS } from '@pataca/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { DiscardGuard } from '@/components/discard-guard';
import { Page } from '@/components/page';
import { usePhone } from '@/device/use-phone';
import { useCommand } from '@/features/commands/use-command';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useLeave } from '@/hooks/go-back';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useTexts } from '@/i18n/use-texts';
import { selectChildren } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

import { qualifyingBirthDateField } from '../birth-date';
import { addChild } from '../child-commands';
import { selectUsualNickname } from '../nickname-of';
import { profileSchema } from '../profile-form';

import { ProfileFields } from './profile-fields';
import { WhatIsKept } from './what-is-kept';

export function AddChildScreen(): ReactNode {
  const t = useTexts();
  const command = useCommand();
  const siblings = usePhoneState(selectChildren);
  const nickname = usePhoneState(selectUsualNickname);
  // One id for the whole visit, so that saving again after a lost reply opens no second account.
  const [id] = useState(usePhone().crypto.newId);
  const freeColour = AVATAR_COLORS.find((colour) =>
    siblings.every(({ avatarColor }) => avatarColor !== colour),
  );
  const showPairingCode = useLeave(() => router.replace(`/child/${id}/pairing-code`));
  const form = useCheckedForm({
    initialValues: {
      firstName: '',
      birthDate: '',
      avatarColor: freeColour ?? AVATAR_COLORS[0],
      picture: '',
      nickname,
      earlyReader: '',
    },
    schema: profileSchema(qualifyingBirthDateField(t)),
    command,
    onSubmit: (input) => command.send(addChild({ id, ...input, consent: true }), { onDone: showPairingCode }),
  });

  return (
    <Page
      title={t.children.add}
      exit="close"
      footer={
        <>
          <AppText kind="detail" centred>
            {t.privacy.consent.bySaving}
          </AppText>
          <OnlineButton label={t.common.save} {...form.button} />
        </>
      }
    >
      <WhatIsKept />
      <ProfileFields field={form.field} />
      <DiscardGuard when={form.unsaved} />
    </Page>
  );
}

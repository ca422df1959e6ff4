import type { Child } from '@pataca/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { DiscardGuard } from '@/components/discard-guard';
import { Column } from '@/components/layout';
import { Page } from '@/components/page';
import { useCommand } from '@/features/commands/use-command';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useLeave } from '@/hooks/go-back';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { dateField, maskDate } from '@/i18n/typed-date';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';

import { editChild } from '../child-commands';
import { useHoldersOnly } from '../holder';
import { selectOwnNickname } from '../nickname-of';
import { profileSchema } from '../profile-form';

import { ProfileFields } from './profile-fields';

export function EditChildScreen({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const command = useCommand();
  const leave = useLeave();
  const holdersOnly = useHoldersOnly(child);
  const [shown] = useState({ ...child, nickname: usePhoneState((state) => selectOwnNickname(state, child)) });
  const form = useCheckedForm({
    initialValues: {
      firstName: shown.firstName,
      birthDate: maskDate(shown.birthDate),
      avatarColor: shown.avatarColor,
      picture: shown.picture ?? '',
      nickname: shown.nickname,
      earlyReader: String(shown.earlyReader),
    },
    schema: profileSchema(dateField(t)),
    command,
    onSubmit: (typed) => command.send(editChild(child.id, shown, typed), { onDone: leave }),
  });

  return (
    <Page
      title={t.children.edit}
      exit="back"
      footer={<OnlineButton label={t.common.save} {...form.button} />}
    >
      <ProfileFields field={form.field} />
      <Column grow />
      <OnlineButton
        look="danger"
        icon="forbidden"
        label={t.children.close}
        barredBy={holdersOnly}
        onPress={() => router.replace(`/child/${child.id}/close`)}
      />
      <DiscardGuard when={form.unsaved} />
    </Page>
  );
}

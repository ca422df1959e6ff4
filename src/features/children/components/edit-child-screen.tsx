import type { Child } from '@pataca/domain';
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

import { closeChild, editChild } from '../child-commands';
import { selectOwnNickname } from '../nickname-of';
import { profileSchema } from '../profile-form';

import { ProfileFields } from './profile-fields';

export function EditChildScreen({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const command = useCommand();
  const leave = useLeave();
  const closing = useCommand();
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

  function close(): void {
    const consequence = child.balanceCents < 0 ? t.purchases.belowZero.closing : t.children.closeDetail;
    const confirm = {
      title: t.children.closeQuestion(child.firstName),
      detail: consequence(t.format.money(Math.abs(child.balanceCents))),
    };
    // Not `onDone`: the route replaces this form as soon as the account reads closed.
    void closing.send(closeChild(child.id), { confirm }).then((done) => done && leave());
  }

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
        {...closing.button}
        onPress={close}
      />
      <DiscardGuard when={form.unsaved} />
      {closing.sheet}
    </Page>
  );
}

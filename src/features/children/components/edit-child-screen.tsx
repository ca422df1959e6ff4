import { childProfileInput, type Child } from '@pataca/domain';
import type { ReactNode } from 'react';

import { DiscardGuard } from '@/components/discard-guard';
import { Field } from '@/components/field';
import { Column } from '@/components/layout';
import { Page } from '@/components/page';
import { useConfirmation } from '@/features/lock/use-confirmation';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useLeave } from '@/hooks/go-back';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch } from '@/store/hooks';

import { closeChild, editChild } from '../child.service';

import { ColourPicker } from './colour-picker';

export function EditChildScreen({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const leave = useLeave();
  const { confirm, sheet } = useConfirmation();
  const closing = useTask();
  const form = useCheckedForm({
    initialValues: { firstName: child.firstName, avatarColor: child.avatarColor },
    schema: childProfileInput,
    onSubmit: (edits) => dispatch(editChild(child.id, edits)).then(leave),
  });

  async function close(): Promise<void> {
    const pinHash = await confirm({
      title: t.children.closeQuestion(child.firstName),
      detail: t.children.closeDetail(t.format.money(child.balanceCents)),
    });
    if (pinHash) await dispatch(closeChild(child.id, pinHash)).then(leave);
  }

  return (
    <Page
      title={t.children.edit}
      exit="back"
      footer={<OnlineButton label={t.common.save} {...form.button} />}
    >
      <Field
        label={t.children.firstName}
        autoCapitalize="words"
        autoComplete="off"
        {...form.field('firstName')}
      />
      <ColourPicker firstName={form.values.firstName} {...form.field('avatarColor')} />
      <Column grow />
      <OnlineButton
        look="danger"
        icon="forbidden"
        label={t.children.close}
        busy={closing.busy}
        problem={closing.problem}
        onPress={() => closing.run(close)}
      />
      <DiscardGuard when={form.unsaved} />
      {sheet}
    </Page>
  );
}

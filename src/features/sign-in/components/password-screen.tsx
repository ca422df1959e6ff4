import { passwordInput } from '@pataca/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { Page } from '@/components/page';
import { showToast } from '@/components/toasts';
import { useCommand } from '@/features/commands/use-command';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useLeave } from '@/hooks/go-back';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { translated } from '@/i18n/describe-issue';
import { useTexts } from '@/i18n/use-texts';

import { setPassword } from '../sign-in-commands';

import { PasswordField } from './password-field';

export function PasswordScreen(): ReactNode {
  const t = useTexts();
  const leave = useLeave();
  const command = useCommand();
  const form = useCheckedForm({
    initialValues: { password: '', repeated: '' },
    schema: passwordInput
      .extend({ repeated: z.string() })
      .refine(({ password, repeated }) => password === repeated, {
        path: ['repeated'],
        ...translated(t.settings.passwordMismatch),
      }),
    command,
    onSubmit: ({ password }) =>
      command.send(setPassword(password), {
        confirm: { title: t.settings.passwordQuestion },
        onDone() {
          showToast({ title: t.settings.passwordSaved });
          leave();
        },
      }),
  });

  return (
    <Page
      title={t.settings.password}
      exit="back"
      footer={<OnlineButton label={t.common.save} {...form.button} />}
    >
      <PasswordField
        label={t.settings.newPassword}
        hint={t.settings.passwordHint}
        autoComplete="new-password"
        {...form.field('password')}
      />
      <PasswordField
        label={t.settings.repeatPassword}
        autoComplete="new-password"
        {...form.field('repeated')}
      />
      {command.sheet}
    </Page>
  );
}

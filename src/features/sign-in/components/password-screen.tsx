import { passwordInput } from '@pataca/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { Field } from '@/components/field';
import { Page } from '@/components/page';
import { showToast } from '@/components/toasts';
import { useConfirmation } from '@/features/lock/use-confirmation';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useLeave } from '@/hooks/go-back';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { translated } from '@/i18n/describe-issue';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch } from '@/store/hooks';

import { changePassword } from '../sign-in.service';

const SECRET = { secureTextEntry: true, autoComplete: 'new-password', autoCapitalize: 'none' } as const;

export function PasswordScreen(): ReactNode {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const leave = useLeave();
  const { confirm, sheet } = useConfirmation();
  const form = useCheckedForm({
    initialValues: { password: '', repeated: '' },
    schema: passwordInput
      .extend({ repeated: z.string() })
      .refine(({ password, repeated }) => password === repeated, {
        path: ['repeated'],
        ...translated(t.settings.passwordMismatch),
      }),
    async onSubmit({ password }) {
      const pinHash = await confirm({ title: t.settings.passwordQuestion });
      if (!pinHash) return;
      await dispatch(changePassword(password, pinHash));
      showToast({ title: t.settings.passwordSaved });
      leave();
    },
  });

  return (
    <Page
      title={t.settings.password}
      exit="back"
      footer={<OnlineButton label={t.common.save} {...form.button} />}
    >
      <Field
        label={t.settings.newPassword}
        hint={t.settings.passwordHint}
        {...SECRET}
        {...form.field('password')}
      />
      <Field label={t.settings.repeatPassword} {...SECRET} {...form.field('repeated')} />
      {sheet}
    </Page>
  );
}

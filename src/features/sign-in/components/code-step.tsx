import { codeVerifyInput } from '@pataca/domain';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { Notice, ProblemNotice } from '@/components/notice';
import { Page } from '@/components/page';
import { showToast } from '@/components/toasts';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch } from '@/store/hooks';

import { mailSignInCode, signIn } from '../sign-in.service';

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactNode {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const resending = useTask();
  const form = useCheckedForm({
    initialValues: { email, code: '' },
    schema: codeVerifyInput,
    onSubmit: ({ code }) => dispatch(signIn(email, { code })),
  });
  const resend = (): void =>
    resending.run(() =>
      dispatch(mailSignInCode(email)).then(() => showToast({ icon: 'mail', title: t.signIn.sentAgain })),
    );

  return (
    <Page
      title={t.signIn.title}
      exit="back"
      onExit={onBack}
      footer={<Button label={t.signIn.title} busy={form.busy} onPress={form.submit} />}
    >
      <Notice icon="mail" text={t.signIn.codeSent(email)} />
      <Field
        label={t.signIn.code}
        mono
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
        {...form.field('code')}
      />
      <ProblemNotice problem={form.problem ?? resending.problem} />
      <Button look="plain" label={t.signIn.sendAgain} busy={resending.busy} onPress={resend} />
    </Page>
  );
}

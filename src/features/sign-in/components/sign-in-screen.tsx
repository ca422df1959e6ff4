import { codeRequestInput, loginInput } from '@pataca/domain';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { ProblemNotice } from '@/components/notice';
import { Page } from '@/components/page';
import { Segments } from '@/components/segments';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch } from '@/store/hooks';

import { mailSignInCode, signIn } from '../sign-in.service';

import { CodeStep } from './code-step';

export function SignInScreen(): ReactNode {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const [method, setMethod] = useState<'code' | 'password'>('code');
  const [mailedTo, setMailedTo] = useState<string | null>(null);
  const byCode = method === 'code';
  const form = useCheckedForm({
    initialValues: { email: '', password: '' },
    schema: byCode ? codeRequestInput : loginInput,
    async onSubmit({ email, password }: { email: string; password?: string }) {
      if (password) return dispatch(signIn(email, { password }));
      await dispatch(mailSignInCode(email));
      setMailedTo(email);
    },
  });
  if (mailedTo) return <CodeStep email={mailedTo} onBack={() => setMailedTo(null)} />;

  return (
    <Page
      title={t.signIn.title}
      exit="back"
      footer={
        <Button label={byCode ? t.signIn.sendCode : t.signIn.title} busy={form.busy} onPress={form.submit} />
      }
    >
      <Segments
        labels={{ code: t.signIn.withCode, password: t.signIn.password }}
        chosen={method}
        onChoose={setMethod}
      />
      <Field
        label={t.signIn.email}
        hint={byCode ? t.signIn.codeHint : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...form.field('email')}
      />
      {!byCode && (
        <Field
          label={t.signIn.password}
          secureTextEntry
          autoComplete="current-password"
          autoCapitalize="none"
          onSubmitEditing={form.submit}
          {...form.field('password')}
        />
      )}
      <ProblemNotice problem={form.problem} />
    </Page>
  );
}

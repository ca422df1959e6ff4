import { codeRequestInput, loginInput } from '@pataca/domain';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { Page } from '@/components/page';
import { Segments } from '@/components/segments';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import { selectSession } from '@/store/session.slice';

import { mailSignInCode, signInWithPassword } from '../sign-in.service';

import { CodeStep } from './code-step';
import { PasswordField } from './password-field';
import { SignInHead } from './sign-in-head';

export function SignInScreen(): ReactNode {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const { mailedCode } = usePhoneState(selectSession);
  const [method, setMethod] = useState<'code' | 'password'>('code');
  const [mailedTo, setMailedTo] = useState<string>();
  const byCode = method === 'code';
  const form = useCheckedForm({
    initialValues: { email: mailedCode?.email ?? '', password: '' },
    schema: byCode ? codeRequestInput : loginInput,
    async onSubmit({ email, password }: { email: string; password?: string }) {
      if (password) return dispatch(signInWithPassword(email, password));
      await dispatch(mailSignInCode(email));
      setMailedTo(email);
    },
  });
  const password = form.field('password');
  if (mailedTo) return <CodeStep email={mailedTo} onBack={() => setMailedTo(undefined)} />;

  function chooseMethod(chosen: typeof method): void {
    if (form.busy || chosen === method) return;
    // Like any edit, this also takes away the error of the other way.
    password.onChangeText('');
    setMethod(chosen);
  }

  function enterCodeAtHand(): void {
    const email = codeRequestInput.safeParse(form.values).data?.email;
    // Submitting a bad address sends nothing, and shows what is wrong with it.
    if (email) setMailedTo(email);
    else form.submit();
  }

  return (
    <Page
      title={t.signIn.title}
      exit="back"
      footer={<Button label={byCode ? t.signIn.sendCode : t.signIn.title} {...form.button} />}
    >
      <SignInHead title={t.common.appName} detail={t.signIn.guardianDetail} />
      <Segments
        labels={{ code: t.signIn.withCode, password: t.signIn.password }}
        chosen={method}
        onChoose={chooseMethod}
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
      {byCode ? (
        <Button look="plain" label={t.signIn.haveCode} onPress={enterCodeAtHand} />
      ) : (
        <PasswordField
          label={t.signIn.password}
          autoComplete="current-password"
          onSubmitEditing={form.submit}
          {...password}
        />
      )}
    </Page>
  );
}

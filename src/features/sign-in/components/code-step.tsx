import { codeVerifyInput } from '@pataca/domain';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { showToast } from '@/components/toasts';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import { selectSession } from '@/store/session.slice';

import { mailSignInCode, signInWithCode } from '../sign-in.service';

import { SignInHead } from './sign-in-head';

interface Props {
  email: string;
  onBack: () => void;
}

function CodeForm({ email, onBack, onNewCode }: Props & { onNewCode: () => void }): ReactNode {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const { mailedCode } = usePhoneState(selectSession);
  const { mailing, spentBy } = mailedCode?.email === email ? mailedCode : {};
  const resending = useTask();
  const form = useCheckedForm({
    initialValues: { email, code: '' },
    schema: codeVerifyInput,
    onSubmit({ code }) {
      resending.clearProblem();
      return dispatch(signInWithCode(email, code));
    },
  });
  const field = form.field('code');
  const refused = form.problem === 'code_invalid' || form.problem === 'code_expired';
  const refusal = spentBy ? t.signIn.codeSpent[spentBy] : t.common.problems.code_invalid;

  async function resend(): Promise<void> {
    if ((await dispatch(mailSignInCode(email))) === 'sent')
      showToast({ icon: 'mail', title: t.signIn.sentAgain });
    onNewCode();
  }

  return (
    <Page
      title={t.signIn.title}
      exit="back"
      onExit={onBack}
      footer={
        <Button
          label={t.signIn.title}
          busy={form.busy}
          onPress={form.submit}
          problem={resending.problem ?? (refused ? null : form.problem)}
        />
      }
    >
      <SignInHead
        title={t.signIn.checkMail}
        detail={mailing === 'sent' ? t.signIn.codeSent(email) : t.signIn.typeNewestCode(email)}
      />
      {mailing === 'unconfirmed' && <Notice icon="clock" ink="waiting" text={t.signIn.codeUnconfirmed} />}
      <Field
        label={t.signIn.code}
        mono
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
        {...field}
        error={refused ? refusal : field.error}
      />
      <Button
        look={spentBy ? 'tonal' : 'plain'}
        label={t.signIn.sendAgain}
        busy={resending.busy}
        onPress={() => resending.run(resend)}
      />
    </Page>
  );
}

/** Each new code gets a blank form. */
export function CodeStep(props: Props): ReactNode {
  const [round, setRound] = useState(0);
  return <CodeForm key={round} {...props} onNewCode={() => setRound(round + 1)} />;
}

import { acceptanceInput } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DiscardGuard } from '@/components/discard-guard';
import { Field } from '@/components/field';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { NicknameField } from '@/features/children/components/nickname-field';
import { selectUsualNickname } from '@/features/children/nickname-of';
import { useCommand } from '@/features/commands/use-command';
import { maskPairingCode } from '@/features/pairing/code-mask';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useLeave } from '@/hooks/go-back';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';

import { acceptInvitation } from '../guardian-commands';

/** People paste the whole message that the code came in. */
const codeIn = (typed: string): string =>
  maskPairingCode(/\b[A-Z\d]{4}-[A-Z\d]{4}\b/.exec(typed)?.[0] ?? typed);

export function JoinScreen(): ReactNode {
  const words = useTexts().guardians;
  const command = useCommand();
  const email = usePhoneState(({ family }) => family.guardian?.email);
  const goHome = useLeave(() => router.dismissTo('/'));
  const form = useCheckedForm({
    initialValues: { code: '', nickname: usePhoneState(selectUsualNickname) },
    schema: acceptanceInput,
    command,
    onSubmit: (input) =>
      command.send(acceptInvitation(input), { confirm: { title: `${words.accept}?` }, onDone: goHome }),
  });
  const code = form.field('code');

  return (
    <Page title={words.join} exit="close" footer={<OnlineButton label={words.accept} {...form.button} />}>
      <Field
        label={words.code}
        hint={email && words.codeHint(email)}
        mono
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...code}
        onChangeText={(typed) => code.onChangeText(codeIn(typed))}
      />
      <NicknameField {...form.field('nickname')} />
      <Notice icon="shield" text={words.ownBalance} />
      <DiscardGuard when={form.unsaved} />
      {command.sheet}
    </Page>
  );
}

import { invitationInput, type Child } from '@pataca/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { DiscardGuard } from '@/components/discard-guard';
import { Field } from '@/components/field';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { useCommand } from '@/features/commands/use-command';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useTexts } from '@/i18n/use-texts';

import { inviteGuardian } from '../guardian-commands';

import { InvitationPage, type MadeInvitation } from './invitation-page';

export function InviteScreen({ child }: { child: Child }): ReactNode {
  const words = useTexts().guardians;
  const command = useCommand();
  const [made, setMade] = useState<MadeInvitation>();
  const form = useCheckedForm({
    initialValues: { email: useLocalSearchParams<{ email?: string }>().email ?? '' },
    schema: invitationInput,
    command,
    onSubmit: ({ email }) =>
      command.send(inviteGuardian(child.id, email), {
        confirm: { title: `${words.invite}?`, detail: email },
        onDone: (reply) => setMade(reply && { ...reply.invitation, email, earlier: child.guardians }),
      }),
  });
  if (made) return <InvitationPage child={child} invitation={made} onAgain={() => setMade(undefined)} />;

  return (
    <Page title={words.invite} exit="back" footer={<OnlineButton label={words.makeCode} {...form.button} />}>
      <Field
        label={words.email}
        hint={words.emailHint}
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...form.field('email')}
      />
      <Notice icon="people" text={words.rights(child.firstName)} />
      {child.invitedUntil && (
        <AppText kind="small" ink="quiet">
          {words.replaces}
        </AppText>
      )}
      <DiscardGuard when={form.unsaved} />
      {command.sheet}
    </Page>
  );
}

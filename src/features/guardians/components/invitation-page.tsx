import type { Child, Invitation } from '@pataca/domain';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Panel } from '@/components/layout';
import { ProblemNotice } from '@/components/notice';
import { Page } from '@/components/page';
import { Pill } from '@/components/pill';
import { Spotlight } from '@/components/spotlight';
import { usePhone } from '@/device/use-phone';
import { maskPairingCode } from '@/features/pairing/code-mask';
import { goBack } from '@/hooks/go-back';
import { useNow } from '@/hooks/use-now';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';

import { SiblingInvitations } from './sibling-invitations';

export interface MadeInvitation extends Invitation {
  email: string;
  /** The child's guardians when it was made. */
  earlier: Child['guardians'];
}

interface Props {
  child: Child;
  invitation: MadeInvitation;
  onAgain: () => void;
}

/** The code, for as long as it works, and then what became of it. */
export function InvitationPage({ child, invitation, onAgain }: Props): ReactNode {
  const { guardians: words, common, format } = useTexts();
  const { shareText } = usePhone();
  const sharing = useTask();
  const now = useNow();
  const { email, expiresAt, earlier } = invitation;
  const code = maskPairingCode(invitation.code);
  const frame = { title: words.invite, exit: 'back' } as const;

  const newcomer = child.guardians.find(({ id }) => !earlier.some((guardian) => guardian.id === id));
  if (newcomer)
    return (
      <Page {...frame} footer={<Button label={common.done} onPress={goBack} />}>
        <Spotlight icon="check" title={words.joined(newcomer.nickname)} />
        <SiblingInvitations email={email} earlier={earlier} />
      </Page>
    );
  if (child.invitedUntil !== expiresAt || expiresAt <= now.toISOString())
    return (
      <Page {...frame} footer={<Button label={words.makeCode} onPress={onAgain} />}>
        <Spotlight icon="clock" ink="waiting" title={words.voided} />
      </Page>
    );

  const share = (): void => sharing.run(() => shareText(words.message(code)));
  return (
    <Page {...frame} footer={<Button icon="send" label={words.share} onPress={share} />}>
      <Panel>
        <Spotlight icon="people" title={words.giveCode} detail={words.onlyFor(email, child.firstName)}>
          <AppText kind="key" selectable>
            {code}
          </AppText>
          <Pill icon="clock" ink="waiting" label={words.until(format.dayAndTime(expiresAt, now))} />
        </Spotlight>
      </Panel>
      <AppText kind="small" ink="quiet">
        {words.howToJoin}
      </AppText>
      <ProblemNotice problem={sharing.problem} />
      <SiblingInvitations email={email} earlier={earlier} />
    </Page>
  );
}

import type { SignIn } from '@pataca/domain';
import type { ReactNode } from 'react';

import { Panel } from '@/components/layout';
import { ListItem } from '@/components/list-item';
import { useCommand } from '@/features/commands/use-command';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useNow } from '@/hooks/use-now';
import { useSeen } from '@/hooks/use-seen';
import { useTexts } from '@/i18n/use-texts';

import { endSignIn } from '../end-sign-in';

export function SignInCard({ signIn }: { signIn: SignIn }): ReactNode {
  const { myPhones: words, pairing, format } = useTexts();
  const now = useNow();
  const command = useCommand();
  const { id, deviceLabel, createdAt, lastUsedAt, current } = signIn;
  const title = deviceLabel ?? words.unnamed;
  const use = current ? words.thisOne : pairing.lastUse(format.dayAndTime(lastUsedAt, now));
  useSeen(id);

  return (
    <Panel role="group" aria-label={title}>
      <ListItem
        emblem={{ icon: 'device', ink: current ? 'accent' : 'blue' }}
        title={title}
        detail={`${words.since(format.dayAndTime(createdAt, now))}\n${use}`}
      />
      {!current && (
        <OnlineButton
          look="danger"
          label={words.end}
          {...command.button}
          onPress={() => void command.send(endSignIn(signIn), { confirm: true })}
        />
      )}
      {command.sheet}
    </Panel>
  );
}

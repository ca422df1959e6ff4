import type { Child } from '@pataca/domain';
import type { ReactNode } from 'react';

import { Panel } from '@/components/layout';
import { ListItem } from '@/components/list-item';
import { useCommand } from '@/features/commands/use-command';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useNow } from '@/hooks/use-now';
import { useTexts } from '@/i18n/use-texts';

import { withdrawInvitation } from '../guardian-commands';

export function OpenInvitation({ child: { id, invitedUntil } }: { child: Child }): ReactNode {
  const { guardians: words, format } = useTexts();
  const now = useNow();
  const command = useCommand();
  if (!invitedUntil || invitedUntil <= now.toISOString()) return null;
  return (
    <Panel>
      <ListItem
        emblem={{ icon: 'clock', ink: 'waiting' }}
        title={words.waiting}
        detail={words.until(format.dayAndTime(invitedUntil, now))}
      />
      <OnlineButton
        look="danger"
        label={words.withdraw}
        {...command.button}
        onPress={() =>
          void command.send(withdrawInvitation(id), { confirm: { title: `${words.withdraw}?` } })
        }
      />
      {command.sheet}
    </Panel>
  );
}

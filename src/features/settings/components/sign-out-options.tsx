import { useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { Panel } from '@/components/layout';
import { ListAction } from '@/components/list-item';
import { Sheet } from '@/components/sheet';
import { useCommand } from '@/features/commands/use-command';
import { confirmationHash } from '@/features/lock/pin.service';
import { SignOutWarning } from '@/features/session/components/sign-out-warning';
import { signOut } from '@/features/session/session.service';
import { signOutEverywhere } from '@/features/sign-in/sign-in-commands';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch } from '@/store/hooks';

export function SignOutOptions(): ReactNode {
  const words = useTexts().settings;
  const dispatch = usePhoneDispatch();
  const task = useTask();
  const command = useCommand();
  const [asking, setAsking] = useState<'signOut' | 'signOutEverywhere' | null>(null);

  /** The PIN need not be typed, since whoever taps this loses their own access too. */
  async function endAll(): Promise<void> {
    await command.send(signOutEverywhere(), { pinHash: await dispatch(confirmationHash()) });
  }

  return (
    <Panel gap="xs">
      <ListAction
        emblem={{ icon: 'signOut', ink: 'danger' }}
        title={words.signOut}
        onPress={() => setAsking('signOut')}
      />
      <ListAction
        emblem={{ icon: 'device', ink: 'danger' }}
        title={words.signOutEverywhere}
        onPress={() => setAsking('signOutEverywhere')}
      />
      {asking && (
        <Sheet title={words[asking]} detail={words[`${asking}Detail`]} onDismiss={() => setAsking(null)}>
          <SignOutWarning />
          {asking === 'signOut' ? (
            <Button look="danger" label={words.signOut} onPress={() => task.run(() => dispatch(signOut()))} />
          ) : (
            <OnlineButton
              look="danger"
              label={words.signOutEverywhere}
              busy={task.busy}
              problem={task.problem ?? command.problem}
              onPress={() => task.run(endAll)}
            />
          )}
        </Sheet>
      )}
    </Panel>
  );
}

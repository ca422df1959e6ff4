import { useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { Panel } from '@/components/layout';
import { ListAction } from '@/components/list-item';
import { ProblemNotice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { signOut, signOutEverywhere } from '@/features/session/session.service';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch } from '@/store/hooks';

export function SignOutOptions(): ReactNode {
  const words = useTexts().settings;
  const dispatch = usePhoneDispatch();
  const task = useTask();
  const [asking, setAsking] = useState<'signOut' | 'signOutEverywhere' | null>(null);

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
          <ProblemNotice problem={task.problem} />
          <Button
            look="danger"
            label={words[asking]}
            busy={task.busy}
            onPress={() => task.run(() => dispatch(asking === 'signOut' ? signOut() : signOutEverywhere()))}
          />
        </Sheet>
      )}
    </Panel>
  );
}

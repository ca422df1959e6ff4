import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useTexts } from '@/i18n/use-texts';
import { commandsDismissed, selectCommands, type TrackedCommand } from '@/store/commands.slice';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';

import { describeCommand } from '../describe-command';

const fate = ({ stage, problem }: TrackedCommand): string => `${stage} ${problem}`;

/** The commands in doubt, and those whose end the user has not seen: all, or those on some subjects. */
export function useUnseenCommands(subjects?: string[]): TrackedCommand[] {
  return usePhoneState(selectCommands).filter(
    ({ stage, subject }) => stage !== 'sending' && (subjects?.includes(subject) ?? true),
  );
}

/** One notice for all the commands that stand alike. A success goes once its screen is left. */
export function CommandNotices({ subjects }: { subjects?: string[] }): ReactNode {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const commands = useUnseenCommands(subjects);
  const focused = useIsFocused();
  const dismissSuccesses = useEffectEvent(() => {
    const done = commands.filter(({ stage }) => stage === 'done');
    if (done.length > 0) dispatch(commandsDismissed(done));
  });
  useEffect(() => (focused ? () => dismissSuccesses() : undefined), [focused]);
  if (!focused) return null;

  return [...new Map(commands.map((command) => [fate(command), command]))].map(([key, command]) => {
    const alike = commands.filter((each) => fate(each) === key);
    const { icon, ink, detail } = describeCommand(command, t);
    const { childId, page } = command;
    return (
      <Notice
        key={key}
        icon={icon}
        ink={ink}
        title={t.commands.stage[command.stage]}
        text={alike.map(({ label }) => (alike.length > 1 ? `• ${label}` : label)).join('\n')}
        detail={detail}
        onDismiss={command.stage === 'checking' ? undefined : () => dispatch(commandsDismissed(alike))}
      >
        {!subjects && childId && command.stage === 'failed' && (
          <Button
            look="tonal"
            label={t.common.retry}
            onPress={() => router.navigate(page ? `/child/${childId}/${page}` : `/child/${childId}`)}
          />
        )}
      </Notice>
    );
  });
}

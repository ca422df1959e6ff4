import { useEffect, useEffectEvent } from 'react';

import type { Command } from '@/features/commands/command';
import { useCommand, type CommandSender } from '@/features/commands/use-command';
import { commandsDismissed } from '@/store/commands.slice';
import { usePhoneDispatch } from '@/store/hooks';

/** Sends the command as the screen opens, and stops repeating it when the screen is left. */
export function useCommandOnOpening<Reply>(
  command: Command<Reply>,
  onDone?: (reply?: Reply) => void,
): CommandSender['button'] & { sendAgain: () => void } {
  const dispatch = usePhoneDispatch();
  const { send, button } = useCommand();
  const { subject } = command;
  const sendAgain = (): void => void send(command, { onDone });

  const sendFirst = useEffectEvent(sendAgain);
  useEffect(() => {
    sendFirst();
    return () => void dispatch(commandsDismissed([{ subject }]));
  }, [dispatch, subject]);
  return { ...button, sendAgain };
}

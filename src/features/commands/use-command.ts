import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useStore } from 'react-redux';

import type { ProblemCode } from '@/api/problem';
import { useConfirmation, type Question } from '@/features/lock/use-confirmation';
import { useIsMounted } from '@/hooks/use-is-mounted';
import { useIsStillIn } from '@/hooks/use-is-still-in';
import { useProblem, type ShownProblem } from '@/hooks/use-problem';
import { commandsDismissed, selectCommand, successSeen } from '@/store/commands.slice';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import type { PhoneState } from '@/store/root-reducer';

import type { Command } from './command';
import { labelOf, problemOfCommand } from './describe-command';
import { sendCommand } from './send-command';
import { useAnnouncer } from './use-announcer';

interface SendOptions<Reply> {
  /** Asks for the PIN first. The question is the command's label, unless this gives another `title`. */
  confirm?: true | Partial<Question>;
  /** Lets a second command go under the same confirmation, by handing it this as `pinHash`. */
  onConfirmed?: (pinHash: string) => void;
  pinHash?: string;
  /** Runs only while the screen is open. There is no reply when the state showed the result first. */
  onDone?: (reply?: Reply) => void;
}

export interface CommandSender extends ShownProblem {
  /** Says whether it was done. Does nothing while an earlier one is under way, so a double tap acts once. */
  send: <Reply>(command: Command<Reply>, options?: SendOptions<Reply>) => Promise<boolean>;
  busy: boolean;
  /** For the button that sends it. */
  button: { busy: boolean; problem: ProblemCode | null };
  /** The PIN pad, to be drawn by a screen whose commands need confirmation. */
  sheet: ReactNode;
}

/** Sends commands from a screen, which shows `problem`. Once the screen is left, a toast and Home tell the rest. */
export function useCommand(): CommandSender {
  const announce = useAnnouncer();
  const store = useStore<PhoneState>();
  const dispatch = usePhoneDispatch();
  const confirmation = useConfirmation();
  const navigation = useNavigation();
  const isMounted = useIsMounted();
  const isStillIn = useIsStillIn();
  const beforeSending = useProblem();
  const underWay = useRef(false);
  const [busy, setBusy] = useState(false);
  const [sent, setSent] = useState<{ subject: string; onDone?: () => void }>();
  const tracked = usePhoneState((state) => selectCommand(state, sent?.subject));

  function dismissFailure(): void {
    if (tracked?.stage === 'failed') dispatch(commandsDismissed([tracked]));
  }
  // A refusal came while the user waited for it. One that took a minute, or came behind the lock, may have been missed.
  const onLeave = useEffectEvent(
    () => isStillIn() && tracked?.problem !== 'never_arrived' && dismissFailure(),
  );
  useEffect(() => () => void onLeave(), []);

  const doneLate = tracked?.stage === 'done' && !busy;
  const onDoneLate = useEffectEvent(() => {
    if (sent) announce(sent.subject);
    sent?.onDone?.();
  });
  useEffect(() => {
    if (doneLate) onDoneLate();
  }, [doneLate]);

  function clearProblem(): void {
    beforeSending.clearProblem();
    dismissFailure();
  }

  async function confirmAndSend<Reply>(
    command: Command<Reply>,
    { confirm, onConfirmed, pinHash: confirmed, onDone }: SendOptions<Reply>,
  ): Promise<boolean> {
    const question = { title: `${labelOf(command, store.getState())}?`, ...(confirm !== true && confirm) };
    const pinHash = confirm ? await confirmation.confirm(question) : confirmed;
    if (pinHash === null) return false;
    if (pinHash) onConfirmed?.(pinHash);
    setSent({ subject: command.subject, onDone });
    const outcome = await dispatch(sendCommand(command, pinHash));
    if (!isMounted()) announce(command.subject);
    else if (outcome.status === 'done') {
      dispatch(successSeen(command.subject));
      setSent(undefined);
      onDone?.(outcome.reply);
    } else if (!navigation.isFocused()) announce(command.subject);
    return outcome.status === 'done';
  }

  async function send<Reply>(command: Command<Reply>, options: SendOptions<Reply> = {}): Promise<boolean> {
    if (underWay.current) return false;
    underWay.current = true;
    setBusy(true);
    clearProblem();
    const done = await confirmAndSend(command, options).catch(beforeSending.report);
    underWay.current = false;
    setBusy(false);
    return done === true;
  }

  const problem = beforeSending.problem ?? (tracked && problemOfCommand(tracked)) ?? null;
  return { send, busy, problem, clearProblem, button: { busy, problem }, sheet: confirmation.sheet };
}

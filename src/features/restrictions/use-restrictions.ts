import type { Child } from '@pataca/domain';
import { useRef, type ReactNode } from 'react';
import { shallowEqual, useStore } from 'react-redux';

import type { ProblemCode } from '@/api/problem';
import { sendCommand } from '@/features/commands/send-command';
import { useAnnouncer } from '@/features/commands/use-announcer';
import { useConfirmation } from '@/features/lock/use-confirmation';
import { useIsMounted } from '@/hooks/use-is-mounted';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { successSeen } from '@/store/commands.slice';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import type { PhoneState } from '@/store/root-reducer';

import { isAllowed, restrict, selectUnsaved, type Restriction } from './restriction-commands';

interface Restrictions {
  /** As the switch shows it, which runs ahead of the server while it is saving. */
  isOn: (restriction: Restriction) => boolean;
  isSaving: (restriction: Restriction) => boolean;
  flip: (restriction: Restriction, allowed: boolean) => void;
  /** Why the confirmation failed. */
  problem: ProblemCode | null;
  sheet: ReactNode;
}

/** The first change of a visit asks for confirmation. After that a switch moves at once. */
export function useRestrictions(child: Child): Restrictions {
  const t = useTexts();
  const store = useStore<PhoneState>();
  const dispatch = usePhoneDispatch();
  const announce = useAnnouncer();
  const { confirm, sheet } = useConfirmation();
  const confirming = useTask();
  const isMounted = useIsMounted();
  const visitsHash = useRef<string | null>(null);
  const unsaved = usePhoneState((state) => selectUnsaved(state, child.id), shallowEqual);

  async function save(restriction: Restriction, allowed: boolean, pinHash: string): Promise<void> {
    const command = restrict(store.getState(), child.id, restriction, allowed);
    const { status } = await dispatch(sendCommand(command, pinHash));
    if (!isMounted()) announce(command.subject);
    else if (status === 'done') dispatch(successSeen(command.subject));
  }

  function flip(restriction: Restriction, allowed: boolean): void {
    if (visitsHash.current) return void save(restriction, allowed, visitsHash.current);
    confirming.run(async () => {
      visitsHash.current = await confirm({ title: t.restrictions.question(child.firstName) });
      if (visitsHash.current) flip(restriction, allowed);
    });
  }

  return {
    isOn: (restriction) => unsaved[restriction] ?? isAllowed(child, restriction),
    isSaving: (restriction) => restriction in unsaved,
    flip,
    problem: confirming.problem,
    sheet,
  };
}

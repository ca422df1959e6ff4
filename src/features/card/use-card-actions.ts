import {
  allowedCategories,
  canRequestCard,
  offeredCardActions,
  type Child,
  type GuardianCardAction,
} from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useConfirmation } from '@/features/lock/use-confirmation';
import { catchUp } from '@/features/sync/catch-up';
import { useLeave } from '@/hooks/go-back';
import { useTask, type Task } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch } from '@/store/hooks';
import type { Thunk } from '@/store/phone-store';

type CardCommand = GuardianCardAction | 'request';

interface CardActions extends Pick<Task, 'busy' | 'problem'> {
  canRequest: boolean;
  offered: GuardianCardAction[];
  perform: (command: CardCommand) => void;
  sheet: ReactNode;
}

function commandCard({ id: childId, card }: Child, command: CardCommand, pinHash: string): Thunk {
  return async (dispatch, _getState, { api, phone }) => {
    if (command === 'request') await api.requestCard({ id: phone.crypto.newId(), childId }, pinHash);
    else if (card) await api.actOnCard(command, card.id, pinHash);
    await dispatch(catchUp());
  };
}

export function useCardActions(child: Child): CardActions {
  const words = useTexts().card;
  const dispatch = usePhoneDispatch();
  const { confirm, sheet } = useConfirmation();
  const { run, busy, problem } = useTask();
  const { card } = child;
  const showRestrictions = useLeave(() => router.navigate(`/child/${child.id}/restrictions`));

  async function perform(command: CardCommand): Promise<void> {
    const pinHash = await confirm({
      title: words.question[command](child.firstName, card?.last4 ?? ''),
      detail: words.consequence[command],
    });
    if (!pinHash) return;
    await dispatch(commandCard(child, command, pinHash));
    if (command === 'activate' && allowedCategories(child.categories).length === 0) showRestrictions();
  }

  return {
    canRequest: canRequestCard(card?.state ?? null),
    offered: card ? offeredCardActions(card.state) : [],
    perform: (command) => run(() => perform(command)),
    busy,
    problem,
    sheet,
  };
}

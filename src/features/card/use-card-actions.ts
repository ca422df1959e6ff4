import {
  allowedCategories,
  canRequestCard,
  offeredCardActions,
  type Child,
  type GuardianCardAction,
} from '@pataca/domain';
import { router } from 'expo-router';

import { usePhone } from '@/device/use-phone';
import { useCommand, type CommandSender } from '@/features/commands/use-command';
import { useLeave } from '@/hooks/go-back';
import { useTexts } from '@/i18n/use-texts';

import { actOnCard, requestCard } from './card-commands';

type CardChoice = GuardianCardAction | 'request';

interface CardActions extends Omit<CommandSender, 'send'> {
  canRequest: boolean;
  offered: GuardianCardAction[];
  perform: (choice: CardChoice) => void;
}

export function useCardActions({ id, firstName, card, categories }: Child): CardActions {
  const words = useTexts().card;
  const { newId } = usePhone().crypto;
  const { send, ...sender } = useCommand();
  const showRestrictions = useLeave(() => router.navigate(`/child/${id}/restrictions`));

  function perform(choice: CardChoice): void {
    void send(choice === 'request' || !card ? requestCard(id, newId()) : actOnCard(id, card.id, choice), {
      confirm: {
        title: words.question[choice](firstName, card?.last4 ?? ''),
        detail: words.consequence[choice],
      },
      onDone() {
        if (choice === 'activate' && allowedCategories(categories).length === 0) showRestrictions();
      },
    });
  }

  return {
    ...sender,
    canRequest: canRequestCard(card?.state ?? null),
    offered: card ? offeredCardActions(card.state) : [],
    perform,
  };
}

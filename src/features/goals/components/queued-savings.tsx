import type { ReactNode } from 'react';

import { Pill } from '@/components/pill';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';

import { selectQueuedCents } from '../saving.service';

/** Until the server has them they are not in the goal's figure, and the card can still spend them. */
export function QueuedSavings({ goalId }: { goalId: string }): ReactNode {
  const { piggy, format } = useTexts();
  const cents = usePhoneState((state) => selectQueuedCents(state, goalId));
  return cents > 0 && <Pill icon="send" ink="blue" label={piggy.notSentYet(format.money(cents))} />;
}

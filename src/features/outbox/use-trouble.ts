import { shallowEqual } from 'react-redux';

import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';

import { selectTrouble, type Trouble } from './outbox.service';

export interface ToldTrouble extends Trouble {
  title: string;
  reason: string;
}

export function useTrouble(itemId: string | undefined): ToldTrouble | null {
  const { outbox, common } = useTexts();
  const trouble = usePhoneState((state) => selectTrouble(state, itemId), shallowEqual);
  if (!trouble) return null;
  const cause = outbox.causes[trouble.problem] ?? common.problems[trouble.problem];
  return {
    ...trouble,
    title: outbox[trouble.refused ? 'refused' : 'delayed'][trouble.file ?? 'item'],
    reason: trouble.refused ? cause : `${cause} ${outbox.keepsTrying}`,
  };
}

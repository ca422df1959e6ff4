import type { Card } from '@pataca/domain';
import type { ReactNode } from 'react';

import { Pill } from '@/components/pill';
import { useTexts } from '@/i18n/use-texts';

import { CARD_EMBLEMS } from '../card-emblems';

export function CardStatus({ card, solid }: { card: Card | null; solid?: boolean }): ReactNode {
  const state = card?.state ?? 'none';
  return <Pill {...CARD_EMBLEMS[state]} label={useTexts().card.status[state]} solid={solid} />;
}

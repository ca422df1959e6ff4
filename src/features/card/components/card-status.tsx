import type { Card } from '@pataca/domain';
import type { ReactNode } from 'react';

import { Pill } from '@/components/pill';
import { useAppStatus } from '@/hooks/use-app-status';
import { useTexts } from '@/i18n/use-texts';

import { cardEmblem } from '../card-emblems';

export function CardStatus({ card }: { card: Card | null }): ReactNode {
  const state = card?.state ?? 'none';
  return <Pill {...cardEmblem(state, useAppStatus().forChild)} label={useTexts().card.status[state]} />;
}

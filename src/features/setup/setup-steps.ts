import { allowedCategories, type Child, type Entry } from '@pataca/domain';
import { differenceInDays } from 'date-fns/differenceInDays';

export const STEP_COUNT = 4;
/** After this, what is missing is taken for the family's choice. A child may well have no phone. */
const NEW_FOR_DAYS = 30;

export type SetupStep = 'pair' | 'card' | 'cardOnItsWay' | 'activate' | 'places' | 'money';

function cardStep({ card }: Child): SetupStep | false {
  if (!card) return 'card';
  return card.state === 'requested' ? 'cardOnItsWay' : card.state === 'issued' && 'activate';
}

/** What a new account still lacks, in the order that a family goes about it. */
export function stepsLeft(child: Child, entries: Entry[], now: Date): SetupStep[] {
  const { status, createdAt, deviceCount, categories, shops, balanceCents } = child;
  if (status === 'closed' || !createdAt || differenceInDays(now, createdAt) >= NEW_FOR_DAYS) return [];
  const steps: (SetupStep | false)[] = [
    deviceCount === 0 && 'pair',
    cardStep(child),
    allowedCategories(categories).length === 0 && !shops.some(({ rule }) => rule === 'allow') && 'places',
    balanceCents === 0 && entries.every(({ kind }) => kind === 'card_decline') && 'money',
  ];
  return steps.filter((step) => step !== false);
}

import { ageAt, isSameKind, type Category, type Child, type LimitKind } from '@pataca/domain';

import type { Command } from '@/features/commands/command';

interface Suggestion {
  places: Category[];
  limits: (LimitKind & { amountCents: number })[];
}

/** Starting points, which are model-chosen and rest on no survey. */
function usualAt(age: number): { places: Category[]; dailySnackCents: number; weeklyCents: number } {
  const atSchool: Category[] = ['snack_bars', 'stationery_books'];
  if (age < 8) return { places: atSchool, dailySnackCents: 1200, weeklyCents: 6000 };
  if (age < 10) return { places: [...atSchool, 'entertainment'], dailySnackCents: 1500, weeklyCents: 9000 };
  return { places: [...atSchool, 'entertainment', 'transport'], dailySnackCents: 2000, weeklyCents: 15_000 };
}

/** Places and limits for the child's age, less those that the guardian has already chosen. */
export function suggestionFor(child: Child, now: Date): Suggestion {
  const { places, dailySnackCents, weeklyCents } = usualAt(ageAt(child.birthDate, now));
  const limits: Suggestion['limits'] = [
    { category: 'snack_bars', period: 'day', amountCents: dailySnackCents },
    { category: null, period: 'week', amountCents: weeklyCents },
  ];
  return {
    places: places.filter((place) => !child.categories[place]),
    limits: limits.filter((limit) => !child.limits.some((own) => isSameKind(own, limit))),
  };
}

export function acceptSuggestion(childId: string, { places, limits }: Suggestion): Command {
  const categories = Object.fromEntries(places.map((place) => [place, true]));
  return {
    subject: `suggestion:${childId}`,
    childId,
    label: (t, name) => t.setup.command(name),
    send: (api, { pinHash, rulesRevision }) =>
      api.restrict({ childId, rulesRevision, categories, limits }, pinHash),
    leaves: { child: { categories, limits } },
    // Sent again, it would undo whichever of its switches or limits was changed meanwhile.
    askAgainIfStale: true,
  };
}

import { abroadAt, CATEGORIES, restrictionsInput, type Category, type Child } from '@pataca/domain';
import { z } from 'zod';

import type { Command } from '@/features/commands/command';
import type { Texts } from '@/i18n/use-texts';
import { isUnderWay, selectCommand } from '@/store/commands.slice';
import type { PhoneState } from '@/store/root-reducer';

export const RESTRICTIONS = [...CATEGORIES, 'abroad'] as const;
export type Restriction = Category | 'abroad';

const { categories, allowAbroad, abroadUntil } = restrictionsInput.shape;
/** What a switch's command leaves is also what it sends. */
const leftBySwitch = z.object({ child: z.object({ categories, allowAbroad, abroadUntil }) });
type Change = z.infer<typeof leftBySwitch>['child'];

export const restrictionSubject = (childId: string, restriction: Restriction): string =>
  `restriction:${childId}:${restriction}`;

export const isAllowed = (child: Child, restriction: Restriction): boolean =>
  restriction === 'abroad' ? abroadAt(child, new Date()).allowAbroad : child.categories[restriction];

const placeName = (restriction: Restriction, words: Texts['restrictions']): string =>
  restriction === 'abroad' ? words.abroad : words.categories[restriction].name;

function changesUnderWay(state: PhoneState, childId: string): [Restriction, Change][] {
  return RESTRICTIONS.flatMap((restriction): [Restriction, Change][] => {
    const command = selectCommand(state, restrictionSubject(childId, restriction));
    return command && isUnderWay(command) ? [[restriction, leftBySwitch.parse(command.leaves).child]] : [];
  });
}

/** The guardian's choices that are on their way to the server: whether each is to be allowed. */
export function selectUnsaved(state: PhoneState, childId: string): Partial<Record<Restriction, boolean>> {
  return Object.fromEntries(
    changesUnderWay(state, childId).map(([restriction, change]) => [
      restriction,
      restriction === 'abroad' ? change.allowAbroad : change.categories?.[restriction],
    ]),
  );
}

/** Takes every unsaved choice along, so that the newest call is the only one that has to arrive. */
function switchCommand(
  state: PhoneState,
  childId: string,
  restriction: Restriction,
  own: Change,
): Omit<Command, 'label'> {
  const unsaved = changesUnderWay(state, childId);
  const all = [...unsaved.map(([, change]) => change), own].reduce((earlier, later) => ({
    ...earlier,
    ...later,
    categories: { ...earlier.categories, ...later.categories },
  }));
  return {
    subject: restrictionSubject(childId, restriction),
    page: 'restrictions',
    childId,
    send: (api, { pinHash, rulesRevision, series }) =>
      api.restrict({ childId, rulesRevision, series, ...all }, pinHash),
    leaves: { child: own },
    carries: unsaved.map(([each]) => restrictionSubject(childId, each)),
  };
}

export function restrict(
  state: PhoneState,
  childId: string,
  restriction: Restriction,
  allowed: boolean,
): Command {
  const change =
    restriction === 'abroad'
      ? { allowAbroad: allowed, abroadUntil: null }
      : { categories: { [restriction]: allowed } };
  return {
    ...switchCommand(state, childId, restriction, change),
    label: ({ restrictions: words }, name) =>
      words[allowed ? 'switchOn' : 'switchOff'](placeName(restriction, words), name),
  };
}

export function planTrip(state: PhoneState, childId: string, lastDay: string): Command {
  return {
    ...switchCommand(state, childId, 'abroad', { allowAbroad: true, abroadUntil: lastDay }),
    label: (t, name) => t.restrictions.trip.command(t.format.date(lastDay), name),
  };
}

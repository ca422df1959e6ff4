import { CATEGORIES, type Category, type Child, type RestrictionsInput } from '@pataca/domain';

import type { Command } from '@/features/commands/command';
import { showsResult } from '@/features/commands/shows-result';
import type { Texts } from '@/i18n/use-texts';
import { isUnderWay, selectCommand } from '@/store/commands.slice';
import { selectChild } from '@/store/family.selectors';
import type { PhoneState } from '@/store/root-reducer';

export const RESTRICTIONS = [...CATEGORIES, 'abroad'] as const;
export type Restriction = Category | 'abroad';

/** Whether each is to be allowed. */
type Choices = Partial<Record<Restriction, boolean>>;

export const restrictionSubject = (childId: string, restriction: Restriction): string =>
  `restriction:${childId}:${restriction}`;

export const isAllowed = (child: Child, restriction: Restriction): boolean =>
  restriction === 'abroad' ? child.allowAbroad : child.categories[restriction];

const placeName = (restriction: Restriction, words: Texts['restrictions']): string =>
  restriction === 'abroad' ? words.abroad : words.categories[restriction].name;

function changeFor({
  abroad,
  ...categories
}: Choices): Pick<RestrictionsInput, 'allowAbroad' | 'categories'> {
  return { allowAbroad: abroad, categories };
}

/** The guardian's choices that are on their way to the server. */
export function selectUnsaved(state: PhoneState, childId: string): Choices {
  const child = selectChild(state, childId);
  const choices: Choices = {};
  for (const restriction of RESTRICTIONS) {
    const command = selectCommand(state, restrictionSubject(childId, restriction));
    if (child && command && isUnderWay(command))
      choices[restriction] = showsResult(state, command) === isAllowed(child, restriction);
  }
  return choices;
}

/** Takes every unsaved choice along, so that the newest call is the only one that has to arrive. */
export function restrict(
  state: PhoneState,
  childId: string,
  restriction: Restriction,
  allowed: boolean,
): Command {
  const unsaved = selectUnsaved(state, childId);
  const change = changeFor({ ...unsaved, [restriction]: allowed });
  return {
    subject: restrictionSubject(childId, restriction),
    childId,
    label: ({ restrictions: words }, name) =>
      words[allowed ? 'switchOn' : 'switchOff'](placeName(restriction, words), name),
    send: (api, { pinHash, rulesRevision }) => api.restrict({ childId, rulesRevision, ...change }, pinHash),
    leaves: { child: changeFor({ [restriction]: allowed }) },
    carries: RESTRICTIONS.filter((each) => each in unsaved).map((each) => restrictionSubject(childId, each)),
  };
}

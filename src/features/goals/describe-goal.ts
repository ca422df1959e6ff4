import { bonusCentsOf, roomInGoal, type Child, type Goal } from '@pataca/domain';

import type { DrawingName } from '@/constants/drawings';
import { nicknameOf } from '@/features/children/nickname-of';
import type { Texts } from '@/i18n/use-texts';

import { allowancesToGo, MOST_COUNTED, type Outlook } from './allowances-to-go';

interface Prospect {
  picture: DrawingName;
  title: string;
  detail: string;
}

export function progressOf({ savedCents, targetCents }: Goal, { goals, format }: Texts): string {
  return goals.progress(format.money(savedCents), format.money(targetCents));
}

export function standingOf(goal: Goal, { goals, format }: Texts): string {
  return roomInGoal(goal) > 0 ? goals.toGo(format.money(roomInGoal(goal))) : goals.reached;
}

export function describeOutlook(
  { count, automaticCents }: Outlook,
  { piggy, format }: Texts,
): Omit<Prospect, 'picture'> {
  const [cents, other] = automaticCents;
  const pace = cents ? piggy.pace.steady(format.money(cents)) : piggy.pace.ifAll;
  return {
    title: count ? piggy.allowancesToGo(count) : piggy.manyAllowances(MOST_COUNTED),
    detail: other ? piggy.pace.uneven : pace,
  };
}

function fromAllowances(goal: Goal, child: Child, now: Date, t: Texts): Prospect[] {
  const outlook = allowancesToGo(goal, child.allowances, now);
  return outlook ? [{ picture: 'allowance', ...describeOutlook(outlook, t) }] : [];
}

function fromBonus(goal: Goal, child: Child, t: Texts): Prospect[] {
  if (goal.bonusPercent === 0 || roomInGoal(goal) === 0) return [];
  const { coming, ifSaved, late, from } = t.piggy.bonus;
  const cents = bonusCentsOf(goal);
  const promise = cents > 0 ? coming(t.format.money(cents)) : ifSaved;
  const detail = from(nicknameOf(child, t, goal.bonusGuardianId));
  return [{ picture: 'bonus', title: goal.unpaidOn ? late : promise, detail }];
}

/** What will bring the goal nearer, as a child is told. */
export function prospectsOf(goal: Goal, child: Child, now: Date, t: Texts): Prospect[] {
  return [...fromAllowances(goal, child, now, t), ...fromBonus(goal, child, t)];
}

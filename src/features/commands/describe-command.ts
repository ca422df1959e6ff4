import type { ProblemCode } from '@/api/problem';
import type { Glyph } from '@/constants/icons';
import type { Ink } from '@/constants/tokens';
import { CATALOGUES, type Texts } from '@/i18n/use-texts';
import type { TrackedCommand } from '@/store/commands.slice';
import { selectChild } from '@/store/family.selectors';
import { selectLanguage } from '@/store/language.slice';
import type { PhoneState } from '@/store/root-reducer';

import type { Command } from './command';

const LOOKS: Record<TrackedCommand['stage'], { icon: Glyph; ink: Ink }> = {
  sending: { icon: 'clock', ink: 'waiting' },
  checking: { icon: 'clock', ink: 'waiting' },
  unconfirmed: { icon: 'clock', ink: 'waiting' },
  done: { icon: 'check', ink: 'accent' },
  failed: { icon: 'alert', ink: 'danger' },
};

export function labelOf({ label, childId }: Pick<Command, 'label' | 'childId'>, state: PhoneState): string {
  return label(CATALOGUES[selectLanguage(state)], selectChild(state, childId)?.firstName ?? '');
}

export function problemOfCommand({ stage, problem }: TrackedCommand): ProblemCode | undefined {
  return stage === 'checking' || stage === 'unconfirmed' ? stage : problem;
}

/** What the user is told of a command away from the screen that sent it. */
export function describeCommand(
  command: TrackedCommand,
  t: Texts,
): { icon: Glyph; ink: Ink; title: string; detail?: string } {
  const problem = problemOfCommand(command);
  return {
    ...LOOKS[command.stage],
    title: t.commands.titled(t.commands.stage[command.stage], command.label),
    detail: problem && t.common.problems[problem],
  };
}

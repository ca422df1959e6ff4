import type { ProblemCode } from '@/api/problem';
import type { Glyph } from '@/constants/icons';
import type { Ink } from '@/constants/tokens';
import type { Texts } from '@/i18n/use-texts';
import type { TrackedCommand } from '@/store/commands.slice';

const LOOKS: Record<TrackedCommand['stage'], { icon: Glyph; ink: Ink }> = {
  sending: { icon: 'clock', ink: 'waiting' },
  checking: { icon: 'clock', ink: 'waiting' },
  unconfirmed: { icon: 'clock', ink: 'waiting' },
  done: { icon: 'check', ink: 'accent' },
  failed: { icon: 'alert', ink: 'danger' },
};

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

import type { Allowance, AllowanceEditInput } from '@pataca/domain';

import type { Command } from '@/features/commands/command';

import { allowanceRule } from './describe-allowance';

type Named = Pick<Allowance, 'id' | 'childId'>;
export type AllowanceTerms = Pick<
  Allowance,
  'amountCents' | 'every' | 'day' | 'note' | 'goalId' | 'savePercent'
>;

function edit(
  { id, childId }: Named,
  part: string,
  edits: AllowanceEditInput,
  label: Command['label'],
): Command {
  return {
    subject: `allowance:${id}:${part}`,
    childId,
    label,
    send: (api, { pinHash }) => api.editAllowance(id, edits, pinHash),
    leaves: { child: { allowances: [{ id, ...edits }] } },
  };
}

export function changeAllowance(allowance: Named, terms: AllowanceTerms): Command {
  return edit(allowance, 'terms', terms, (t, name) =>
    t.allowances.command.pay(name, allowanceRule(terms, t)),
  );
}

export function addAllowance({ id, childId }: Named, terms: AllowanceTerms): Command {
  return {
    ...changeAllowance({ id, childId }, terms),
    send: (api, { pinHash }) => api.addAllowance({ id, childId, ...terms }, pinHash),
  };
}

export function pauseAllowance(allowance: Named, paused: boolean): Command {
  return edit(allowance, 'pause', { paused }, (t, name) =>
    t.allowances.command[paused ? 'pause' : 'resume'](name),
  );
}

/** With null, no date is skipped. */
export function skipAllowance(allowance: Allowance, skipOn: string | null): Command {
  const command = edit(allowance, 'skip', { skipOn }, ({ allowances, format }, name) =>
    skipOn ? allowances.command.skip(name, format.date(skipOn)) : allowances.command.unskip(name),
  );
  // A missed date also stops being owed by being paid, so the state cannot tell that it was skipped.
  return skipOn && skipOn === allowance.unpaidOn ? { ...command, leaves: undefined } : command;
}

export function endAllowance({ id, childId }: Named): Command {
  return {
    subject: `allowance:${id}:terms`,
    childId,
    label: (t, name) => t.allowances.command.end(name),
    send: (api, { pinHash }) => api.endAllowance(id, pinHash),
    removes: { child: { allowances: [{ id }] } },
  };
}

import type { MoneyRequest } from '@pataca/domain';
import { createSelector } from '@reduxjs/toolkit';

import type { Command } from '@/features/commands/command';
import { approveRequest } from '@/features/requests/answer-commands';
import { selectPendingRequests } from '@/features/requests/request.selectors';
import { selectCommand, type TrackedCommand } from '@/store/commands.slice';
import type { PhoneState } from '@/store/root-reducer';

export const selectPendingClaims = createSelector(selectPendingRequests, (requests) =>
  requests.filter(({ kind }) => kind === 'task'),
);

export const totalOf = (claims: MoneyRequest[]): number =>
  claims.reduce((total, claim) => total + (claim.approvedAmountCents ?? claim.amountCents), 0);

/** Its label names the task, since several are paid at once. */
export const payClaim = (claim: MoneyRequest, guardianId?: string): Command => ({
  ...approveRequest(claim, guardianId, { kind: 'task', amountCents: claim.amountCents }),
  label: (t, name) => t.tasks.command.pay(claim.reason, name, t.format.money(claim.amountCents)),
});

export interface Payment {
  claim: MoneyRequest;
  /** `paid` is by this guardian. `closed` is any other end: declined, cancelled, or paid by another. */
  stage: 'open' | 'sending' | 'checking' | 'unconfirmed' | 'failed' | 'paid' | 'closed';
  command?: TrackedCommand;
}

/** The request is believed before the command, whose reply may have been lost. */
export function paymentOf(state: PhoneState, claim: MoneyRequest): Payment {
  const command = selectCommand(state, payClaim(claim).subject);
  if (claim.status === 'pending')
    return { claim, command, stage: command?.stage === 'done' ? 'checking' : (command?.stage ?? 'open') };
  const own = claim.status === 'approved' && claim.decidedBy === state.family.guardian?.id;
  return { claim, command, stage: own ? 'paid' : 'closed' };
}

/** An unconfirmed one can go again, since the server pays a claim once. */
export const isPayable = ({ stage }: Payment): boolean =>
  stage === 'open' || stage === 'failed' || stage === 'unconfirmed';

import type { Approval } from '@pataca/domain';

import type { ChildAccount } from '../../core/ledger/child-account';
import { fingerprintOf } from '../../core/ledger/outcome';
import { Refusal } from '../../platform/refusal';
import type { FindTarget } from '../explanations/explanation.service';

import { Requests, type RequestRecord } from './request.model';

const VERDICT_FIELDS = ['status', 'approvedAmountCents', 'guardianReply', 'decidedBy', 'terms'] as const;
export type Verdict = Pick<RequestRecord, (typeof VERDICT_FIELDS)[number]>;

export const UNDECIDED: Verdict = {
  status: 'pending',
  approvedAmountCents: null,
  guardianReply: null,
  decidedBy: null,
  terms: null,
};
export const CANCELLED: Verdict = { ...UNDECIDED, status: 'cancelled' };

export function approvedBy(
  guardianId: string,
  { kind: _kind, amountCents, reply, scope, ...others }: Approval,
): Verdict {
  const choices = { ...others, scope: scope === 'always' ? scope : null };
  return {
    status: 'approved',
    approvedAmountCents: amountCents,
    guardianReply: reply,
    decidedBy: guardianId,
    terms: Object.values(choices).some(Boolean) ? fingerprintOf(choices) : null,
  };
}

function hasLapsed({ status, expiresAt }: RequestRecord, now: Date): boolean {
  return status === 'pending' && expiresAt !== null && expiresAt <= now;
}

/** A repeat of the verdict that holds has nothing left to do. Any other comes too late. */
export function stillNeeds(request: RequestRecord, verdict: Verdict, now: Date): boolean {
  const holding = hasLapsed(request, now) ? CANCELLED : request;
  if (holding.status === 'pending') return true;
  if (VERDICT_FIELDS.some((field) => holding[field] !== verdict[field]))
    throw new Refusal('request_decided', `The request is already ${holding.status}`);
  return request.status === 'pending';
}

/** The child's pending requests, once those whose time is up are cancelled. */
export async function waitingRequests(account: ChildAccount): Promise<RequestRecord[]> {
  const { booking, child } = account;
  const pending = await booking.read(Requests.all({ childId: child.id, status: 'pending' }));
  const lapsed = pending.filter((request) => hasLapsed(request, booking.now));
  for (const { id } of lapsed) settleRequests(account, { id }, CANCELLED);
  return pending.filter((request) => !lapsed.includes(request));
}

/** Ends those of the child's pending requests that match `which`. */
export function settleRequests(
  { booking, child, revision }: ChildAccount,
  which: Partial<RequestRecord>,
  verdict: Verdict,
): void {
  booking.update(
    Requests,
    { ...which, childId: child.id, status: 'pending' },
    { ...verdict, decidedAt: booking.now, revision },
  );
}

export const findRequestToExplain: FindTarget = async ({ booking, child, revision }, id) => {
  const request = await booking.read(Requests.one({ id }));
  if (request?.childId !== child.id) throw new Refusal('not_found');
  return {
    targetId: id,
    revise() {
      if (request.status !== 'pending') throw new Refusal('request_decided');
      booking.update(Requests, { id }, { revision });
    },
  };
};

import { MAX_PENDING_REQUESTS, type MoneyRequestInput } from '@pataca/domain';

import type { ChildAccount } from '../../core/ledger/child-account';
import { mailGuardians } from '../../core/ledger/mail';
import { Refusal } from '../../platform/refusal';
import type { FindTarget } from '../explanations/explanation.service';
import { saveJustification } from '../explanations/justification-changes';

import { newRequestLetters } from './request.letters';
import { Requests, type RequestRecord } from './request.model';

export type Verdict = Pick<RequestRecord, 'status' | 'approvedAmountCents' | 'guardianReply'>;

export const CANCELLED: Verdict = { status: 'cancelled', approvedAmountCents: null, guardianReply: null };

export async function addRequest(account: ChildAccount, input: MoneyRequestInput): Promise<void> {
  const { booking, child, revision } = account;
  const { id, amountCents, reason, picture, audioPath, photoPath } = input;
  account.requireOpen();
  if (audioPath ?? photoPath) {
    const files = { audioPath, photoPath, text: null, picture: null };
    await saveJustification(account, { targetType: 'request', targetId: id, ...files });
  }
  const pending = await booking.read(Requests.count({ childId: child.id, status: 'pending' }));
  if (pending >= MAX_PENDING_REQUESTS) throw new Refusal('too_many_pending');

  booking.insert(Requests, {
    id,
    childId: child.id,
    revision,
    amountCents,
    reason,
    picture,
    status: 'pending',
    approvedAmountCents: null,
    guardianReply: null,
    createdAt: booking.now,
    decidedAt: null,
  });
  // A closed app hears nothing.
  await mailGuardians(account, newRequestLetters(child.firstName, amountCents), {
    topic: 'request',
    perHour: 1,
  });
}

/** A repeat of the verdict that holds has nothing left to do. Any other comes too late. */
export function stillNeeds(request: RequestRecord, verdict: Verdict): boolean {
  if (request.status === 'pending') return true;
  const repeated =
    request.status === verdict.status &&
    request.approvedAmountCents === verdict.approvedAmountCents &&
    request.guardianReply === verdict.guardianReply;
  if (!repeated) throw new Refusal('request_decided', `The request is already ${request.status}`);
  return false;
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

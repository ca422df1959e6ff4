import { MAX_PENDING_REQUESTS, type RequestInput } from '@pataca/domain';
import { add } from 'date-fns/add';

import type { ChildAccount } from '../../core/ledger/child-account';
import { Refusal } from '../../platform/refusal';
import { saveJustification } from '../explanations/justification-changes';

import type { KindRules } from './kind-rules';
import { UNDECIDED, waitingRequests } from './request-changes';
import { Requests, type NewRequest } from './request.model';

async function requireRoom(
  account: ChildAccount,
  { childId, kind, subject }: NewRequest,
  rules: KindRules,
): Promise<void> {
  const waiting = (await waitingRequests(account)).filter((other) => other.kind === kind);
  const asked =
    subject !== null &&
    (waiting.some((other) => other.subject === subject) ||
      (rules.approvedOnlyOnce &&
        (await account.booking.read(Requests.one({ childId, subject, kind, status: 'approved' })))));
  if (asked) throw new Refusal('already_asked');
  if (waiting.length >= MAX_PENDING_REQUESTS) throw new Refusal('too_many_pending');
}

export async function addRequest(
  account: ChildAccount,
  input: RequestInput,
  rules: KindRules,
): Promise<void> {
  const { booking, child, revision } = account;
  const { id, kind, reason, picture, audioPath, photoPath } = input;
  account.requireOpen();
  if (audioPath ?? photoPath) {
    const files = { audioPath, photoPath, text: null, picture: null };
    await saveJustification(account, { targetType: 'request', targetId: id, ...files });
  }
  const wish = await rules.wish(account, input);
  const request: NewRequest = {
    id,
    childId: child.id,
    revision,
    kind,
    entryId: null,
    cardId: null,
    goalId: null,
    taskId: null,
    doneOn: null,
    subject: null,
    ...wish,
    reason: reason ?? wish.reason,
    picture: picture ?? wish.picture ?? null,
    ...UNDECIDED,
    listed: true,
    createdAt: booking.now,
    expiresAt: rules.waitsFor ? add(booking.now, rules.waitsFor) : null,
    decidedAt: null,
    ...(!rules.answer && {
      status: 'approved',
      approvedAmountCents: wish.amountCents,
      decidedAt: booking.now,
      listed: false,
    }),
  };
  await requireRoom(account, request, rules);
  booking.insert(Requests, request);
  account.count('requestCount', 1);
  await rules.onAsked?.(account, request);
}

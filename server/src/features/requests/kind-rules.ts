import type { Approval, RequestInput, RequestKind } from '@pataca/domain';
import type { Duration } from 'date-fns';

import { bookTransfer } from '../../core/ledger/book-transfer';
import type { ChildAccount } from '../../core/ledger/child-account';
import type { GuardianAccount } from '../../core/ledger/guardian-account';
import type { TransferRecord } from '../../core/ledger/transfer.model';
import { Refusal } from '../../platform/refusal';

import type { NewRequest, RequestRecord } from './request.model';

/** The columns of a new request that its kind fills in. */
export type Wish = Pick<NewRequest, 'amountCents' | 'reason'> &
  Partial<Pick<NewRequest, 'entryId' | 'cardId' | 'goalId' | 'taskId' | 'doneOn' | 'subject' | 'picture'>>;

interface Answer {
  /** The approver's. */
  bank: GuardianAccount;
  account: ChildAccount;
  request: RequestRecord;
  approval: Approval;
  /** As `approvedCents` gave it. */
  cents: number | null;
}

/** What a feature registers in order to add a kind of request. */
export type KindRules<Kind extends RequestKind = RequestKind> = RulesFor<RequestInput<Kind>>;

interface RulesFor<Input> {
  /** Refuses what cannot be asked. The child's own reason and picture take the place of those given here. */
  wish(account: ChildAccount, input: Input): Wish | Promise<Wish>;
  /** Runs in the booking that stores the request. */
  onAsked?(account: ChildAccount, request: NewRequest): void | Promise<void>;
  /** An approved request holds its subject too, as a pending one always does. */
  approvedOnlyOnce?: true;
  /** Unanswered for this long, it is cancelled. */
  waitsFor?: Duration;
  /** A kind with no answer needs no guardian: `wish` does its work, and it is stored as approved and in no list. */
  answer?: {
    /** The request's `approvedAmountCents`. It refuses nothing, since it also serves to recognise a repeat. */
    approvedCents(request: RequestRecord, approval: Approval): number | null;
    /** If it returns a `Refusal`, its writes are stored and the request stays pending. */
    approve(answer: Answer): Refusal | void | Promise<Refusal | void>;
  };
}

/** The usual `approvedCents`. */
export function askedUnlessCorrected(request: RequestRecord, approval: Approval): number {
  return approval.amountCents ?? request.amountCents;
}

/** Sends the child that much, if anything, of what was asked. A short balance is recorded as a failed transfer. */
export function payUpTo(
  asked: { id: string | null; amountCents: number },
  { bank, account, cents }: Pick<Answer, 'bank' | 'account' | 'cents'>,
  named?: Pick<TransferRecord, 'origin' | 'note'>,
): Refusal | undefined {
  if (cents === null) return undefined;
  if (cents > asked.amountCents) throw new Refusal('amount_above_request');
  const { status } = bookTransfer(bank, account, {
    direction: 'to_child',
    amountCents: cents,
    requestId: asked.id,
    ...named,
  });
  return status === 'failed' ? new Refusal('insufficient_balance') : undefined;
}

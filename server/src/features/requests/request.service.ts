import type { MoneyRequest, MoneyRequestInput, RequestPage, RequestsQuery } from '@pataca/domain';

import type { Core } from '../../core/core';
import { eachChildOf, type Caller, type ChildCaller } from '../../core/families/access';
import { bookTransfer } from '../../core/ledger/book-transfer';
import type { Operand, Query } from '../../platform/database/query';
import { pageOf } from '../../platform/paging';
import { found, Refusal } from '../../platform/refusal';

import { addRequest, CANCELLED, settleRequests, stillNeeds, type Verdict } from './request-changes';
import { Requests } from './request.model';
import { fullRequests, requestView } from './request.view';

function childOfRequest(id: string): Query<string | null> {
  return Requests.value('childId', { id });
}

export class RequestService {
  constructor(private readonly core: Core) {}

  async ask(caller: ChildCaller, input: MoneyRequestInput): Promise<MoneyRequest> {
    const { childId } = caller;
    await this.core.ledger.book(
      (booking) => ({
        account: booking.child(caller, childId),
        outcome: booking.outcome('request', { ...input, childId }),
      }),
      ({ account, outcome }) => outcome.once(() => addRequest(account, input)),
    );
    return this.find(caller, input.id);
  }

  async approve(
    caller: Caller,
    id: string,
    loweredCents: number | null,
    guardianReply: string | null,
  ): Promise<MoneyRequest> {
    await this.core.ledger.book(
      (booking) => ({
        bank: booking.guardian(caller.guardianId),
        account: booking.child(caller, childOfRequest(id)),
        request: Requests.one({ id }).map(found),
      }),
      ({ bank, account, request }) => {
        const amountCents = loweredCents ?? request.amountCents;
        const verdict: Verdict = { status: 'approved', approvedAmountCents: amountCents, guardianReply };
        if (!stillNeeds(request, verdict)) return;
        if (amountCents > request.amountCents) throw new Refusal('amount_above_request');
        const { status } = bookTransfer(bank, account, { direction: 'to_child', amountCents, requestId: id });
        return status === 'failed'
          ? new Refusal('insufficient_balance')
          : settleRequests(account, { id }, verdict);
      },
    );
    return this.find(caller, id);
  }

  decline(caller: Caller, id: string, guardianReply: string | null): Promise<MoneyRequest> {
    return this.endUnpaid(caller, id, { status: 'declined', approvedAmountCents: null, guardianReply });
  }

  cancel(caller: Caller, id: string): Promise<MoneyRequest> {
    return this.endUnpaid(caller, id, CANCELLED);
  }

  async find(caller: Caller, id: string): Promise<MoneyRequest> {
    const [request] = await this.core.accounts.readFor(caller, childOfRequest(id), fullRequests({ id }));
    return requestView(found(request));
  }

  /** Takes a page from each child's index and merges them, so that old requests are never read. */
  async list(caller: Caller, { childId, status, before, limit }: RequestsQuery): Promise<RequestPage> {
    const { accounts, database } = this.core;
    const newestOf = (id: Operand<string>): ReturnType<typeof fullRequests> =>
      fullRequests(
        { childId: id, ...(status && { status }), position: { lt: before ?? Number.MAX_SAFE_INTEGER } },
        { orderBy: 'position', descending: true, limit: limit + 1 },
      );
    const newest = childId
      ? await accounts.readFor(caller, childId, newestOf(childId))
      : (await database.read(eachChildOf(caller, newestOf))).flat();
    newest.sort((one, other) => other.position - one.position);
    const { rows, nextBefore } = pageOf(newest, limit, ({ position }) => position);
    return { requests: rows.map(requestView), nextBefore };
  }

  private async endUnpaid(caller: Caller, id: string, verdict: Verdict): Promise<MoneyRequest> {
    await this.core.ledger.book(
      (booking) => ({ account: booking.child(caller, childOfRequest(id)), request: Requests.one({ id }) }),
      ({ account, request }) => {
        if (stillNeeds(found(request), verdict)) settleRequests(account, { id }, verdict);
      },
    );
    return this.find(caller, id);
  }
}

import type {
  Approval,
  Child,
  MoneyRequest,
  RequestInput,
  RequestKind,
  RequestPage,
  RequestsQuery,
} from '@pataca/domain';

import type { Core } from '../../core/core';
import { eachChildOf, type Caller, type ChildCaller } from '../../core/families/access';
import { cancellationOf, Outcomes } from '../../core/ledger/outcome.model';
import type { Operand, Query } from '../../platform/database/query';
import { pageOf } from '../../platform/paging';
import { found, invalidFields, Refusal } from '../../platform/refusal';

import { addRequest } from './add-request';
import type { KindRules } from './kind-rules';
import {
  approvedBy,
  CANCELLED,
  settleRequests,
  stillNeeds,
  UNDECIDED,
  type Verdict,
} from './request-changes';
import { Requests } from './request.model';
import { fullRequests, requestView } from './request.view';

function childOfRequest(id: string): Query<string | null> {
  return Requests.value('childId', { id });
}

export class RequestService {
  private readonly kinds = new Map<RequestKind, KindRules>();

  constructor(private readonly core: Core) {}

  addKind<Kind extends RequestKind>(kind: Kind, rules: KindRules<Kind>): void {
    this.kinds.set(kind, rules);
  }

  /** A kind that needs no answer has already changed the account, so that comes too. */
  async ask(caller: ChildCaller, input: RequestInput): Promise<{ request: MoneyRequest; child?: Child }> {
    const { childId } = caller;
    // The fingerprints that release 1 stored name no kind.
    const kind = input.kind === 'money' ? null : input.kind;
    await this.core.ledger.book(
      (booking) => ({
        account: booking.child(caller, childId),
        outcome: booking.outcome('request', { ...input, kind, childId }),
        cancelled: Outcomes.count(cancellationOf('request', input.id, childId)),
      }),
      ({ account, outcome, cancelled }) => {
        if (cancelled) throw new Refusal('id_reused', 'This request was cancelled');
        return outcome.once(() => addRequest(account, input, this.rulesOf(input)));
      },
    );
    const request = await this.find(caller, input.id);
    if (this.rulesOf(input).answer) return { request };
    return { request, child: await this.core.accounts.child(caller, childId) };
  }

  async approve(caller: Caller, id: string, approval: Approval): Promise<MoneyRequest> {
    await this.core.ledger.book(
      (booking) => ({
        bank: booking.guardian(caller.guardianId),
        account: booking.child(caller, childOfRequest(id)),
        request: Requests.one({ id }).map(found),
      }),
      async ({ bank, account, request }, { now }) => {
        if (approval.kind !== request.kind)
          throw invalidFields({ kind: `Expected ${request.kind}, the request's kind` });
        const { answer } = this.rulesOf(request);
        const cents = answer?.approvedCents(request, approval) ?? null;
        const verdict = approvedBy(caller.guardianId, { ...approval, amountCents: cents });
        if (!stillNeeds(request, verdict, now)) return;
        const refusal = await answer?.approve({ bank, account, request, approval, cents });
        return refusal ?? settleRequests(account, { id }, verdict);
      },
    );
    return this.find(caller, id);
  }

  decline(caller: Caller, id: string, guardianReply: string | null): Promise<MoneyRequest> {
    const verdict: Verdict = {
      ...UNDECIDED,
      status: 'declined',
      guardianReply,
      decidedBy: caller.guardianId,
    };
    return this.endUnapproved(caller, id, verdict);
  }

  /** A request that is not found may still be on its way, so its id is retired. */
  async cancel(caller: ChildCaller, id: string): Promise<MoneyRequest> {
    const { childId } = caller;
    const cancellation = cancellationOf('request', id, childId);
    await this.core.ledger.book(
      (booking) => ({
        account: booking.child(caller, childId),
        arrived: Requests.count({ id, childId }),
        cancelled: Outcomes.count(cancellation),
      }),
      ({ arrived, cancelled }, booking) => {
        if (!arrived && !cancelled) booking.reserveId(cancellation.scope, cancellation.id);
      },
    );
    return this.endUnapproved(caller, id, CANCELLED);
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
        {
          childId: id,
          listed: true,
          ...(status && { status }),
          position: { lt: before ?? Number.MAX_SAFE_INTEGER },
        },
        { orderBy: 'position', descending: true, limit: limit + 1 },
      );
    const newest = childId
      ? await accounts.readFor(caller, childId, newestOf(childId))
      : (await database.read(eachChildOf(caller, newestOf))).flat();
    newest.sort((one, other) => other.position - one.position);
    const { rows, nextBefore } = pageOf(newest, limit, ({ position }) => position);
    return { requests: rows.map(requestView), nextBefore };
  }

  private rulesOf({ kind }: { kind: RequestKind }): KindRules {
    const rules = this.kinds.get(kind);
    if (!rules) throw new Error(`No feature added the request kind ${kind}`);
    return rules;
  }

  private async endUnapproved(caller: Caller, id: string, verdict: Verdict): Promise<MoneyRequest> {
    await this.core.ledger.book(
      (booking) => ({
        account: booking.child(caller, childOfRequest(id)),
        request: Requests.one({ id }).map(found),
      }),
      ({ account, request }, { now }) => {
        if (stillNeeds(request, verdict, now)) settleRequests(account, { id }, verdict);
      },
    );
    return this.find(caller, id);
  }
}

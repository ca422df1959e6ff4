import {
  MAX_PENDING_REQUESTS,
  type MoneyRequest,
  type MoneyRequestInput,
  type RequestPage,
  type RequestsQuery,
} from '@pataca/domain';

import type { FamilyAccounts } from '../../core/families/account.service';
import type { Ledger } from '../../core/ledger/ledger.service';
import type { LockedChild } from '../../core/ledger/locked-child';
import type { Caller, ChildCaller } from '../../core/sessions/caller';
import { readPage } from '../../platform/paging';
import { found, Refusal } from '../../platform/refusal';
import type { JustificationWriter } from '../justifications/justification-writer';
import { bookTransfer, lockBothSides } from '../transfers/book-transfer';

import { mailAboutRequest, type RequestMailNeeds } from './request-mail';
import type { FullRequest, RequestRecord, RequestRepository } from './request.repository';
import { requestView } from './request.view';

type Verdict = Pick<RequestRecord, 'status' | 'approvedAmountCents' | 'guardianReply'>;

const CANCELLED: Verdict = { status: 'cancelled', approvedAmountCents: null, guardianReply: null };

interface Needs extends RequestMailNeeds {
  ledger: Ledger;
  accounts: FamilyAccounts;
  requests: RequestRepository;
  justificationWriter: JustificationWriter;
}

/** A repeat of the verdict that holds has nothing left to do. Any other comes too late. */
function stillNeeds(request: RequestRecord, verdict: Verdict): boolean {
  if (request.status === 'pending') return true;
  const repeated =
    request.status === verdict.status &&
    request.approvedAmountCents === verdict.approvedAmountCents &&
    request.guardianReply === verdict.guardianReply;
  if (!repeated) throw new Refusal('request_decided', `The request is already ${request.status}`);
  return false;
}

export class RequestService {
  constructor(private readonly needs: Needs) {}

  async ask(caller: ChildCaller, input: MoneyRequestInput): Promise<MoneyRequest> {
    const asker = await this.needs.ledger.book(caller.guardianId, async (booking) => {
      const account = await booking.lockChild(caller, caller.childId);
      await booking.once('request', { ...input, childId: caller.childId }, () => this.add(account, input));
      return booking.batch.child;
    });
    // A retry changes no child, and so sends no mail.
    if (asker) mailAboutRequest(this.needs, asker, input.amountCents);
    return requestView(await this.request(input.id));
  }

  async approve(
    { guardianId }: Caller,
    id: string,
    loweredCents: number | null,
    guardianReply: string | null,
  ): Promise<MoneyRequest> {
    const asked = await this.request(id);
    const amountCents = loweredCents ?? asked.amountCents;
    const verdict: Verdict = { status: 'approved', approvedAmountCents: amountCents, guardianReply };
    const paid = await this.needs.ledger.book(guardianId, async (booking) => {
      const sides = await lockBothSides(booking, guardianId, asked.childId);
      if (!stillNeeds(await this.request(id), verdict)) return true;
      if (amountCents > asked.amountCents) throw new Refusal('amount_above_request');
      if (bookTransfer(sides, { direction: 'to_child', amountCents, requestId: id }).status === 'failed')
        return false;
      await this.settle(sides.account, id, verdict);
      return true;
    });
    if (!paid) throw new Refusal('insufficient_balance');
    return requestView(await this.request(id));
  }

  decline(caller: Caller, id: string, guardianReply: string | null): Promise<MoneyRequest> {
    return this.endUnpaid(caller, id, { status: 'declined', approvedAmountCents: null, guardianReply });
  }

  cancel(caller: Caller, id: string): Promise<MoneyRequest> {
    return this.endUnpaid(caller, id, CANCELLED);
  }

  async cancelAllOf(account: LockedChild): Promise<void> {
    for (const { id } of await this.pendingOf(account)) await this.settle(account, id, CANCELLED);
  }

  async find(caller: Caller, id: string): Promise<MoneyRequest> {
    const request = await this.request(id);
    await this.needs.accounts.requireVisible(caller, request.childId);
    return requestView(request);
  }

  async list(caller: Caller, { childId, ...page }: RequestsQuery): Promise<RequestPage> {
    if (childId) await this.needs.accounts.requireVisible(caller, childId);
    const viewer = { guardianId: caller.guardianId, childId: childId ?? caller.childId };
    const { rows, nextBefore } = await readPage(
      page.limit,
      (limit) => this.needs.requests.list(viewer, { ...page, limit }),
      ({ position }) => position,
    );
    return { requests: rows.map(requestView), nextBefore };
  }

  private async add(
    account: LockedChild,
    { id, amountCents, reason, picture, audioPath, photoPath }: MoneyRequestInput,
  ): Promise<void> {
    account.requireOpen();
    if (audioPath ?? photoPath) {
      await this.needs.justificationWriter.replace(account, {
        targetType: 'request',
        targetId: id,
        text: null,
        picture: null,
        audioPath,
        photoPath,
      });
    }
    if ((await this.pendingOf(account)).length >= MAX_PENDING_REQUESTS) throw new Refusal('too_many_pending');
    await this.needs.requests.add({
      id,
      childId: account.child.id,
      revision: account.revision,
      amountCents,
      reason,
      picture,
      status: 'pending',
      approvedAmountCents: null,
      guardianReply: null,
      createdAt: account.now,
      decidedAt: null,
    });
    account.revise();
  }

  private async endUnpaid(caller: Caller, id: string, verdict: Verdict): Promise<MoneyRequest> {
    const { childId } = await this.request(id);
    await this.needs.ledger.book(caller.guardianId, async (booking) => {
      const account = await booking.lockChild(caller, childId);
      if (stillNeeds(await this.request(id), verdict)) await this.settle(account, id, verdict);
    });
    return requestView(await this.request(id));
  }

  private async settle(account: LockedChild, id: string, verdict: Verdict): Promise<void> {
    await this.needs.requests.update(id, { ...verdict, decidedAt: account.now, revision: account.revision });
    account.revise();
  }

  private pendingOf({ child }: LockedChild): Promise<FullRequest[]> {
    return this.needs.requests.list(
      { guardianId: child.guardianId, childId: child.id },
      { status: 'pending', limit: MAX_PENDING_REQUESTS },
    );
  }

  private async request(id: string): Promise<FullRequest> {
    return found(await this.needs.requests.find(id));
  }
}

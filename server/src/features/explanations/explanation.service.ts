import {
  awaitsExplanation,
  canBeExplained,
  type Justification,
  type JustificationInput,
  type JustificationRemovalInput,
} from '@pataca/domain';

import type { LedgerRepository } from '../../core/ledger/ledger.repository';
import type { Ledger } from '../../core/ledger/ledger.service';
import type { LockedChild } from '../../core/ledger/locked-child';
import type { ChildCaller } from '../../core/sessions/caller';
import { invalidFields, Refusal } from '../../platform/refusal';
import type { JustificationWriter } from '../justifications/justification-writer';
import type {
  JustificationRepository,
  JustificationTarget,
} from '../justifications/justification.repository';
import { justificationView } from '../justifications/justification.view';
import type { RequestRepository } from '../requests/request.repository';
import { entryView } from '../statement/entry.view';
import type { StatementRepository } from '../statement/statement.repository';

interface Needs {
  ledger: Ledger;
  ledgerRows: LedgerRepository;
  statement: StatementRepository;
  requests: RequestRepository;
  justifications: JustificationRepository;
  justificationWriter: JustificationWriter;
}

export class ExplanationService {
  constructor(private readonly needs: Needs) {}

  /** Gives the target's explanation as it now stands, which for a late retry may be none. */
  explain(caller: ChildCaller, input: JustificationInput): Promise<Justification | null> {
    const { ledger, justificationWriter, justifications } = this.needs;
    return ledger.book(caller.guardianId, async (booking) => {
      const account = await booking.lockChild(caller, caller.childId);
      await booking.once('justification', { ...input, childId: caller.childId }, async () => {
        await this.reviseTarget(account, input, true);
        await justificationWriter.replace(account, input);
      });
      const standing = await justifications.find(input);
      return standing && justificationView(standing);
    });
  }

  async remove(caller: ChildCaller, input: JustificationRemovalInput): Promise<void> {
    await this.needs.ledger.book(caller.guardianId, async (booking) => {
      const account = await booking.lockChild(caller, caller.childId);
      await booking.once('justification', { ...input, childId: caller.childId }, async () => {
        await this.reviseTarget(account, input, false);
        await this.needs.justificationWriter.remove(input);
      });
    });
  }

  private async reviseTarget(
    account: LockedChild,
    target: JustificationTarget,
    explained: boolean,
  ): Promise<void> {
    if (target.targetType === 'entry') await this.reviseEntry(account, target.targetId, explained);
    else await this.reviseRequest(account, target.targetId);
    account.revise();
  }

  private async reviseEntry(account: LockedChild, id: string, explained: boolean): Promise<void> {
    const entry = await this.needs.statement.findEntry(id);
    if (entry?.childId !== account.child.id) throw new Refusal('not_found');
    if (!canBeExplained(entry.kind))
      throw invalidFields({ targetId: 'Only a purchase or a declined attempt can be explained' });
    const counts = awaitsExplanation({ ...entryView(entry), justification: null });
    if (counts && explained !== Boolean(entry.justification)) account.countUnexplained(explained ? -1 : 1);
    await this.needs.ledgerRows.reviseEntries(account.child.id, entry.refId, account.revision);
  }

  private async reviseRequest(account: LockedChild, id: string): Promise<void> {
    const request = await this.needs.requests.find(id);
    if (request?.childId !== account.child.id) throw new Refusal('not_found');
    if (request.status !== 'pending') throw new Refusal('request_decided');
    await this.needs.requests.update(id, { revision: account.revision });
  }
}

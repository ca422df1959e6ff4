import type { Transfer, TransferOrder } from '@pataca/domain';

import type { Core } from '../../core/core';
import { holdsErased, type Caller } from '../../core/families/access';
import { bookTransfer } from '../../core/ledger/book-transfer';
import { cancellationOf, Outcomes } from '../../core/ledger/outcome.model';
import { maySeeTransfer, Transfers, type TransferRecord } from '../../core/ledger/transfer.model';
import { together } from '../../platform/database/query';
import { found, Refusal } from '../../platform/refusal';

import { transferView } from './transfer.view';

export class TransferService {
  constructor(private readonly core: Core) {}

  async send(caller: Caller, order: TransferOrder): Promise<Transfer> {
    const transfer = await this.book(caller, order).catch((error: unknown) =>
      this.asRepeat(caller, order, error),
    );
    // Refused only now, so that the failed transfer stays on record.
    if (transfer.status === 'failed') throw new Refusal('insufficient_balance');
    return transferView(transfer);
  }

  /** The transfer that pays an erased account's debt hides the account again, and must still be safe to repeat. */
  private async asRepeat(caller: Caller, order: TransferOrder, error: unknown): Promise<TransferRecord> {
    if (!(error instanceof Refusal) || error.code !== 'not_found') throw error;
    const { id, childId, amountCents } = order;
    const { erased, transfer } = await this.core.database.read(
      together({
        erased: holdsErased(caller, childId),
        transfer: Transfers.one({ id, guardianId: caller.guardianId, amountCents }),
      }),
    );
    return found(erased && transfer?.childId === childId ? transfer : null);
  }

  private book(caller: Caller, order: TransferOrder): Promise<TransferRecord> {
    const { guardianId } = caller;
    return this.core.ledger.book(
      (booking) => ({
        bank: booking.guardian(guardianId),
        account: booking.child(caller, order.childId, order.direction === 'to_child' ? 'family' : 'holder'),
        outcome: booking.outcome('transfer', order),
        cancelled: Outcomes.count(cancellationOf('transfer', order.id, guardianId)),
      }),
      async ({ bank, account, outcome, cancelled }, booking) => {
        if (cancelled) throw new Refusal('id_reused', 'This transfer was cancelled');
        if (outcome.isRepeat)
          return (
            (await booking.read(Transfers.one({ id: order.id, guardianId }))) ?? new Refusal('id_reused')
          );
        outcome.store();
        const onlyPaysDebt =
          order.direction === 'to_child' && order.amountCents <= -account.child.balanceCents;
        if (!onlyPaysDebt) account.requireOpen();
        return bookTransfer(bank, account, account.child.erasedAt ? { ...order, note: null } : order);
      },
    );
  }

  /** The transfer and its cancellation both rest on the guardian's revision, so the later one sees the earlier. */
  cancelUnlessArrived({ guardianId }: Caller, id: string): Promise<Transfer | null> {
    const cancellation = cancellationOf('transfer', id, guardianId);
    return this.core.ledger.book(
      (booking) => ({
        bank: booking.guardian(guardianId),
        cancelled: Outcomes.count(cancellation),
        transfer: Transfers.one({ id, guardianId }),
      }),
      ({ cancelled, transfer }, booking) => {
        if (!transfer && !cancelled) booking.reserveId(cancellation.scope, cancellation.id);
        return transfer && transferView(transfer);
      },
    );
  }

  async find(caller: Caller, id: string): Promise<Transfer> {
    const childId = Transfers.value('childId', { id });
    const transfer = found(await this.core.accounts.readFor(caller, childId, Transfers.one({ id })));
    if (!maySeeTransfer(transfer, caller.guardianId)) throw new Refusal('not_found');
    return transferView(transfer);
  }
}

import type { Transfer, TransferOrder } from '@pataca/domain';

import type { Core } from '../../core/core';
import type { Caller } from '../../core/families/access';
import { bookTransfer } from '../../core/ledger/book-transfer';
import { Outcomes } from '../../core/ledger/outcome.model';
import { Transfers } from '../../core/ledger/transfer.model';
import { found, Refusal } from '../../platform/refusal';

import { transferView } from './transfer.view';

export class TransferService {
  constructor(private readonly core: Core) {}

  async send(caller: Caller, order: TransferOrder): Promise<Transfer> {
    const { guardianId } = caller;
    const transfer = await this.core.ledger.book(
      (booking) => ({
        bank: booking.guardian(guardianId),
        account: booking.child(caller, order.childId, order.direction === 'to_child' ? 'family' : 'holder'),
        outcome: booking.outcome('transfer', order),
      }),
      async ({ bank, account, outcome }, booking) => {
        if (outcome.isRepeat)
          return (
            (await booking.read(Transfers.one({ id: order.id, guardianId }))) ?? new Refusal('id_reused')
          );
        outcome.store();
        const onlyPaysDebt =
          order.direction === 'to_child' && order.amountCents <= -account.child.balanceCents;
        if (!onlyPaysDebt) account.requireOpen();
        return bookTransfer(bank, account, order);
      },
    );
    // Refused only now, so that the failed transfer stays on record.
    if (transfer.status === 'failed') throw new Refusal('insufficient_balance');
    return transferView(transfer);
  }

  /** The transfer and its cancellation compete for the id's one outcome. */
  cancelUnlessArrived({ guardianId }: Caller, id: string): Promise<Transfer | null> {
    return this.core.ledger.book(
      (booking) => ({
        bank: booking.guardian(guardianId),
        idIsTaken: Outcomes.count({ scope: 'transfer', id }),
        transfer: Transfers.one({ id, guardianId }),
      }),
      ({ idIsTaken, transfer }, booking) => {
        if (!idIsTaken) booking.reserveId('transfer', id);
        return transfer && transferView(transfer);
      },
    );
  }

  async find(caller: Caller, id: string): Promise<Transfer> {
    const childId = Transfers.value('childId', { id });
    return transferView(found(await this.core.accounts.readFor(caller, childId, Transfers.one({ id }))));
  }
}

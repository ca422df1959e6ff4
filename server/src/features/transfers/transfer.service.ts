import type { Transfer, TransferOrder } from '@pataca/domain';

import type { FamilyAccounts } from '../../core/families/account.service';
import type { Ledger } from '../../core/ledger/ledger.service';
import type { Caller } from '../../core/sessions/caller';
import { found, Refusal } from '../../platform/refusal';

import { bookTransfer, lockBothSides } from './book-transfer';
import type { TransferRepository } from './transfer.repository';
import { transferView } from './transfer.view';

interface Needs {
  ledger: Ledger;
  accounts: FamilyAccounts;
  transfers: TransferRepository;
}

export class TransferService {
  constructor(private readonly needs: Needs) {}

  async send({ guardianId }: Caller, order: TransferOrder): Promise<Transfer> {
    const transfer = await this.needs.ledger.book(guardianId, async (booking) => {
      const sides = await lockBothSides(booking, guardianId, order.childId);
      return booking.once('transfer', order, () => {
        sides.account.requireOpen();
        return transferView(bookTransfer(sides, order));
      });
    });
    // Refused only now, so that the failed transfer stays on record.
    if (transfer.status === 'failed') throw new Refusal('insufficient_balance');
    return transfer;
  }

  async cancelUnlessArrived(caller: Caller, id: string): Promise<Transfer | null> {
    const { ledger, transfers, accounts } = this.needs;
    await ledger.book(caller.guardianId, async (booking) => {
      await booking.lockGuardian(caller.guardianId);
      await booking.retireId('transfer', id);
    });
    const [transfer, children] = await Promise.all([transfers.find(id), accounts.children(caller)]);
    return transfer && children.some((child) => child.id === transfer.childId)
      ? transferView(transfer)
      : null;
  }

  async find(caller: Caller, id: string): Promise<Transfer> {
    const transfer = found(await this.needs.transfers.find(id));
    await this.needs.accounts.requireVisible(caller, transfer.childId);
    return transferView(transfer);
  }
}

import { Refusal } from '../../platform/refusal';

import type { ChildAccount } from './child-account';
import type { GuardianAccount } from './guardian-account';
import { Transfers, type TransferRecord } from './transfer.model';

type Order = Pick<TransferRecord, 'direction' | 'amountCents'> &
  Partial<Pick<TransferRecord, 'id' | 'note' | 'requestId' | 'origin' | 'orderId' | 'dueOn'>>;

/** Moves both balances. When the payer is short it moves nothing, and records the transfer as failed. */
export function bookTransfer(bank: GuardianAccount, account: ChildAccount, order: Order): TransferRecord {
  const { booking } = account;
  const { id = booking.reserveId('transfer'), note = null, requestId = null, direction, amountCents } = order;
  const toChild = direction === 'to_child';
  const covered = amountCents <= (toChild ? bank.guardian.balanceCents : account.availableCents);
  if (covered) {
    const childGain = toChild ? amountCents : -amountCents;
    bank.move('transfer', id, -childGain);
    account.post(toChild ? 'transfer_in' : 'transfer_out', id, childGain);
  }
  const transfer: TransferRecord = {
    id,
    childId: account.child.id,
    guardianId: bank.guardian.id,
    direction,
    amountCents,
    note,
    origin: order.origin ?? (requestId ? 'request' : 'guardian'),
    requestId,
    orderId: order.orderId ?? null,
    dueOn: order.dueOn ?? null,
    status: covered ? 'completed' : 'failed',
    failureReason: covered ? null : 'insufficient_balance',
    createdAt: booking.now,
  };
  booking.insert(Transfers, transfer);
  return transfer;
}

/** Empties an account that has no savings left into its holder's bank balance. */
export async function returnWholeBalance(account: ChildAccount): Promise<void> {
  const { booking, child } = account;
  if (child.balanceCents <= 0) return;
  const bank = await booking.read(booking.guardian(child.holderId));
  bookTransfer(bank, account, {
    direction: 'to_guardian',
    amountCents: child.balanceCents,
    origin: 'closing',
  });
}

/** Brings a balance that is below zero back to it, from the holder's bank balance. */
export async function coverDebt(account: ChildAccount): Promise<void> {
  const { booking, child } = account;
  if (child.balanceCents >= 0) return;
  const bank = await booking.read(booking.guardian(child.holderId));
  const { status } = bookTransfer(bank, account, {
    direction: 'to_child',
    amountCents: -child.balanceCents,
    origin: 'closing',
  });
  if (status === 'failed') throw new Refusal('insufficient_balance');
}

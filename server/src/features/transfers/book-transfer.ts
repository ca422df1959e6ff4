import type { TransferRecord } from '../../core/ledger/ledger.repository';
import type { Booking } from '../../core/ledger/ledger.service';
import type { LockedChild } from '../../core/ledger/locked-child';
import type { LockedGuardian } from '../../core/ledger/locked-guardian';

type Order = Pick<TransferRecord, 'direction' | 'amountCents'> &
  Partial<Pick<TransferRecord, 'id' | 'note' | 'requestId'>>;

export interface BothSides {
  booking: Booking;
  bank: LockedGuardian;
  account: LockedChild;
}

export async function lockBothSides(
  booking: Booking,
  guardianId: string,
  childId: string,
): Promise<BothSides> {
  const bank = await booking.lockGuardian(guardianId);
  const account = await booking.lockChild({ guardianId, childId }, childId);
  return { booking, bank, account };
}

/** Moves both balances. When the payer is short it moves nothing, and records the transfer as failed. */
export function bookTransfer({ booking, bank, account }: BothSides, order: Order): TransferRecord {
  const { id = booking.reserveId('transfer'), note = null, requestId = null, direction, amountCents } = order;
  const toChild = direction === 'to_child';
  const covered = amountCents <= (toChild ? bank.guardian : account.child).balanceCents;
  if (covered) {
    const childGain = toChild ? amountCents : -amountCents;
    bank.move('transfer', id, -childGain);
    account.post(toChild ? 'transfer_in' : 'transfer_out', id, childGain);
  }
  const transfer: TransferRecord = {
    id,
    childId: account.child.id,
    direction,
    amountCents,
    note,
    requestId,
    status: covered ? 'completed' : 'failed',
    failureReason: covered ? null : 'insufficient_balance',
    createdAt: account.now,
  };
  booking.batch.transfers.push(transfer);
  return transfer;
}

export function returnWholeBalance(sides: BothSides): void {
  const amountCents = sides.account.child.balanceCents;
  if (amountCents > 0) bookTransfer(sides, { direction: 'to_guardian', amountCents });
}

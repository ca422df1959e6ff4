import { randomUUID } from 'node:crypto';

import { Guardians, type GuardianRecord } from '../families/guardian.model';

import { Account } from './account';
import type { Announcement } from './announcement';
import type { Booking } from './booking';
import { BankMovements, type BankMovementRecord } from './entry.model';

export class GuardianAccount extends Account<GuardianRecord> {
  constructor(booking: Booking, guardian: GuardianRecord) {
    super(booking, Guardians, guardian);
  }

  get guardian(): GuardianRecord {
    return this.row;
  }

  get announcement(): Announcement {
    return { about: 'guardian', id: this.row.id, revision: this.revision };
  }

  /** The one way that a bank balance moves. */
  move(source: BankMovementRecord['source'], refId: string, amountCents: number): void {
    this.moveBalance(amountCents);
    if (amountCents > 0 && this.row.arrears) this.change({ arrears: 'funded' });
    this.booking.insert(BankMovements, {
      id: randomUUID(),
      guardianId: this.row.id,
      source,
      refId,
      amountCents,
      createdAt: this.booking.now,
    });
  }
}

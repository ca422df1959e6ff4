import type { Model } from '../../platform/database/model';
import { givenFields } from '../../platform/database/writes';
import { invalidFields, Refusal } from '../../platform/refusal';

import type { Announcement } from './announcement';
import type { Booking } from './booking';

export interface AccountRow {
  id: string;
  revision: number;
  balanceCents: number;
}

/** A guardian or a child, as one booking read it and has changed it since. */
export abstract class Account<Row extends AccountRow> {
  /** The revision that this booking's changes carry. */
  readonly revision: number;
  private readonly changes: Partial<Row> = {};

  constructor(
    readonly booking: Booking,
    private readonly model: Model<Row, object>,
    protected row: Row,
  ) {
    this.revision = row.revision + 1;
  }

  abstract get announcement(): Announcement;

  get isChanged(): boolean {
    return this.row.revision === this.revision;
  }

  /** With no fields it only raises the revision, as any other write of the booking would. */
  change(fields: Partial<Omit<Row, keyof AccountRow>> = {}): void {
    this.write(givenFields(fields));
  }

  /** The booking calls this last, so that all the changes make one write. */
  writeToBooking(): void {
    const fields = { revision: this.revision, ...this.changes };
    this.booking.update(this.model, { id: this.row.id } as Partial<Row>, fields);
    this.booking.announce(this.announcement);
  }

  protected moveBalance(amountCents: number, { mayOverdraw = false } = {}): number {
    const balanceCents = this.row.balanceCents + amountCents;
    if (amountCents < 0 && balanceCents < 0 && !mayOverdraw) throw new Refusal('insufficient_balance');
    if (!Number.isSafeInteger(balanceCents))
      throw invalidFields({ amountCents: 'The balance would be too large to keep exactly' });
    this.write({ balanceCents });
    return balanceCents;
  }

  private write(fields: object): void {
    Object.assign(this.changes, fields);
    this.row = { ...this.row, ...fields, revision: this.revision };
  }
}

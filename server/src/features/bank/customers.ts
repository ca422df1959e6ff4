import { randomUUID } from 'node:crypto';

import { visibleLine, type BankEvent } from '@pataca/domain';

import { eachChildOf } from '../../core/families/access';
import { Guardians } from '../../core/families/guardian.model';
import type { Booking } from '../../core/ledger/booking';
import type { GuardianAccount } from '../../core/ledger/guardian-account';
import { Mails } from '../../platform/mail/mail.model';
import { Refusal } from '../../platform/refusal';
import { shutEveryoneOut } from '../sign-in/shut-everyone-out';

type CustomerEvent = Extract<BankEvent, { email: string }>;
type UpdateEvent = Extract<BankEvent, { type: 'customer.updated' }>;

async function requireFreeEmail(booking: Booking, { email, bankAccountId }: CustomerEvent): Promise<void> {
  if (await booking.read(Guardians.count({ email, bankAccountId: { ne: bankAccountId } })))
    throw new Refusal('id_reused', 'This e-mail address is already enrolled');
}

export async function enrolCustomer(booking: Booking, event: CustomerEvent): Promise<GuardianAccount> {
  await requireFreeEmail(booking, event);
  return booking.addGuardian({
    id: randomUUID(),
    bankAccountId: event.bankAccountId,
    fullName: visibleLine(event.fullName),
    email: event.email,
    detailsAsOf: null,
    passwordHash: null,
    lastSignInAt: null,
    language: 'pt',
    balanceCents: 0,
    arrears: null,
    revision: 0,
    createdAt: booking.now,
  });
}

export async function updateCustomer(customer: GuardianAccount, event: UpdateEvent): Promise<void> {
  const { booking, guardian: before } = customer;
  const detailsAsOf = event.occurredAt === null ? undefined : new Date(event.occurredAt);
  if (detailsAsOf && before.detailsAsOf && detailsAsOf < before.detailsAsOf) return;

  customer.change({ fullName: visibleLine(event.fullName), detailsAsOf });
  // Children are shown the name, and their bookings mail the address, so their revisions must rise too.
  if (customer.guardian.fullName !== before.fullName || event.email !== before.email)
    await booking.read(
      eachChildOf({ guardianId: before.id, childId: null }, (id) => booking.child('system', id)),
    );
  if (event.email === before.email) return;

  // Whoever could read the old mailbox keeps nothing that it gave them, and gets no more.
  await requireFreeEmail(booking, event);
  customer.change({ email: event.email });
  booking.update(Mails, { address: before.email }, { address: event.email });
  await shutEveryoneOut(customer);
}

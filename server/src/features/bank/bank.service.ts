import type { BankEvent, Guardian } from '@pataca/domain';

import type { Core } from '../../core/core';
import { guardianView } from '../../core/families/guardian.view';
import type { GuardianAccount } from '../../core/ledger/guardian-account';
import { found, Refusal } from '../../platform/refusal';

import { enrolCustomer, updateCustomer } from './customers';

type MovementEvent = Extract<BankEvent, { type: 'account.moved' }>;

/** A refusal is stored, or a stray copy could take the money after the bank has declined the payment. */
function moveBalance(customer: GuardianAccount, { id, amountCents }: MovementEvent): 'moved' | 'refused' {
  if (customer.guardian.balanceCents + amountCents < 0) return 'refused';
  customer.move('bank', id, amountCents);
  return 'moved';
}

export class BankService {
  constructor(private readonly core: Core) {}

  receive(event: BankEvent): Promise<Guardian> {
    return this.core.ledger.book(
      (booking) => ({
        customer: booking.guardianIfAny({ bankAccountId: event.bankAccountId }),
        outcome: booking.outcome('bank', event),
      }),
      async ({ customer, outcome }, booking) => {
        const result = await outcome.once(async () => {
          if (!customer && event.type !== 'customer.enrolled')
            throw new Refusal(
              'not_found',
              `No customer is enrolled with the bank account ${event.bankAccountId}`,
            );
          if (event.type === 'account.moved') return moveBalance(found(customer), event);
          if (event.type === 'customer.updated') return updateCustomer(found(customer), event);
          if (customer) throw new Refusal('id_reused', 'This bank account is already enrolled');
          customer = await enrolCustomer(booking, event);
        });
        return result === 'refused'
          ? new Refusal('insufficient_balance')
          : guardianView(found(customer).guardian);
      },
    );
  }
}

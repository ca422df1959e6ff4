import { randomUUID } from 'node:crypto';

import { visibleLine, type BankEvent, type Guardian } from '@pataca/domain';

import type { FamilyAccounts } from '../../core/families/account.service';
import type { GuardianRepository } from '../../core/families/guardian.repository';
import type { Ledger } from '../../core/ledger/ledger.service';
import type { LockedGuardian } from '../../core/ledger/locked-guardian';
import type { SessionService } from '../../core/sessions/session.service';
import type { Clock } from '../../platform/clock';
import { found, Refusal } from '../../platform/refusal';
import type { SignInCodeRepository } from '../sign-in/sign-in-code.repository';

type CustomerEvent = Extract<BankEvent, { email: string }>;

interface Needs {
  ledger: Ledger;
  accounts: FamilyAccounts;
  guardians: GuardianRepository;
  signInCodes: SignInCodeRepository;
  sessionService: SessionService;
  clock: Clock;
}

export class BankService {
  constructor(private readonly needs: Needs) {}

  async receive(event: BankEvent): Promise<Guardian> {
    const { ledger, guardians, accounts } = this.needs;
    const guardianId = await ledger.book(event.bankAccountId, async (booking) => {
      const known = await guardians.find({ bankAccountId: event.bankAccountId });
      const customer = known && (await booking.lockGuardian(known.id));
      return booking.once('bank', event, () => this.apply(event, customer));
    });
    return accounts.guardian(guardianId);
  }

  private async apply(event: BankEvent, customer: LockedGuardian | null): Promise<string> {
    if (event.type === 'customer.enrolled') {
      if (customer) throw new Refusal('id_reused', 'This bank account is already enrolled');
      return this.enrol(event);
    }
    const bank = found(customer);
    if (event.type === 'account.moved') bank.move('bank', event.id, event.amountCents);
    else await this.update(bank, event);
    return bank.guardian.id;
  }

  private async enrol(event: CustomerEvent): Promise<string> {
    await this.requireFreeEmail(event);
    const { bankAccountId, fullName, email } = event;
    const id = randomUUID();
    await this.needs.guardians.add({
      id,
      bankAccountId,
      fullName: visibleLine(fullName),
      email,
      passwordHash: null,
      language: 'pt',
      balanceCents: 0,
      revision: 1,
      createdAt: this.needs.clock.now(),
    });
    return id;
  }

  private async update(bank: LockedGuardian, event: CustomerEvent): Promise<void> {
    const { guardians, sessionService, signInCodes } = this.needs;
    const { id, email: oldEmail } = bank.guardian;
    if (event.email !== oldEmail) {
      await this.requireFreeEmail(event);
      await sessionService.endAllOf({ guardianId: id, childId: null });
      await signInCodes.remove(id);
    }
    await guardians.update(id, { fullName: visibleLine(event.fullName), email: event.email });
    bank.revise();
  }

  private async requireFreeEmail({ email, bankAccountId }: CustomerEvent): Promise<void> {
    const holder = await this.needs.guardians.find({ email });
    if (holder && holder.bankAccountId !== bankAccountId)
      throw new Refusal('id_reused', 'This e-mail address is already enrolled');
  }
}

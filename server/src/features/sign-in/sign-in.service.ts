import {
  SIGN_IN_CODE_DIGITS,
  SIGN_IN_CODE_MINUTES,
  type ErrorCode,
  type Guardian,
  type Language,
} from '@pataca/domain';
import { addMinutes } from 'date-fns/addMinutes';

import type { GuardianRecord, GuardianRepository } from '../../core/families/guardian.repository';
import { guardianView } from '../../core/families/guardian.view';
import type { SessionRecord } from '../../core/sessions/session.repository';
import type { SessionService } from '../../core/sessions/session.service';
import type { Background } from '../../platform/background';
import type { Clock } from '../../platform/clock';
import type { Transactions } from '../../platform/database/transactions';
import { digestOf, randomCode } from '../../platform/digest';
import { LETTERS } from '../../platform/mail/letters';
import type { Mailer } from '../../platform/mail/mailer';
import type { RateLimits } from '../../platform/rate-limits';
import { found, Refusal } from '../../platform/refusal';

import { hashPassword, passwordMatches } from './passwords';
import type { SignInCodeRepository } from './sign-in-code.repository';

const TRIES_PER_CODE = 5;

interface Visitor {
  address: string;
  language: Language;
}

interface SignedIn {
  token: string;
  guardian: Guardian;
}

interface Needs {
  guardians: GuardianRepository;
  signInCodes: SignInCodeRepository;
  sessionService: SessionService;
  transactions: Transactions;
  limits: RateLimits;
  mailer: Mailer;
  background: Background;
  clock: Clock;
}

export class SignInService {
  constructor(private readonly needs: Needs) {}

  withPassword(email: string, password: string, visitor: Visitor): Promise<SignedIn> {
    return this.needs.limits.guess('password', email, visitor.address, async () => {
      const guardian = await this.needs.guardians.find({ email });
      const checkedHash = guardian?.passwordHash;
      const matches = await passwordMatches(password, checkedHash ?? null);
      if (!guardian || !matches) throw new Refusal('invalid_credentials');
      return this.admit(guardian.id, visitor, (current) =>
        current.passwordHash === checkedHash && current.email === email ? null : 'invalid_credentials',
      );
    });
  }

  async mailCode(email: string, { address, language }: Visitor): Promise<void> {
    const { limits, guardians, signInCodes, transactions, background, mailer, clock } = this.needs;
    await limits.spendForEmail('codeMail', email, address);
    const guardian = await guardians.find({ email });
    if (!guardian) return;

    const code = randomCode('0123456789', SIGN_IN_CODE_DIGITS);
    const expiresAt = addMinutes(clock.now(), SIGN_IN_CODE_MINUTES);
    // After the reply, whose timing would otherwise tell a known address from an unknown one.
    background.run('sign-in code', async () => {
      await transactions.run(async () => {
        // Under the lock, or counting a wrong try could write the old code back.
        if ((await guardians.lock(guardian.id))?.email !== email)
          throw new Error('The address changed meanwhile');
        await signInCodes.save({
          guardianId: guardian.id,
          codeDigest: digestOf(guardian.id + code),
          wrongTries: 0,
          expiresAt,
        });
        await guardians.update(guardian.id, { language });
      });
      await mailer.send(email, LETTERS[language].signInCode(code));
    });
  }

  withCode(email: string, code: string, visitor: Visitor): Promise<SignedIn> {
    return this.needs.limits.guess('code', email, visitor.address, async () => {
      const guardian = await this.needs.guardians.find({ email });
      if (!guardian) throw new Refusal('code_invalid');
      return this.admit(guardian.id, visitor, () => this.redeemCode(guardian.id, code));
    });
  }

  async setPassword(session: SessionRecord, password: string): Promise<void> {
    const { transactions, guardians, sessionService } = this.needs;
    const passwordHash = await hashPassword(password);
    await transactions.run(async () => {
      await guardians.update(session.guardianId, { passwordHash });
      await sessionService.endAllOf(session, session.id);
    });
  }

  private async redeemCode(guardianId: string, code: string): Promise<ErrorCode | null> {
    const { signInCodes, clock } = this.needs;
    const sent = await signInCodes.find(guardianId);
    if (!sent || sent.wrongTries >= TRIES_PER_CODE) return 'code_invalid';
    if (sent.codeDigest !== digestOf(guardianId + code)) {
      await signInCodes.save({ ...sent, wrongTries: sent.wrongTries + 1 });
      return 'code_invalid';
    }
    // Only the right code learns of its expiry, which would otherwise show that the address is known.
    if (sent.expiresAt <= clock.now()) return 'code_expired';
    await signInCodes.remove(guardianId);
    return null;
  }

  /** The objection is heard under the guardian's lock, and returned so that the count of wrong tries commits. */
  private async admit(
    guardianId: string,
    { language }: Visitor,
    object: (guardian: GuardianRecord) => ErrorCode | null | Promise<ErrorCode | null>,
  ): Promise<SignedIn> {
    const { transactions, guardians, sessionService, background, mailer } = this.needs;
    const outcome = await transactions.run(async () => {
      const guardian = found(await guardians.lock(guardianId));
      const objection = await object(guardian);
      if (objection) return new Refusal(objection);
      await guardians.update(guardianId, { language });
      return {
        token: await sessionService.open({ guardianId, childId: null }),
        guardian: guardianView(guardian),
      };
    });
    if (outcome instanceof Refusal) throw outcome;
    background.run('sign-in notice', () =>
      mailer.send(outcome.guardian.email, LETTERS[language].newSignIn()),
    );
    return outcome;
  }
}

import {
  SIGN_IN_CODE_DIGITS,
  SIGN_IN_CODE_MINUTES,
  SIGN_IN_CODE_TRIES,
  type Guardian,
  type Language,
} from '@pataca/domain';
import { addMinutes } from 'date-fns/addMinutes';

import type { Core } from '../../core/core';
import { Guardians } from '../../core/families/guardian.model';
import { guardianView } from '../../core/families/guardian.view';
import type { GuardianAccount } from '../../core/ledger/guardian-account';
import { mailGuardian } from '../../core/ledger/mail';
import { endSessions, openSession } from '../../core/sessions/session-changes';
import { Sessions, type SessionRecord } from '../../core/sessions/session.model';
import { digestOf } from '../../platform/digest';
import { randomCode } from '../../platform/random-code';
import { Refusal } from '../../platform/refusal';

import { hashPassword, passwordMatches } from './passwords';
import { SignInCodes } from './sign-in-code.model';
import { NEW_SIGN_IN_LETTERS, signInCodeLetters } from './sign-in.letters';

interface Visitor {
  address: string;
  language: Language;
  deviceLabel?: string | null;
}

interface SignedIn {
  token: string;
  guardian: Guardian;
}

function admit(account: GuardianAccount, { language, deviceLabel }: Visitor): SignedIn {
  account.change({ language, lastSignInAt: account.booking.now });
  const { booking, guardian } = account;
  mailGuardian(booking, guardian, NEW_SIGN_IN_LETTERS);
  const { token } = openSession(booking, { guardianId: guardian.id, childId: null }, { deviceLabel });
  return { token, guardian: guardianView(guardian) };
}

export class SignInService {
  constructor(private readonly core: Core) {}

  withPassword(email: string, password: string, visitor: Visitor): Promise<SignedIn> {
    const { rateLimits, database, ledger } = this.core;
    return rateLimits.guess('password', email, visitor.address, async () => {
      const checkedHash = await database.read(Guardians.value('passwordHash', { email }));
      if (!(await passwordMatches(password, checkedHash))) throw new Refusal('invalid_credentials');
      return ledger.book(
        (booking) => ({ account: booking.guardianIfAny({ email }) }),
        ({ account }) => {
          // The password may have changed while it was being checked.
          if (account?.guardian.passwordHash !== checkedHash) throw new Refusal('invalid_credentials');
          return admit(account, visitor);
        },
      );
    });
  }

  async mailCode(email: string, { address, language }: Visitor): Promise<void> {
    const { rateLimits, background, mailer } = this.core;
    await rateLimits.spendForEmail('codeMail', email, address);
    // After the reply, whose timing would otherwise tell a known address from an unknown one.
    background.run('sign-in code', async () => {
      const code = await this.issueCode(email, language);
      // Sent directly, since a waiting mail is stored and a code never is.
      if (code) await mailer.send(email, signInCodeLetters(code)[language]);
    });
  }

  withCode(email: string, code: string, visitor: Visitor): Promise<SignedIn> {
    return this.core.rateLimits.guess('code', email, visitor.address, () =>
      this.redeemCode(email, code, visitor),
    );
  }

  async setPassword({ id, guardianId }: SessionRecord, password: string): Promise<void> {
    const passwordHash = await hashPassword(password);
    await this.core.ledger.book(
      (booking) => ({ account: booking.guardian(guardianId), stillSignedIn: Sessions.count({ id }) }),
      ({ account, stillSignedIn }, booking) => {
        if (!stillSignedIn) throw new Refusal('unauthenticated');
        account.change({ passwordHash });
        return endSessions(booking, { guardianId, childId: null, id: { ne: id } });
      },
    );
  }

  /** Null for an unknown address. */
  private issueCode(email: string, language: Language): Promise<string | null> {
    return this.core.ledger.book(
      (booking) => ({ account: booking.guardianIfAny({ email }) }),
      ({ account }, booking) => {
        if (!account) return null;
        const guardianId = account.guardian.id;
        const code = randomCode('0123456789', SIGN_IN_CODE_DIGITS);
        const expiresAt = addMinutes(booking.now, SIGN_IN_CODE_MINUTES);
        booking.save(SignInCodes, {
          guardianId,
          codeDigest: digestOf(guardianId + code),
          wrongTries: 0,
          expiresAt,
        });
        account.change({ language });
        return code;
      },
    );
  }

  private redeemCode(email: string, code: string, visitor: Visitor): Promise<SignedIn> {
    return this.core.ledger.book(
      (booking) => ({
        account: booking.guardianIfAny({ email }),
        sent: SignInCodes.one({ guardianId: Guardians.value('id', { email }) }),
      }),
      ({ account, sent }, booking) => {
        if (!account || !sent || sent.wrongTries >= SIGN_IN_CODE_TRIES) throw new Refusal('code_invalid');
        const { guardianId } = sent;
        if (sent.codeDigest !== digestOf(guardianId + code)) {
          booking.update(SignInCodes, { guardianId }, { wrongTries: sent.wrongTries + 1 });
          return new Refusal('code_invalid');
        }
        // Only the right code learns of its expiry, which would otherwise show that the address is known.
        if (sent.expiresAt <= booking.now) throw new Refusal('code_expired');
        booking.remove(SignInCodes, { guardianId });
        return admit(account, visitor);
      },
    );
  }
}

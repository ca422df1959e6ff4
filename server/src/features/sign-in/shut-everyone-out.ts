import type { GuardianAccount } from '../../core/ledger/guardian-account';
import { endSessions } from '../../core/sessions/session-changes';

import { SignInCodes } from './sign-in-code.model';

/** From then on only a newly mailed code opens the account. */
export function shutEveryoneOut(account: GuardianAccount): Promise<void> {
  const { booking, guardian } = account;
  account.change({ passwordHash: null });
  booking.remove(SignInCodes, { guardianId: guardian.id });
  return endSessions(booking, { guardianId: guardian.id, childId: null });
}

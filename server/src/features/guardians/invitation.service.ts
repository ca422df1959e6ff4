import {
  INVITATION_HOURS,
  MAX_GUARDIANS,
  PAIRING_ALPHABET,
  PAIRING_CODE_LENGTH,
  type AcceptanceInput,
  type Child,
  type Invitation,
} from '@pataca/domain';
import { addHours } from 'date-fns/addHours';

import type { Core } from '../../core/core';
import type { Caller } from '../../core/families/access';
import { Guardianships } from '../../core/families/guardianship.model';
import type { ChildAccount } from '../../core/ledger/child-account';
import { digestOf } from '../../platform/digest';
import { randomCode } from '../../platform/random-code';
import { Refusal } from '../../platform/refusal';

import { Invitations } from './invitation.model';

const invitationDigest = (code: string, email: string): string => digestOf(`${code} ${email}`);

function requireRoom({ guardianIds }: ChildAccount): void {
  if (guardianIds.length >= MAX_GUARDIANS)
    throw new Refusal('too_many', `A child may have ${MAX_GUARDIANS} guardians`);
}

export function voidInvitation({ booking, child }: ChildAccount): void {
  booking.remove(Invitations, { childId: child.id, acceptedBy: null });
}

function join(account: ChildAccount, guardianId: string, nickname: AcceptanceInput['nickname']): void {
  const { booking, child, guardianIds } = account;
  const guardianship = { childId: child.id, guardianId };
  if (guardianIds.includes(guardianId)) return booking.update(Guardianships, guardianship, { nickname });
  requireRoom(account);
  booking.insert(Guardianships, { ...guardianship, nickname: nickname ?? null, createdAt: booking.now });
  guardianIds.push(guardianId);
}

export class InvitationService {
  constructor(private readonly core: Core) {}

  /** The address is never looked up, so the reply cannot tell whose it is. */
  invite(caller: Caller, childId: string, email: string): Promise<Invitation> {
    return this.core.ledger.book(
      (booking) => ({ account: booking.child(caller, childId, 'holder') }),
      ({ account }, booking) => {
        account.requireOpen();
        requireRoom(account);
        const code = randomCode(PAIRING_ALPHABET, PAIRING_CODE_LENGTH);
        const expiresAt = addHours(booking.now, INVITATION_HOURS);
        voidInvitation(account);
        booking.insert(Invitations, {
          digest: invitationDigest(code, email),
          childId,
          expiresAt,
          acceptedBy: null,
        });
        return { code, expiresAt: expiresAt.toISOString() };
      },
    );
  }

  withdraw(caller: Caller, childId: string): Promise<void> {
    return this.core.ledger.book(
      (booking) => ({ account: booking.child(caller, childId, 'holder') }),
      ({ account }) => voidInvitation(account),
    );
  }

  async accept(caller: Caller, input: AcceptanceInput): Promise<Child> {
    const { rateLimits, accounts } = this.core;
    const childId = await rateLimits.guessAgainst([['invitationCode', caller.guardianId]], () =>
      this.redeem(caller, input),
    );
    return accounts.child(caller, childId);
  }

  private redeem({ guardianId }: Caller, { code, nickname }: AcceptanceInput): Promise<string> {
    return this.core.ledger.book(
      (booking) => ({ invited: booking.guardian(guardianId) }),
      async ({ invited }, booking) => {
        const digest = invitationDigest(code, invited.guardian.email);
        const invitation = await booking.read(
          Invitations.one(
            { digest },
            { with: ({ childId }) => ({ account: booking.child('system', childId) }) },
          ),
        );
        if (!invitation) throw new Refusal('code_invalid');
        const { account, acceptedBy, expiresAt, childId } = invitation;
        if (acceptedBy === guardianId && account.guardianIds.includes(guardianId)) return childId;
        if (acceptedBy) throw new Refusal('code_invalid');
        if (expiresAt <= booking.now) throw new Refusal('code_expired');
        join(account, guardianId, nickname);
        booking.update(Invitations, { digest }, { acceptedBy: guardianId });
        return childId;
      },
    );
  }
}

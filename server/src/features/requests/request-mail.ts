import type { Background } from '../../background';
import { found, RateRefusal } from '../../refusal';
import type { ChildRecord } from '../accounts/child.repository';
import type { GuardianRepository } from '../guardians/guardian.repository';
import type { RateLimits } from '../limits/rate-limits';
import { LETTERS } from '../mail/letters';
import type { Mailer } from '../mail/mailer';

export interface RequestMailNeeds {
  guardians: GuardianRepository;
  limits: RateLimits;
  mailer: Mailer;
  background: Background;
}

/** A closed app hears nothing, so the guardian is told by mail, at most once an hour for each child. */
export function mailAboutRequest(
  { guardians, limits, mailer, background }: RequestMailNeeds,
  child: ChildRecord,
  amountCents: number,
): void {
  background.run('request mail', async () => {
    try {
      await limits.spend('requestMail', child.id);
      const { email, language } = found(await guardians.find({ id: child.guardianId }));
      await mailer.send(email, LETTERS[language].newRequest(child.firstName, amountCents));
    } catch (error) {
      if (error instanceof RateRefusal) return;
      await limits.refund('requestMail', child.id);
      throw error;
    }
  });
}

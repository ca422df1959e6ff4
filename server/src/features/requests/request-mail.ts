import type { ChildRecord } from '../../core/families/child.repository';
import type { GuardianRepository } from '../../core/families/guardian.repository';
import type { Background } from '../../platform/background';
import { LETTERS } from '../../platform/mail/letters';
import type { Mailer } from '../../platform/mail/mailer';
import type { RateLimits } from '../../platform/rate-limits';
import { found, RateRefusal } from '../../platform/refusal';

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

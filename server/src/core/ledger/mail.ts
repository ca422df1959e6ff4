import { randomUUID } from 'node:crypto';

import type { Language } from '@pataca/domain';
import { subHours } from 'date-fns/subHours';

import { together } from '../../platform/database/query';
import { Mails } from '../../platform/mail/mail.model';
import type { Letter } from '../../platform/mail/mailer';
import { Guardians, type GuardianRecord } from '../families/guardian.model';

import type { Booking } from './booking';
import type { ChildAccount } from './child-account';
import { erasedAccountLetters } from './erased-account.letters';
import { RecentMails } from './recent-mail.model';

/** One letter, in each language. */
export type Letters = Record<Language, Letter>;

/** The mail is sent if the booking is stored, and tried until the mail server takes it. */
export function mailGuardian(
  booking: Booking,
  { email, language }: GuardianRecord,
  letters: Letters,
  aboutChildId: string | null = null,
): void {
  booking.insert(Mails, {
    ...letters[language],
    id: randomUUID(),
    address: email,
    aboutId: aboutChildId,
    failures: 0,
    dueAt: booking.now,
  });
}

/** Mails all of the child's guardians, unless the past hour had its fill of mail on that topic. */
export async function mailGuardians(
  { booking, child, guardianIds }: ChildAccount,
  letters: Letters,
  { topic, perHour }: { topic: string; perHour: number },
): Promise<void> {
  if (child.erasedAt && child.balanceCents >= 0) return;
  const { guardians, earlier } = await booking.read(
    together({
      guardians: Guardians.all({ id: { in: guardianIds } }),
      earlier: RecentMails.value('times', { childId: child.id, topic }),
    }),
  );
  const times = (earlier ?? []).filter((time) => time > subHours(booking.now, 1).getTime());
  if (times.length >= perHour) return;
  booking.save(RecentMails, { childId: child.id, topic, times: [...times, booking.now.getTime()] });
  const sent = child.erasedAt ? erasedAccountLetters(-child.balanceCents) : letters;
  for (const guardian of guardians) mailGuardian(booking, guardian, sent, child.id);
}

import { addSeconds } from 'date-fns/addSeconds';
import type { Logger } from 'pino';

import type { Clock } from '../clock';
import type { Database } from '../database/database';
import type { Job } from '../due-work';

import { Mails, type MailRecord } from './mail.model';
import type { Mailer } from './mailer';

const MAILS_AT_ONCE = 10;
/** A mail whose process died while sending it is taken up after this long. */
const LEASE_SECONDS = 90;
const FIRST_RETRY_SECONDS = 5;
const LONGEST_RETRY_SECONDS = 15 * 60;
/** About three days' worth. */
const MOST_FAILURES = 300;

interface Needs {
  database: Database;
  mailer: Mailer;
  clock: Clock;
  log: Logger;
}

/** Sends each row of `Mails` at least once. */
export function sendWaitingMail({ database, mailer, clock, log }: Needs): Job {
  const mails = database.repository(Mails);

  async function send({ id, address, subject, text, failures }: MailRecord): Promise<void> {
    try {
      await mailer.send(address, { subject, text });
    } catch (err) {
      if (failures < MOST_FAILURES) {
        log.warn({ err, failures }, 'A mail was not sent, and will be tried again');
        const seconds = Math.min(FIRST_RETRY_SECONDS * 2 ** failures, LONGEST_RETRY_SECONDS);
        return mails.update({ id }, { failures: failures + 1, dueAt: addSeconds(clock.now(), seconds) });
      }
      log.error({ err }, 'A mail was given up');
    }
    await mails.remove({ id });
  }

  return {
    name: 'send mail',
    every: { seconds: FIRST_RETRY_SECONDS },
    async run(now) {
      const lease = { dueAt: addSeconds(now, LEASE_SECONDS) };
      const due = await mails.claim({ dueAt: { lte: now } }, lease, {
        orderBy: 'dueAt',
        limit: MAILS_AT_ONCE,
      });
      await Promise.all(due.map(send));
      return due.length === MAILS_AT_ONCE;
    },
  };
}

import { instant, integer, key, nullable, text, uuid } from '../database/columns';
import { defineModel, type RowOf } from '../database/model';

/** Mail that waits to be sent. */
export const Mails = defineModel('mails', {
  id: key(uuid),
  address: text,
  subject: text,
  text,
  /** Whom the mail tells of, so that erasing their data can find it. */
  aboutId: nullable(uuid),
  failures: integer,
  dueAt: instant,
});
export type MailRecord = RowOf<typeof Mails>;

import {
  boolean,
  bytes,
  choice,
  double,
  instant,
  integer,
  key,
  nullable,
  text,
  uuid,
} from '../../platform/database/columns';
import { defineModel, type RowOf } from '../../platform/database/model';

export const Uploads = defineModel('uploads', {
  id: key(uuid),
  childId: uuid,
  kind: choice<'audio' | 'photo'>(),
  contentType: text,
  seconds: nullable(double),
  /** Of the file as it was sent, to tell a retry from a reused id. */
  fingerprint: text,
  content: bytes,
  size: integer,
  uploadedAt: instant,
  /** Until an explanation uses it, a file is no part of the account, and is swept after a week. */
  attached: boolean,
});
export type UploadRecord = RowOf<typeof Uploads>;

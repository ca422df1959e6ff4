import { instant, integer, key, text, uuid } from '../../platform/database/columns';
import { defineModel } from '../../platform/database/model';

export const SignInCodes = defineModel('sign_in_codes', {
  guardianId: key(uuid),
  codeDigest: text,
  wrongTries: integer,
  expiresAt: instant,
});

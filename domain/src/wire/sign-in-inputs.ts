import { z } from 'zod';

import { PASSWORD_LENGTH, TEXT_LIMITS } from '../bounds';
import { LANGUAGES } from '../language';

import {
  emailField,
  nameText,
  orBlank,
  orNull,
  idField,
  pairingCodeField,
  pinHashField,
  requiredText,
  signInCodeField,
  verbatimText,
} from './fields';

const signingIn = z.object({ email: emailField, deviceLabel: orBlank(nameText(TEXT_LIMITS.deviceLabel)) });

export const loginInput = signingIn.extend({ password: verbatimText(1, PASSWORD_LENGTH.max) });
export const codeRequestInput = z.object({ email: emailField });
export const codeVerifyInput = signingIn.extend({ code: signInCodeField });
export const pinInput = z.object({ pinHash: pinHashField });
export const passwordInput = z.object({ password: verbatimText(PASSWORD_LENGTH.min, PASSWORD_LENGTH.max) });
export const logoutInput = z.object({ everywhere: orNull(z.boolean()) });
export const languageInput = z.object({ language: z.enum(LANGUAGES) });
export const pushTokenInput = z.object({ token: requiredText(TEXT_LIMITS.pushToken).nullable() });

export const newPairingCodeInput = z.object({ id: idField.nullish() });
export const pairCheckInput = z.object({ code: pairingCodeField });
export const pairInput = pairCheckInput.extend({
  deviceLabel: nameText(TEXT_LIMITS.deviceLabel),
  pinHash: pinHashField,
});
export type PairInput = z.infer<typeof pairInput>;

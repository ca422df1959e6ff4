import { z } from 'zod';

import { PAIRING_CODE_LENGTH, SIGN_IN_CODE_DIGITS, TEXT_LIMITS } from '../bounds';
import { MAX_AMOUNT_CENTS } from '../money';
import { PICTURES } from '../pictures';
import { visibleLine } from '../text';

// With the u flag a surrogate matches only when it stands alone.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** An accent counts with its letter, however the keyboard wrote it. */
export function countCodePoints(text: string): number {
  return Array.from(text.normalize()).length;
}

/** Letter case, spaces and hyphens don't matter in a typed code. */
export function tidyCode(typed: string): string {
  return typed.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

function bounded(base: z.ZodString, minimum: number, maximum: number): z.ZodString {
  return base.superRefine((text, context) => {
    const length = countCodePoints(text);
    if (length < minimum) context.addIssue({ code: 'too_small', origin: 'string', minimum, inclusive: true });
    if (length > maximum) context.addIssue({ code: 'too_big', origin: 'string', maximum, inclusive: true });
    if (UNSTORABLE.test(text)) context.addIssue('Contains NUL or a lone surrogate');
  });
}

/** Text that is kept exactly as given, such as a password. */
export function verbatimText(minimum: number, maximum: number): z.ZodString {
  return bounded(z.string(), minimum, maximum);
}

/** Text with nothing to see is blank. */
const trimmedText = z.string().overwrite((text) => (visibleLine(text) ? text.trim() : ''));

export function requiredText(maximum: number): z.ZodString {
  return bounded(trimmedText, 1, maximum);
}

export function nameText(maximum: number): z.ZodString {
  return bounded(z.string().overwrite(visibleLine), 1, maximum);
}

/** Absent and null both read as null. */
export function orNull<Value>(
  schema: z.ZodType<Value, Value>,
): z.ZodDefault<z.ZodNullable<z.ZodType<Value, Value>>> {
  return schema.nullable().default(null);
}

/** Blank text reads as null too. */
export function orBlank(
  schema: z.ZodType<string, string>,
): z.ZodType<string | null, string | null | undefined> {
  return orNull(trimmedText)
    .transform((text) => text || null)
    .pipe(schema.nullable());
}

export function optionalText(maximum: number): ReturnType<typeof orBlank> {
  return orBlank(requiredText(maximum));
}

export const idField = z.guid().toLowerCase();
export const partnerIdField = verbatimText(1, TEXT_LIMITS.partnerId);
export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email({ pattern: z.regexes.html5Email }));
export const amountField = z.int().min(1).max(MAX_AMOUNT_CENTS);
export const pictureField = orNull(z.enum(PICTURES));
export const pinHashField = z
  .string()
  .regex(/^[0-9a-f]{64}$/i, 'Expected 64 hex digits')
  .toLowerCase();
export const pairingCodeField = bounded(
  z.string().overwrite(tidyCode),
  PAIRING_CODE_LENGTH,
  PAIRING_CODE_LENGTH,
);
export const signInCodeField = z
  .string()
  .overwrite(tidyCode)
  .length(SIGN_IN_CODE_DIGITS)
  .regex(/^\d*$/, 'Expected digits');

const UPLOADS_PREFIX = '/uploads/';

export function uploadPath(uploadId: string): string {
  return `${UPLOADS_PREFIX}${uploadId}`;
}

export function uploadIdOf(path: string): string {
  return path.slice(UPLOADS_PREFIX.length);
}

export const uploadPathField = z
  .string()
  .trim()
  .toLowerCase()
  .refine(
    (path) => path.startsWith(UPLOADS_PREFIX) && idField.safeParse(uploadIdOf(path)).success,
    'Expected a path from POST /uploads',
  );

import { z } from 'zod';

import { pictureField } from '../fields';

export const instant = z.iso.datetime();

/**
 * The app reads what a newer server sends through these shapes, so every list has a plain general value
 * for what is not on it. It is `unknown` where taking it for a listed one would mislead.
 */
export function orUnknown<const Value extends string>(
  values: readonly Value[],
): z.ZodType<Value | 'unknown'> {
  return z.literal([...values, 'unknown' as const]).catch('unknown');
}

/** Leaves out an item that follows a rule which this release does not know, since nothing true could be said of it. */
export function knownItems<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(item.nullable().catch(null))
    .transform((items) => items.filter((each) => each !== null))
    .default([]);
}

export const picture = pictureField.catch('other');

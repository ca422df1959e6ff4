import { childProfileInput, newChildInput, type NewChildInput } from '@pataca/domain';
import { z } from 'zod';

export type Profile = Omit<NewChildInput, 'id' | 'consent'>;

/** A blank animal follows the colour, a blank nickname is the guardian's first name, and a blank switch follows the age. */
export type ProfileValues = Record<keyof Profile, string>;

export function profileSchema(birthDate: z.ZodType<string>): z.ZodType<Profile> {
  const { picture, nickname } = newChildInput.shape;
  return childProfileInput.extend({
    birthDate,
    nickname,
    picture: z.preprocess((value) => value || null, picture),
    earlyReader: z.preprocess((value) => value || undefined, z.stringbool().optional()),
  });
}

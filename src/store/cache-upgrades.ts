import { z } from 'zod';

const fromVersion1 = z.looseObject({
  feeds: z.record(
    z.string(),
    z.looseObject({ wholeFrom: z.unknown() }).transform(({ wholeFrom, ...feed }) => ({
      ...feed,
      completeFrom: wholeFrom,
      startedAt: 0,
      appVersion: null,
    })),
  ),
});

export const CACHE_UPGRADES = [(cache: unknown): unknown => fromVersion1.parse(cache)];

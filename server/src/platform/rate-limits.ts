import { RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';

import { digestOf } from './digest';
import { RateRefusal, Refusal } from './refusal';

const QUARTER_HOUR = 15 * 60;
const HOUR = 60 * 60;

const LIMITS = {
  // Roomy, since a mobile carrier puts thousands of phones behind one address.
  anyPasswordFromAddress: { points: 300, duration: QUARTER_HOUR },
  passwordFromAddress: { points: 10, duration: QUARTER_HOUR },
  password: { points: 50, duration: HOUR },
  codeFromAddress: { points: 10, duration: QUARTER_HOUR },
  code: { points: 50, duration: HOUR },
  codeMailFromAddress: { points: 5, duration: QUARTER_HOUR },
  // Under half of the next, since two of an address's hours can overlap one of the e-mail's.
  hourlyCodeMailFromAddress: { points: 8, duration: HOUR },
  codeMail: { points: 20, duration: HOUR },
  pairingCode: { points: 20, duration: QUARTER_HOUR },
  invitationCode: { points: 10, duration: QUARTER_HOUR },
  upload: { points: 100, duration: 24 * HOUR },
  fileOpened: { points: 200, duration: 24 * HOUR },
} as const;
type LimitName = keyof typeof LIMITS;
type EmailLimitName = 'password' | 'code' | 'codeMail';
type Count = [name: LimitName, key: string];

/** The address pays before the e-mail, so that one address cannot use up what the e-mail's owner needs. */
function countsFor(name: EmailLimitName, email: string, address: string): Count[] {
  const both = `${email} ${address}`;
  const counts: Record<EmailLimitName, Count[]> = {
    password: [
      ['anyPasswordFromAddress', address],
      ['passwordFromAddress', both],
    ],
    code: [['codeFromAddress', both]],
    codeMail: [
      ['codeMailFromAddress', both],
      ['hourlyCodeMailFromAddress', both],
    ],
  };
  return [...counts[name], [name, email]];
}

export type LimiterFactory = (options: {
  keyPrefix: string;
  points: number;
  duration: number;
}) => RateLimiterAbstract;

function refuse(reason: unknown): never {
  if (reason instanceof RateLimiterRes)
    throw new RateRefusal(Math.max(1, Math.ceil(reason.msBeforeNext / 1000)));
  throw new Refusal('unavailable');
}

/** Counts on a connection of its own, so never call it while deciding a booking. */
export class RateLimits {
  private readonly limiters: Record<LimitName, RateLimiterAbstract>;

  constructor(createLimiter: LimiterFactory) {
    const limiters = Object.entries(LIMITS).map(([keyPrefix, limit]) => [
      keyPrefix,
      createLimiter({ keyPrefix, ...limit }),
    ]);
    this.limiters = Object.fromEntries(limiters) as Record<LimitName, RateLimiterAbstract>;
  }

  async spend(name: LimitName, key: string): Promise<void> {
    await this.limiters[name].consume(digestOf(key)).catch(refuse);
  }

  private async refund(name: LimitName, key: string): Promise<void> {
    await this.limiters[name].reward(digestOf(key)).catch(refuse);
  }

  async refuseIfSpent(name: LimitName, key: string): Promise<void> {
    const count = await this.limiters[name].get(digestOf(key)).catch(refuse);
    if (count?.remainingPoints === 0) refuse(count);
  }

  async spendForEmail(name: EmailLimitName, email: string, address: string): Promise<void> {
    for (const count of countsFor(name, email, address)) await this.spend(...count);
  }

  guess<Result>(
    name: EmailLimitName,
    email: string,
    address: string,
    attempt: () => Promise<Result>,
  ): Promise<Result> {
    return this.guessAgainst(countsFor(name, email, address), attempt);
  }

  /** Pays before the guess, so that a burst cannot outrun the count, and refunds one that was not wrong. */
  async guessAgainst<Result>(counts: Count[], attempt: () => Promise<Result>): Promise<Result> {
    for (const count of counts) await this.spend(...count);
    const refundAll = (): Promise<unknown> =>
      Promise.allSettled(counts.map((count) => this.refund(...count)));
    const result = await attempt().catch(async (error: unknown) => {
      if (!(error instanceof Refusal) || ['rate_limited', 'unavailable'].includes(error.code))
        await refundAll();
      throw error;
    });
    await refundAll();
    return result;
  }
}

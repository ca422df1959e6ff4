import type { ErrorCode } from '@pataca/domain';

const USUAL_MESSAGES: Record<ErrorCode, string> = {
  invalid_input: 'The input is not valid',
  invalid_credentials: 'Wrong e-mail or password',
  unauthenticated: 'The token is missing or no longer valid',
  forbidden: 'This role may not make this call',
  confirmation_required: 'This call needs the X-Confirmation header',
  confirmation_failed: 'Wrong PIN',
  not_found: 'Not found',
  id_reused: 'This id was already used for something else',
  card_exists: 'The child already has a card',
  card_state: "The card's state does not allow this",
  request_decided: 'The request is no longer pending',
  account_closed: 'The account is closed',
  stale: 'The rules have changed since that rulesRevision',
  already_asked: 'This has already been asked',
  too_large: 'The body is too large',
  unsupported_media: 'Expected a JPEG, PNG or WebP photo, or AAC audio in MP4',
  insufficient_balance: 'Insufficient balance',
  age_out_of_range: 'The child must be 6 to 12 years old',
  code_invalid: 'The code is not valid',
  code_expired: 'The code has expired',
  too_many: 'There is no room for another',
  too_many_pending: 'The child already has 5 pending requests',
  amount_above_request: 'The amount is above what was asked for',
  audio_too_long: 'The clip is longer than 60 seconds',
  over_reversed: 'The amount is above what remains of the purchase',
  rate_limited: 'Too many tries. Wait and try again',
  internal: 'Something went wrong on the server',
  unavailable: 'The database did not answer. Try again',
};

/** An answer of no that the caller is meant to see. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string = USUAL_MESSAGES[code],
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export class RateRefusal extends Refusal {
  constructor(
    readonly retryAfterSeconds: number,
    message?: string,
  ) {
    super('rate_limited', message);
  }
}

export function invalidFields(fields: Record<string, string>): Refusal {
  const message = Object.entries(fields)
    .map(([field, problem]) => `${field}: ${problem}`)
    .join('; ');
  return new Refusal('invalid_input', message, fields);
}

export function found<Thing>(thing: Thing | null | undefined): Thing {
  if (thing === null || thing === undefined) throw new Refusal('not_found');
  return thing;
}

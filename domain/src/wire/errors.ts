import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  invalid_input: 400,
  invalid_credentials: 400,
  unauthenticated: 401,
  forbidden: 403,
  confirmation_required: 403,
  confirmation_failed: 403,
  not_found: 404,
  id_reused: 409,
  card_exists: 409,
  card_state: 409,
  request_decided: 409,
  account_closed: 409,
  stale: 409,
  already_asked: 409,
  too_large: 413,
  unsupported_media: 415,
  insufficient_balance: 422,
  age_out_of_range: 422,
  code_invalid: 422,
  code_expired: 422,
  too_many: 422,
  too_many_pending: 422,
  amount_above_request: 422,
  audio_too_long: 422,
  over_reversed: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorCodeSchema = z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]);

export const errorReplySchema = z.object({
  error: z.object({
    code: errorCodeSchema,
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

import { errorCodeSchema } from '@pataca/domain';
import { z } from 'zod';

/** `refused` stands for any code that this version of the app doesn't know. */
export const refusalCodeSchema = z.enum([...errorCodeSchema.options, 'refused']).catch('refused');
export type RefusalCode = z.infer<typeof refusalCodeSchema>;

/** How a command stands that got no verdict. */
type Doubt = 'checking' | 'unconfirmed' | 'never_arrived';

export type ProblemCode = RefusalCode | Doubt | 'no_answer' | 'on_phone';

/** The server's refusal, or its silence. */
export class CallFailure extends Error {
  constructor(
    readonly code: RefusalCode | 'no_answer',
    /** What the server says is wrong with each field that it names. */
    readonly fields: Record<string, string> = {},
    readonly retryAfterSeconds?: number,
  ) {
    super(code);
  }
}

export function problemOf(error: unknown): ProblemCode {
  return error instanceof CallFailure ? error.code : 'on_phone';
}

const UNDECIDED: readonly ProblemCode[] = [
  'no_answer',
  'rate_limited',
  'internal',
  'unavailable',
  'unauthenticated',
  'confirmation_required',
  'confirmation_failed',
  'on_phone',
  'checking',
  'unconfirmed',
  'never_arrived',
];

/** False when the thing asked for was never judged, so that an earlier or a later try may still succeed. */
export function isFinalRefusal(code: ProblemCode): code is RefusalCode {
  return !UNDECIDED.includes(code);
}

/** True when the call may have taken effect all the same. */
export function mayHaveArrived(code: ProblemCode): boolean {
  return code === 'no_answer' || code === 'internal' || code === 'unavailable';
}

import type { ErrorCode } from '@pataca/domain';

export type ProblemCode = ErrorCode | 'no_answer' | 'on_phone';

/** The server's refusal, or its silence. */
export class CallFailure extends Error {
  constructor(readonly code: ErrorCode | 'no_answer') {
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
];

/** False when the thing asked for was never judged, so that an earlier or a later try may still succeed. */
export function isFinalRefusal(code: ProblemCode): code is ErrorCode {
  return !UNDECIDED.includes(code);
}

import { STATUS_BY_ERROR_CODE, type ErrorReply } from '@pataca/domain';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { isDatabaseFault } from '../database/faults';
import { invalidFields, RateRefusal, Refusal } from '../refusal';

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof URIError) return invalidFields({ path: 'Expected valid percent-encoding' });
  return new Refusal(isDatabaseFault(error) ? 'unavailable' : 'internal');
}

export function answerError(log: Logger): ErrorRequestHandler {
  return (err: unknown, request, response, _next) => {
    const refusal = refusalFor(err);
    const { code, message, fields } = refusal;
    const status = STATUS_BY_ERROR_CODE[code];
    if (status >= 500) log.error({ err, method: request.method, path: request.path }, 'A call failed');
    if (refusal instanceof RateRefusal) response.set('Retry-After', String(refusal.retryAfterSeconds));
    response.status(status).json({ error: { code, message, fields } } satisfies ErrorReply);
  };
}

import { STATUS_BY_ERROR_CODE, TEXT_LIMITS, type ErrorReply } from '@pataca/domain';
import type { ErrorRequestHandler, Request } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';

import { isDatabaseFault } from '../database/faults';
import { invalidFields, RateRefusal, Refusal } from '../refusal';

import { jsonOf } from './read-body';

const shortText = z.string().max(TEXT_LIMITS.partnerId).optional().catch(undefined);
const eventName = z.object({ id: shortText, type: shortText });

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof URIError) return invalidFields({ path: 'Expected valid percent-encoding' });
  return new Refusal(isDatabaseFault(error) ? 'unavailable' : 'internal');
}

/** Only the id and the type, since the rest of an event is about a family. */
function eventIn(request: Request): z.infer<typeof eventName> | undefined {
  try {
    return eventName.parse(jsonOf(request));
  } catch {
    return undefined;
  }
}

/** A refused partner has nobody looking at a screen, so the operator must hear of it. */
export function answerError(log: Logger, partner?: string): ErrorRequestHandler {
  return (err: unknown, request, response, _next) => {
    const refusal = refusalFor(err);
    const { code, message, fields } = refusal;
    const { method, path } = request;
    const status = STATUS_BY_ERROR_CODE[code];
    if (partner && err === refusal)
      log.warn(
        { partner, path, event: eventIn(request), code, cause: message },
        "A partner's call was refused",
      );
    else if (status >= 500) log.error({ err, method, path }, 'A call failed');

    // Only a cut connection can still say that a reply under way is not whole.
    if (response.headersSent) return void response.destroy();
    if (refusal instanceof RateRefusal) response.set('Retry-After', String(refusal.retryAfterSeconds));
    response.status(status).json({ error: { code, message, fields } } satisfies ErrorReply);
  };
}

import { STATUS_BY_ERROR_CODE, type ErrorReply } from '@pataca/domain';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

const WARN_EVERY_MS = 1_000;
const BUSY = JSON.stringify({
  error: { code: 'unavailable', message: 'The server is too busy, and nothing was booked' },
} satisfies ErrorReply);
const HEADERS = { 'Content-Type': 'application/json', 'Content-Length': BUSY.length };

/** Refuses before anything is read or checked. A refusal that cost as much as an answer would leave no time for answers. */
export function shedLoad(isSwamped: () => boolean, log: Logger): RequestHandler {
  let warnedAt = -Infinity;
  return (request, response, next) => {
    if (!isSwamped()) return next();
    response.writeHead(STATUS_BY_ERROR_CODE.unavailable, HEADERS).end(BUSY);
    if (performance.now() - warnedAt < WARN_EVERY_MS) return;
    warnedAt = performance.now();
    log.warn({ path: request.path }, 'Calls are being refused, because too many are under way');
  };
}

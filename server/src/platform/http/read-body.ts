import { raw, type Request, type RequestHandler } from 'express';

import { invalidFields, Refusal } from '../refusal';

export const MAX_BODY_BYTES = 16 * 1024;

// Raw, because a partner's signature covers the exact bytes.
const receive = raw({
  type: ({ headers }) => !/^multipart\//i.test(headers['content-type'] ?? ''),
  limit: MAX_BODY_BYTES,
});
const utf8 = new TextDecoder('utf-8', { fatal: true });

/**
 * Waits for the body before the caller is checked, so that holding it back cannot keep an ended sign-in alive.
 * A fault in it takes the body's place, to be answered after those checks.
 */
export const awaitBody: RequestHandler = (request, response, next) =>
  receive(request, response, (error?: Error & { status?: number }) => {
    if (error)
      request.body =
        error.status === 413
          ? new Refusal('too_large', 'The body is larger than 16 KB')
          : invalidFields({ body: error.message });
    // The parser skips the body of a caller that has gone, which must not pass for an empty one.
    if (!request.socket.readable)
      request.body = invalidFields({ body: 'The caller hung up before it was read' });
    next();
  });

export function bytesOf({ body }: Request): Buffer {
  if (body instanceof Refusal) throw body;
  return Buffer.isBuffer(body) ? body : Buffer.alloc(0);
}

export function jsonOf(request: Request): unknown {
  const bytes = bytesOf(request);
  try {
    return bytes.length === 0 ? {} : JSON.parse(utf8.decode(bytes));
  } catch {
    throw invalidFields({ body: 'Expected JSON in UTF-8' });
  }
}

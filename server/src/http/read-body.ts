import { promisify } from 'node:util';

import { raw, type Request, type Response } from 'express';

import { invalidFields, Refusal } from '../refusal';

export const MAX_BODY_BYTES = 16 * 1024;

// Raw, because a partner's signature covers the exact bytes.
const receive = promisify(raw({ type: () => true, limit: MAX_BODY_BYTES }));
const utf8 = new TextDecoder('utf-8', { fatal: true });

export async function readBytes(request: Request, response: Response): Promise<Buffer> {
  if (request.body === undefined) {
    await receive(request, response).catch((error: Error & { status?: number }) => {
      throw error.status === 413
        ? new Refusal('too_large', 'The body is larger than 16 KB')
        : invalidFields({ body: error.message });
    });
  }
  return Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
}

export async function readJson(request: Request, response: Response): Promise<unknown> {
  const bytes = await readBytes(request, response);
  try {
    return bytes.length === 0 ? {} : JSON.parse(utf8.decode(bytes));
  } catch {
    throw invalidFields({ body: 'Expected JSON in UTF-8' });
  }
}

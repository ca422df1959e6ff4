import { pipeline } from 'node:stream/promises';

import type { Request, Response } from 'express';

const UNSATISFIABLE = -1;
const PIECE_BYTES = 256 * 1024;

export interface StoredFile {
  contentType: string;
  size: number;
  read(start: number, length: number): Promise<Buffer>;
}

/** The next piece is read only once the caller has taken the last, so a slow one holds little memory. */
export async function* piecesOf(file: StoredFile, start = 0, end = file.size - 1): AsyncGenerator<Buffer> {
  for (let at = start; at <= end; at += PIECE_BYTES)
    yield await file.read(at, Math.min(PIECE_BYTES, end + 1 - at));
}

/** Serves one byte range when asked, as audio players do, and otherwise the whole file. */
export async function sendRange(request: Request, response: Response, file: StoredFile): Promise<void> {
  const ranges = request.range(file.size, { combine: true });
  response.type(file.contentType).set('Accept-Ranges', 'bytes');
  if (ranges === UNSATISFIABLE)
    return void response.status(416).set('Content-Range', `bytes */${file.size}`).end();

  const range =
    typeof ranges === 'object' && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
  const { start, end } = range ?? { start: 0, end: file.size - 1 };
  if (range) response.status(206).set('Content-Range', `bytes ${start}-${end}/${file.size}`);
  response.set('Content-Length', String(end + 1 - start));
  if (request.method === 'HEAD') return void response.end();

  await sendPieces(response, piecesOf(file, start, end));
}

export async function sendPieces(response: Response, pieces: AsyncIterable<Uint8Array>): Promise<void> {
  await pipeline(pieces, response).catch((error: NodeJS.ErrnoException) => {
    const hungUp = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!hungUp) throw error;
  });
}

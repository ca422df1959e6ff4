import type { Request, Response } from 'express';

const UNSATISFIABLE = -1;

/** Serves one byte range when asked, as audio players do, and otherwise the whole content. */
export function sendRange(request: Request, response: Response, content: Buffer): void {
  const ranges = request.range(content.length, { combine: true });
  const range =
    typeof ranges === 'object' && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
  response.set('Accept-Ranges', 'bytes');

  if (ranges === UNSATISFIABLE) {
    response.status(416).set('Content-Range', `bytes */${content.length}`).end();
  } else if (range) {
    response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${content.length}`);
    response.send(content.subarray(range.start, range.end + 1));
  } else {
    response.send(content);
  }
}

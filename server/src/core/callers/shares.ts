import type { Request } from 'express';

import { clientAddress } from '../../platform/http/client-address';
import { Share, tooManyAtOnce } from '../../platform/share';

/** A file that moves no byte for this long gives its turn up. */
const STALL_MS = 30_000;
const PACE = { atOnce: 4, refuseAfterMs: 250 };

export function bearerToken(request: Request): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
}

function unlessHungUp<Result>(request: Request, work: () => Promise<Result>): () => Promise<Result> {
  return () => (request.socket.writable ? work() : Promise.reject(tooManyAtOnce()));
}

/** What one caller may take of one process. The rest is left to other families, and to their cards. */
export class Shares {
  private readonly calls = new Share({ ...PACE, mostWaiting: 200, longestWaitMs: 10_000 });
  private readonly files = new Share({ ...PACE, mostWaiting: 100, longestWaitMs: STALL_MS });

  /** Counted before the token is looked up, so that a refused call costs the database nothing. */
  ofToken<Result>(request: Request, work: () => Promise<Result>): Promise<Result> {
    return this.calls.take(bearerToken(request) ?? '', unlessHungUp(request, work));
  }

  /** Each route counts apart, so that a flood of logins holds up no pairing behind the same carrier. */
  ofAddress<Result>(request: Request, path: string, work: () => Promise<Result>): Promise<Result> {
    return this.calls.take(`${path} ${clientAddress(request)}`, unlessHungUp(request, work));
  }

  /** Uploads and downloads count apart, each over all of a person's devices. */
  ofFiles<Result>(request: Request, personId: string, work: () => Promise<Result>): Promise<Result> {
    return this.files.take(
      `${request.method} ${personId}`,
      unlessHungUp(request, () => {
        request.setTimeout(STALL_MS);
        return work();
      }),
    );
  }
}

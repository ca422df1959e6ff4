import { setTimeout as sleep } from 'node:timers/promises';

import { RateRefusal } from './refusal';

const RETRY_AFTER_SECONDS = 1;

interface Bounds {
  atOnce: number;
  mostWaiting: number;
  longestWaitMs: number;
  /** By default, one that tells the caller to slow down. */
  refusal?: () => Error;
  /** Turned away with no pause, a caller that repeats at once would keep the process busy with refusals. */
  refuseAfterMs?: number;
}

interface Line {
  running: number;
  /** Oldest first. Calling one gives it its turn. */
  waiting: Set<() => void>;
}

export const tooManyAtOnce = (): RateRefusal =>
  new RateRefusal(RETRY_AFTER_SECONDS, 'Too many calls at once. Wait for the earlier ones');

/** Gives each key a few turns at once and a bounded line for them, so that no key takes what all the others need. */
export class Share {
  private readonly lines = new Map<string, Line>();

  constructor(private readonly bounds: Bounds) {}

  /** Work that finds the line full, or waits in it too long, is refused and never starts. */
  async take<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
    const line = this.lines.get(key) ?? { running: 0, waiting: new Set() };
    this.lines.set(key, line);
    if (line.running < this.bounds.atOnce) line.running += 1;
    else await this.waitIn(line);

    try {
      return await work();
    } finally {
      const [next] = line.waiting;
      if (next) next();
      else if (--line.running === 0) this.lines.delete(key);
    }
  }

  /** Always in one order, so that two callers cannot each wait for a key that the other has. */
  takeAll<Result>(keys: string[], work: () => Promise<Result>): Promise<Result> {
    return keys.toSorted().reduce((inner, key) => () => this.take(key, inner), work)();
  }

  private waitIn({ waiting }: Line): Promise<void> {
    const { mostWaiting, longestWaitMs, refusal = tooManyAtOnce, refuseAfterMs } = this.bounds;
    if (waiting.size >= mostWaiting) return sleep(refuseAfterMs).then(() => Promise.reject(refusal()));
    return new Promise((resolve, reject) => {
      const givingUp = setTimeout(() => {
        waiting.delete(start);
        reject(refusal());
      }, longestWaitMs);
      function start(): void {
        waiting.delete(start);
        clearTimeout(givingUp);
        resolve();
      }
      waiting.add(start);
    });
  }
}

/** For work that must keep its order, and whose amount something else bounds. */
export function oneAtATime(): Share {
  return new Share({ atOnce: 1, mostWaiting: Infinity, longestWaitMs: 60_000 });
}

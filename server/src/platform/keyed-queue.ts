import pLimit, { type LimitFunction } from 'p-limit';

import { Refusal } from './refusal';

/** A queue for each key, so that one key's pile of work cannot take what all the others need. */
export class KeyedQueue {
  private readonly queues = new Map<string, { limit: LimitFunction; size: number }>();

  constructor(
    private readonly atOnce: number,
    private readonly longestWaitMs = Infinity,
  ) {}

  async take<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
    const queue = this.queues.get(key) ?? { limit: pLimit(this.atOnce), size: 0 };
    this.queues.set(key, queue);
    queue.size += 1;
    const deadline = performance.now() + this.longestWaitMs;
    try {
      return await queue.limit(() =>
        performance.now() < deadline ? work() : Promise.reject(new Refusal('unavailable')),
      );
    } finally {
      queue.size -= 1;
      if (queue.size === 0) this.queues.delete(key);
    }
  }
}

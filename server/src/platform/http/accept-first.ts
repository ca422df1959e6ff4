import type { IncomingMessage, RequestListener, Server } from 'node:http';
import { setImmediate as nextTurn } from 'node:timers/promises';

const MOST_ACCEPTED_IN_A_PAUSE = 256;

const pausedAt = new WeakMap<IncomingMessage, number>();

export function millisecondsPaused(request: IncomingMessage): number {
  const since = pausedAt.get(request);
  return since === undefined ? 0 : performance.now() - since;
}

/**
 * Node accepts one connection in each turn of its event loop, and a busy process has few turns. New connections
 * would wait unseen until their callers gave up. So while each turn brings a connection, no new call is begun.
 */
export function answerAfterAccepting(server: Server, answer: RequestListener): void {
  let accepted = 0;
  let pause: Promise<void> | undefined;

  async function acceptTheRest(): Promise<void> {
    let seen: number;
    do {
      seen = accepted;
      await nextTurn();
    } while (seen < accepted && accepted < MOST_ACCEPTED_IN_A_PAUSE);
    accepted = 0;
    pause = undefined;
  }

  server.on('connection', () => {
    pause ??= acceptTheRest();
    accepted += 1;
  });
  server.on('request', (request, response) => {
    if (!pause) return void answer(request, response);
    pausedAt.set(request, performance.now());
    void pause.then(() => setImmediate(() => answer(request, response)));
  });
}

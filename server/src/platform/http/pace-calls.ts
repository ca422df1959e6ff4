import type { IncomingMessage, RequestListener, Server } from 'node:http';
import { setImmediate as nextTurn } from 'node:timers/promises';

const MOST_ACCEPTED_IN_A_PAUSE = 256;
const MOST_BEGUN_IN_A_TURN = 16;

const pausedAt = new WeakMap<IncomingMessage, number>();

export function millisecondsPaused(request: IncomingMessage): number {
  const since = pausedAt.get(request);
  return since === undefined ? 0 : performance.now() - since;
}

/**
 * Node accepts one connection in each turn of its event loop, and a busy process has few turns. New connections
 * would wait unseen until their callers gave up. So while each turn brings a connection, no new call is begun.
 */
function pauseWhileAccepting(server: Server): () => Promise<void> | undefined {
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
  return () => pause;
}

/** An urgent call needs several turns of the event loop. Other calls begin a few at a time, to keep turns short. */
export function paceCalls(
  server: Server,
  answer: RequestListener,
  isUrgent: (request: IncomingMessage) => boolean,
): void {
  const currentPause = pauseWhileAccepting(server);
  const waiting: (() => void)[] = [];

  async function beginTheWaiting(): Promise<void> {
    while (waiting.length > 0) {
      await nextTurn();
      await currentPause();
      // A callback each, as Node gives them, so that one call runs until it waits before the next begins.
      for (const begin of waiting.splice(0, MOST_BEGUN_IN_A_TURN)) setImmediate(begin);
    }
  }

  server.on('request', (request, response) => {
    const begin = (): void => void answer(request, response);
    const pause = currentPause();
    if (!isUrgent(request)) {
      if (waiting.push(begin) === 1) void beginTheWaiting();
    } else if (pause) {
      pausedAt.set(request, performance.now());
      void pause.then(() => setImmediate(begin));
    } else begin();
  });
}

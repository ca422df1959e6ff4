import { STREAM_CLOSE } from '@pataca/domain';
import pLimit from 'p-limit';

import { oneAtATime } from '../../platform/share';

import type { StreamHub } from './stream-hub';
import type { StreamSocket } from './stream-socket';

const SOCKETS_PER_TOKEN = 10;

/** Holds each token to its share of sockets, before any of them costs the database a read. */
export class StreamDoor {
  /** Oldest first. */
  private readonly socketsByToken = new Map<string, Set<StreamSocket>>();
  private readonly admissions = oneAtATime();
  /** A phone catches up once it is admitted. With few at a time, a busy process lets a crowd in more slowly. */
  private readonly withRoom = pLimit(8);

  constructor(private readonly hub: StreamHub) {}

  async receive(socket: StreamSocket): Promise<void> {
    const token = await socket.readToken();
    if (token === null || !socket.open) return socket.close(STREAM_CLOSE.noToken);
    this.makeRoom(token, socket);
    await this.admissions.take(token, () =>
      this.withRoom(async () => socket.open && this.hub.admit(socket, token)),
    );
  }

  /** The oldest gives way, since a phone that changes network leaves dead sockets behind. */
  private makeRoom(token: string, socket: StreamSocket): void {
    const sockets = this.socketsByToken.get(token) ?? new Set();
    this.socketsByToken.set(token, sockets.add(socket));
    socket.onClose(() => {
      if (sockets.delete(socket) && sockets.size === 0) this.socketsByToken.delete(token);
    });
    for (const oldest of [...sockets].slice(0, -SOCKETS_PER_TOKEN)) {
      sockets.delete(oldest);
      oldest.close(STREAM_CLOSE.tryAgainLater);
    }
  }
}

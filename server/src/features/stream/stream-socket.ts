import { once } from 'node:events';

import { STREAM_CLOSE, streamAuthSchema, type StreamMessage } from '@pataca/domain';
import type { WebSocket } from 'ws';

const AUTH_DEADLINE_MS = 5_000;
const MAX_UNREAD_BYTES = 256 * 1024;
const MAX_UNANSWERED_PINGS = 3;

/** One phone's connection to `/stream`. */
export class StreamSocket {
  ready = false;
  private unansweredPings = 0;

  constructor(private readonly socket: WebSocket) {
    // ws closes the socket by itself after an error, but an unheard one would end the process.
    socket.on('error', () => undefined);
    socket.on('pong', () => (this.unansweredPings = 0));
  }

  get open(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  /** Null when the first message is late or is not `auth`. */
  async readToken(): Promise<string | null> {
    try {
      const message: unknown[] = await once(this.socket, 'message', {
        signal: AbortSignal.timeout(AUTH_DEADLINE_MS),
      });
      return streamAuthSchema.parse(JSON.parse(String(message[0]))).token;
    } catch {
      return null;
    }
  }

  send(message: StreamMessage): void {
    if (this.socket.bufferedAmount > MAX_UNREAD_BYTES) this.socket.terminate();
    else this.socket.send(JSON.stringify(message));
  }

  welcome(): void {
    this.ready = true;
    this.send({ type: 'ready' });
  }

  /** The message lets the phone find a dead socket, and the protocol's own ping lets the server. */
  ping(): void {
    if (this.unansweredPings++ >= MAX_UNANSWERED_PINGS) return this.socket.terminate();
    this.socket.ping();
    if (this.ready) this.send({ type: 'ping' });
  }

  revoke(): void {
    this.send({ type: 'revoked' });
    this.close(STREAM_CLOSE.revoked);
  }

  close(code: number): void {
    this.ready = false;
    this.socket.close(code);
  }

  onClose(listener: () => void): void {
    this.socket.once('close', listener);
  }
}

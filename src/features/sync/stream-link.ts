import { STREAM_PING_MS, type StreamMessage } from '@pataca/domain';

import { readReply } from '@/api/read-reply';
import { PATIENCE_MS } from '@/api/transport';

/** Two missed pings and a margin. A phone may not report a dead socket for an hour. */
const SILENCE_MS = 2.5 * STREAM_PING_MS;
/** A restarted server loses every phone at once, and they return spread over this long. */
export const FIRST_RETRY_WITHIN_MS = 5_000;
const LONGEST_RETRY_MS = 30_000;

const KNOWN_TYPES: Record<StreamMessage['type'], true> = {
  ready: true,
  ping: true,
  revoked: true,
  removed: true,
  guardian: true,
  changes: true,
};

/** A newer server's own messages show only that the socket works, as a ping does. */
function readMessage(text: string): StreamMessage {
  const message = JSON.parse(text) as { type: string };
  return message.type in KNOWN_TYPES ? readReply(message) : { type: 'ping' };
}

interface LinkOptions {
  open: () => WebSocket;
  token: string;
  onMessage: (message: StreamMessage) => void;
  /** A message could not be read or applied, so something was missed. */
  onFault: (error: unknown) => void;
  /** A socket that was live is gone. */
  onLost: () => void;
  /** A socket never became live. */
  onFailedTry: () => void;
}

/** Keeps one socket to `/stream` open, reconnecting with backoff. */
export class StreamLink {
  live = false;
  private socket: WebSocket | null = null;
  /** The deadline for the next message while there is a socket, and the next try while there is none. */
  private timer?: ReturnType<typeof setTimeout>;
  private failures = 0;

  constructor(private readonly options: LinkOptions) {}

  connect(): void {
    if (this.socket) return;
    const socket = (this.socket = this.options.open());
    this.after(PATIENCE_MS, () => this.retry());
    socket.onopen = (): void => socket.send(JSON.stringify({ type: 'auth', token: this.options.token }));
    socket.onclose = (): void => this.retry();
    socket.onmessage = ({ data }): void => {
      this.after(SILENCE_MS, () => this.retry());
      try {
        this.hear(readMessage(String(data)));
      } catch (error) {
        this.options.onFault(error);
      }
    };
  }

  disconnect(): void {
    clearTimeout(this.timer);
    this.live = false;
    if (!this.socket) return;
    this.socket.onopen = this.socket.onclose = this.socket.onmessage = null;
    this.socket.close();
    this.socket = null;
  }

  private hear(message: StreamMessage): void {
    if (message.type === 'ready') {
      this.live = true;
      this.failures = 0;
    }
    this.options.onMessage(message);
  }

  private retry(): void {
    const wasLive = this.live;
    this.disconnect();
    const longest = Math.min(FIRST_RETRY_WITHIN_MS * 2 ** this.failures++, LONGEST_RETRY_MS);
    this.after(longest * Math.random(), () => this.connect());
    if (wasLive) this.options.onLost();
    else this.options.onFailedTry();
  }

  private after(delayMs: number, act: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(act, delayMs);
  }
}

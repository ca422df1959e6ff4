import { STREAM_PING_MS, type StreamMessage } from '@pataca/domain';

import { PATIENCE_MS } from '@/api/transport';

/** Two missed pings and a margin. A phone may not report a dead socket for an hour. */
const SILENCE_MS = 2.5 * STREAM_PING_MS;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;

interface LinkOptions {
  open: () => WebSocket;
  token: string;
  onMessage: (message: StreamMessage) => void;
  /** A socket that was live is gone. */
  onLost: () => void;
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
      const message = JSON.parse(String(data)) as StreamMessage;
      this.after(SILENCE_MS, () => this.retry());
      if (message.type === 'ready') {
        this.live = true;
        this.failures = 0;
      }
      this.options.onMessage(message);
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

  private retry(): void {
    const wasLive = this.live;
    this.disconnect();
    const longest = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS);
    // Spread out, so that phones don't all return together after a restart.
    this.after(longest * (0.5 + Math.random() / 2), () => this.connect());
    if (wasLive) this.options.onLost();
  }

  private after(delayMs: number, act: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(act, delayMs);
  }
}

import { z } from 'zod';

import type { Changes } from './replies';
import type { Guardian } from './shapes';

export const STREAM_PING_MS = 10_000;
export const STREAM_CLOSE = { revoked: 4401, tryAgainLater: 1013, noToken: 1008 } as const;

export const streamAuthSchema = z.object({ type: z.literal('auth'), token: z.string() });

export type StreamMessage =
  | { type: 'ready' }
  | { type: 'ping' }
  | { type: 'revoked' }
  | { type: 'removed'; childId: string }
  | { type: 'guardian'; guardian: Guardian }
  | ({ type: 'changes' } & Changes);

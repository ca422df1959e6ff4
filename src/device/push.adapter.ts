import { idField } from '@pataca/domain';
import { z } from 'zod';

import type { StopWatching } from './signals.adapter';

export const pushTopicSchema = z.discriminatedUnion('about', [
  z.object({ about: z.literal('request'), requestId: idField.optional() }),
  z.object({ about: z.literal('entry'), entryId: idField }),
]);
export type PushTopic = z.infer<typeof pushTopicSchema>;

export interface PushMessage {
  topic: PushTopic;
  /** False when it arrived with the app open. */
  tapped: boolean;
}

export interface PushGateway {
  register(token: string): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): StopWatching;
}

export interface PhoneAlerts {
  openGateway(saveToken: (token: string) => Promise<void>): PushGateway;
  /** Asks for permission the first time. Null when it is refused. */
  pushToken(channelName: string): Promise<string | null>;
  setIconBadge(count: number): Promise<void>;
}

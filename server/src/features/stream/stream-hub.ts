import { STREAM_CLOSE } from '@pataca/domain';
import type { Logger } from 'pino';

import type { SessionRecord } from '../../core/sessions/session.repository';
import type { SessionService } from '../../core/sessions/session.service';
import type { Announcement, AnnouncementListener } from '../../platform/announcements/announcer';
import { Refusal } from '../../platform/refusal';

import { FamilyChannel, type ChannelNeeds } from './family-channel';
import type { StreamSocket } from './stream-socket';

interface Needs extends ChannelNeeds {
  sessionService: SessionService;
  log: Logger;
}

/** Admits sockets, and passes each announcement to the family that it is about. */
export class StreamHub implements AnnouncementListener {
  private readonly channels = new Map<string, FamilyChannel>();
  private hearing = false;

  constructor(private readonly needs: Needs) {}

  async admit(socket: StreamSocket): Promise<void> {
    const { sessionService, log } = this.needs;
    const token = await socket.readToken();
    if (token === null) return socket.close(STREAM_CLOSE.noToken);
    try {
      this.join(socket, await sessionService.authenticate(token));
      // A sign-in that ended before the socket joined was announced to no one.
      await sessionService.authenticate(token);
      if (this.hearing) return socket.welcome();
    } catch (err) {
      if (err instanceof Refusal) return socket.revoke();
      log.warn({ err }, 'Could not admit a socket');
    }
    socket.close(STREAM_CLOSE.tryAgainLater);
  }

  onAnnouncement(announcement: Announcement): void {
    const channel = this.channels.get(announcement.guardianId);
    channel?.hear(announcement).catch((err: unknown) => {
      this.needs.log.warn({ err }, 'Could not send a change');
      channel.hangUp();
    });
  }

  onHearing(hearing: boolean): void {
    this.hearing = hearing;
    if (!hearing) this.channels.forEach((channel) => channel.hangUp());
  }

  ping(): void {
    for (const channel of this.channels.values()) for (const socket of channel.sockets.keys()) socket.ping();
  }

  private join(socket: StreamSocket, session: SessionRecord): void {
    if (!socket.open) return;
    const { guardianId } = session;
    const channel = this.channels.get(guardianId) ?? new FamilyChannel(guardianId, this.needs);
    this.channels.set(guardianId, channel);
    channel.sockets.set(socket, session);
    socket.onClose(() => {
      channel.sockets.delete(socket);
      if (channel.sockets.size === 0) this.channels.delete(guardianId);
    });
  }
}

import { STREAM_CLOSE } from '@pataca/domain';

import type { Core } from '../../core/core';
import type { Announcement } from '../../core/ledger/announcement';
import type { SessionRecord } from '../../core/sessions/session.model';
import type { AnnouncementListener } from '../../platform/announcements/announcer';
import { Refusal } from '../../platform/refusal';

import { ChangeSender, topicOf, type Subscriber } from './change-sender';
import type { StreamSocket } from './stream-socket';

/** Admits sockets, and passes each announcement to those that it concerns. */
export class StreamHub implements AnnouncementListener {
  private readonly subscribersByTopic = new Map<string, Set<Subscriber>>();
  private readonly sockets = new Set<StreamSocket>();
  private readonly sender: ChangeSender;
  private hearing = false;

  constructor(private readonly core: Core) {
    this.sender = new ChangeSender(core);
  }

  async admit(socket: StreamSocket, token: string): Promise<void> {
    const { sessionService, log } = this.core;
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

  /** A child's announcement names its guardians, so no socket keeps a list of children that could go stale. */
  onAnnouncement(announcement: Announcement): void {
    const guardianIds = announcement.about === 'child' ? announcement.guardianIds : [];
    const topics = [
      topicOf(announcement.about, announcement.id),
      ...guardianIds.map((id) => topicOf('guardian', id)),
    ];
    const subscribers = topics.flatMap((topic) => [...(this.subscribersByTopic.get(topic) ?? [])]);
    if (announcement.about === 'session-ended') subscribers.forEach(({ socket }) => socket.revoke());
    else this.sender.send(announcement, subscribers);
  }

  onHearing(hearing: boolean): void {
    this.hearing = hearing;
    if (!hearing) this.sockets.forEach((socket) => socket.close(STREAM_CLOSE.tryAgainLater));
  }

  ping(): void {
    this.sockets.forEach((socket) => socket.ping());
  }

  private join(socket: StreamSocket, session: SessionRecord): void {
    if (!socket.open) return;
    const subscriber: Subscriber = { socket, session, sentRevisions: new Map() };
    this.sockets.add(socket);
    socket.onClose(() => this.sockets.delete(socket));
    const { id, childId, guardianId } = session;
    const owner = childId === null ? topicOf('guardian', guardianId) : topicOf('child', childId);
    for (const topic of [owner, topicOf('session-ended', id)]) {
      const subscribers = this.subscribersByTopic.get(topic) ?? new Set();
      this.subscribersByTopic.set(topic, subscribers.add(subscriber));
      socket.onClose(() => {
        subscribers.delete(subscriber);
        if (subscribers.size === 0) this.subscribersByTopic.delete(topic);
      });
    }
  }
}

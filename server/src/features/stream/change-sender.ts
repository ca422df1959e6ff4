import { STREAM_CLOSE, type StreamMessage } from '@pataca/domain';

import type { Core } from '../../core/core';
import { childFor, may, type Caller } from '../../core/families/access';
import type { AccountAnnouncement, Announcement } from '../../core/ledger/announcement';
import { together } from '../../platform/database/query';
import { oneAtATime } from '../../platform/share';
import { statement } from '../statement/statement';

import type { StreamSocket } from './stream-socket';

export interface Subscriber {
  socket: StreamSocket;
  session: Caller;
  /** The newest revision that it was sent on each topic. */
  sentRevisions: Map<string, number>;
}

interface News {
  revision: number;
  messageFor: (caller: Caller) => StreamMessage;
}

/** Callers choose children's ids, so an id alone could name a guardian or a sign-in too. */
export function topicOf(about: Announcement['about'], id: string): string {
  return `${about} ${id}`;
}

/** Reads each change once, and sends it to those of this process's sockets that may see it. */
export class ChangeSender {
  /** An account's reads take turns, so that its messages leave in the order of their revisions. */
  private readonly reads = oneAtATime();

  constructor(private readonly core: Core) {}

  send(announcement: AccountAnnouncement, subscribers: Subscriber[]): void {
    if (subscribers.length === 0) return;
    const { about, id, revision } = announcement;
    const topic = topicOf(about, id);
    this.reads
      .take(topic, async () => {
        // Under load one read covers several announcements, and the later ones find nothing left to send.
        const behind = subscribers.filter(
          ({ socket, sentRevisions }) => socket.ready && (sentRevisions.get(topic) ?? 0) < revision,
        );
        if (behind.length === 0) return;
        const news = await (about === 'child' ? this.newsOfChild(id, revision - 1) : this.newsOfGuardian(id));
        for (const { socket, session, sentRevisions } of behind) {
          sentRevisions.set(topic, news.revision);
          socket.send(news.messageFor(session));
        }
      })
      .catch((err: unknown) => {
        this.core.log.warn({ err }, 'Could not send a change');
        // The phones reconnect and catch up.
        for (const { socket } of subscribers) socket.close(STREAM_CLOSE.tryAgainLater);
      });
  }

  private async newsOfChild(id: string, since: number): Promise<News> {
    const { child, changes } = await this.core.database.read(
      together({
        child: childFor('system', id),
        changes: this.core.serviceOf(statement).changesSince(id, since),
      }),
    );
    return {
      revision: changes.until,
      messageFor: (caller) =>
        may(caller, 'family', child) ? { type: 'changes', ...changes } : { type: 'removed', childId: id },
    };
  }

  private async newsOfGuardian(id: string): Promise<News> {
    const guardian = await this.core.accounts.guardian(id);
    return { revision: guardian.revision, messageFor: () => ({ type: 'guardian', guardian }) };
  }
}

import { STREAM_CLOSE, type StreamMessage } from '@pataca/domain';
import pLimit from 'p-limit';

import type { FamilyAccounts } from '../../core/families/account.service';
import { maySee } from '../../core/sessions/caller';
import type { SessionRecord } from '../../core/sessions/session.repository';
import type { Announcement } from '../../platform/announcements/announcer';
import type { StatementService } from '../statement/statement.service';

import type { StreamSocket } from './stream-socket';

export interface ChannelNeeds {
  accounts: FamilyAccounts;
  statementService: StatementService;
}

/** One family's sockets in this process. Each change is read once and sent to all who may see it. */
export class FamilyChannel {
  readonly sockets = new Map<StreamSocket, SessionRecord>();
  private readonly sentRevisions = new Map<string, number>();
  /** Reads take turns, so that messages leave in the order of their revisions. */
  private readonly inTurn = pLimit(1);
  private guardianIsStale = false;

  constructor(
    private readonly guardianId: string,
    private readonly needs: ChannelNeeds,
  ) {}

  async hear(announcement: Announcement): Promise<void> {
    switch (announcement.about) {
      case 'session-ended':
        return this.sockets.forEach(({ id }, socket) => id === announcement.sessionId && socket.revoke());
      case 'guardian':
        this.guardianIsStale = true;
        return this.inTurn(() => this.sendGuardian());
      case 'child':
        return this.inTurn(() => this.sendChanges(announcement.childId, announcement.revision));
    }
  }

  /** For when a change could not be sent. The phones reconnect and catch up. */
  hangUp(): void {
    for (const socket of this.sockets.keys()) socket.close(STREAM_CLOSE.tryAgainLater);
  }

  private async sendGuardian(): Promise<void> {
    if (!this.guardianIsStale) return;
    this.guardianIsStale = false;
    this.send(
      { type: 'guardian', guardian: await this.needs.accounts.guardian(this.guardianId) },
      ({ childId }) => childId === null,
    );
  }

  private async sendChanges(childId: string, revision: number): Promise<void> {
    const { guardianId } = this;
    // Under load one read covers several announcements, and the later ones find nothing left to send.
    if (revision <= (this.sentRevisions.get(childId) ?? 0)) return;
    const changes = await this.needs.statementService.changesSince(
      { guardianId, childId },
      childId,
      revision - 1,
    );
    this.sentRevisions.set(childId, changes.until);
    this.send({ type: 'changes', ...changes }, (session) => maySee(session, { id: childId, guardianId }));
  }

  private send(message: StreamMessage, isFor: (session: SessionRecord) => boolean): void {
    for (const [socket, session] of this.sockets) if (socket.ready && isFor(session)) socket.send(message);
  }
}

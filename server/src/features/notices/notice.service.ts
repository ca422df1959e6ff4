import type { IssuerEvent, IssuerNotice } from '@pataca/domain';

import type { Core } from '../../core/core';
import { Disputes } from '../disputes/dispute.model';

import { Notices } from './notice.model';

const NOTICES_PER_CALL = 200;

export class NoticeService {
  constructor(private readonly core: Core) {}

  /** Oldest first. */
  async waiting(): Promise<IssuerNotice[]> {
    const notices = await this.core.database.read(
      Notices.all(
        {},
        {
          orderBy: 'position',
          limit: NOTICES_PER_CALL,
          with: ({ disputeId }) => ({ note: Disputes.value('note', { id: disputeId }) }),
        },
      ),
    );
    return notices.map(({ id, cardId, news, note }) => ({ id, cardId, ...news, ...(note && { note }) }));
  }

  markReceived(event: IssuerEvent<'notice.received'>): Promise<void> {
    return this.core.issuerLedger.book(
      (booking) => ({ outcome: booking.outcome('issuer', event) }),
      async ({ outcome }, booking) =>
        void (await outcome.once(() => booking.remove(Notices, { id: event.noticeId }))),
    );
  }
}

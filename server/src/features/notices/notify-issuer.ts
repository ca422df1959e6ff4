import { randomUUID } from 'node:crypto';

import type { IssuerNews } from '@pataca/domain';

import type { Booking } from '../../core/ledger/booking';

import { Notices } from './notice.model';

/** The notice is stored with the booking, and waits until the issuer says that it has it. */
export function notifyIssuer(booking: Booking, cardId: string, news: IssuerNews): void {
  const disputeId = 'disputeId' in news ? news.disputeId : null;
  booking.insert(Notices, { id: randomUUID(), cardId, news, disputeId });
}

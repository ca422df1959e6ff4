import { issuerEventInput, type IssuerEvent } from '@pataca/domain';
import type { Request } from 'express';

import { route } from '../../core/callers/route';
import type { Core } from '../../core/core';
import { Deadline } from '../../platform/deadline';
import { millisecondsPaused } from '../../platform/http/pace-calls';
import { cards } from '../cards/cards';
import { disputes } from '../disputes/disputes';
import { notices } from '../notices/notices';
import { purchases } from '../purchases/purchases';

/** A till gives up after 2 seconds, and a decision that is on its way must still reach it. */
const DECISION_DEADLINE_MS = 1_500;
/** Few enough that the last of them is still decided in time, and well above what one card can have waiting. */
const MOST_EVENTS_UNDER_WAY = 320;

function tillsDeadline(request: Request): Deadline {
  return new Deadline(DECISION_DEADLINE_MS - millisecondsPaused(request), () => !request.socket.writable);
}

/** Hands each of the card issuer's calls to the feature that it is about. */
export function issuer(core: Core): void {
  let underWay = 0;

  async function receive(event: IssuerEvent, request: Request): Promise<object | void> {
    switch (event.type) {
      case 'card.issued':
        return { card: await core.serviceOf(cards).markIssued(event) };
      case 'purchase.requested':
        return core.serviceOf(purchases).decide(event, tillsDeadline(request));
      case 'purchase.reversed':
        return { creditedCents: await core.serviceOf(purchases).reverse(event) };
      case 'purchase.cleared':
        return { chargedCents: await core.serviceOf(purchases).clear(event) };
      case 'card.credited':
        await core.serviceOf(purchases).credit(event);
        return { creditedCents: event.amountCents };
      case 'dispute.decided':
        return { dispute: await core.serviceOf(disputes).decide(event) };
      case 'notice.received':
        return core.serviceOf(notices).markReceived(event);
    }
  }

  // Only signed calls count, so that no stranger can use the room up.
  const events = route('post', '/issuer/events', 'issuer', ({ body, request }) => {
    const event = body(issuerEventInput);
    underWay += 1;
    return receive(event, request).finally(() => (underWay -= 1));
  });
  core.routes.push(
    { ...events, isSwamped: () => underWay >= MOST_EVENTS_UNDER_WAY },
    route('get', '/issuer/card-orders', 'issuer', async () => ({
      orders: await core.serviceOf(cards).orders(),
    })),
  );
}

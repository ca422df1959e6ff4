import {
  judgePurchase,
  PASS_MINUTES,
  RESCUE_HOURS,
  shopKey,
  spendingRulesOf,
  whyNoPass,
  type Child,
  type DeclineReason,
  type Entry,
  type Pass,
  type Purchase,
} from '@pataca/domain';
import { addHours } from 'date-fns/addHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { isOpen, isWaiting, type ShownRequest } from '@/features/requests/shown-request';

export type Decline = Entry & { purchase: Purchase };

/** Nothing true can be said of a retry on a cancelled card, or against a rule that only a newer server knows. */
export function isRetriable(entry: Entry | undefined): entry is Decline {
  const purchase = entry?.kind === 'card_decline' ? entry.purchase : null;
  return purchase !== null && !purchase.cardLost && !purchase.obstacles.includes('unknown');
}

/** What would happen if a declined purchase were tried again now. */
export interface RetryOutlook {
  obstacles: DeclineReason[];
  missingCents: number;
  /** The pass that would carry it. */
  pass?: Pass;
  /** The retry that has already gone through. */
  paid?: Entry;
  /** The server would give a pass for it. */
  passable: boolean;
  /** What was asked about it, or about another try at the same shop. */
  request?: ShownRequest;
}

interface Known {
  child: Child;
  /** Newest first. */
  entries: Entry[];
  /** As `selectShownRequests` orders them. */
  requests: ShownRequest[];
}

export function retryOutlook(decline: Decline, { child, entries, requests }: Known, now: Date): RetryOutlook {
  const { purchase, occurredAt } = decline;
  const rules = spendingRulesOf(child);
  const { obstacles, usedPass } = judgePurchase(rules, purchase, now);

  const from = addHours(occurredAt, -RESCUE_HOURS).toISOString();
  const to = addHours(occurredAt, RESCUE_HOURS).toISOString();
  const sameVisit = entries.filter(
    (other) =>
      other.purchase &&
      other.occurredAt > from &&
      other.occurredAt < to &&
      shopKey(other.purchase) === shopKey(purchase),
  );
  const asked = requests.filter(
    (request) =>
      [decline, ...sameVisit].some(({ id }) => id === request.entryId) &&
      (isOpen(request) || (request.onServer?.decidedAt ?? '') >= occurredAt),
  );
  const request = asked.find(isWaiting) ?? asked[0];
  const approvedAt = request?.standing === 'approved' && request.onServer?.decidedAt;
  // With a pass, the child may have settled for something cheaper.
  const isRetry = ({ purchase: bought, occurredAt: boughtAt }: Entry): boolean =>
    bought?.amountCents === purchase.amountCents ||
    (!!approvedAt &&
      !usedPass &&
      boughtAt >= approvedAt &&
      differenceInMinutes(boughtAt, approvedAt) < PASS_MINUTES);

  return {
    obstacles,
    missingCents: Math.max(0, purchase.amountCents - rules.availableCents),
    pass: usedPass,
    paid: sameVisit.find(
      (other) =>
        other.kind === 'card_purchase' && !other.cause && other.sequence > decline.sequence && isRetry(other),
    ),
    passable: child.status === 'active' && !whyNoPass(purchase, new Date(occurredAt), now),
    request,
  };
}

import { randomUUID } from 'node:crypto';

import type { IssuerEvent } from '@pataca/domain';
import type { Caller } from '@pataca/server/core/families/access';
import { disputes } from '@pataca/server/features/disputes/disputes';
import { statement } from '@pataca/server/features/statement/statement';

import type { DevServer } from '../server/dev-server';

import { DEMO_SHOPS, type DemoShop } from './demo-family';

export interface CardStory extends DemoShop {
  daysAgo: number;
  type: IssuerEvent['type'];
  id?: string;
  purchaseId?: string;
  disputed?: true;
}

const { iceCream, bookshop, metro } = DEMO_SHOPS;

/** A service charge added later, a part refund, a fare taken offline, and a double charge that is in dispute. */
export const CARD_STORIES: CardStory[] = [
  { daysAgo: 8, ...bookshop, type: 'purchase.requested', id: 'A7F3-20481' },
  { daysAgo: 7, ...bookshop, type: 'purchase.cleared', purchaseId: 'A7F3-20481' },
  { daysAgo: 6, ...iceCream, type: 'purchase.requested', id: 'A7F3-20977' },
  { daysAgo: 5, ...iceCream, type: 'purchase.cleared', purchaseId: 'A7F3-20977', amountCents: 990 },
  { daysAgo: 4, ...bookshop, type: 'card.credited', purchaseId: 'A7F3-20481', amountCents: 1200 },
  { daysAgo: 3, ...metro, type: 'purchase.cleared', id: 'A7F3-21305' },
  { daysAgo: 2, ...iceCream, type: 'purchase.requested', id: 'A7F3-21640' },
  { daysAgo: 2, ...iceCream, type: 'purchase.requested', id: 'A7F3-21641', disputed: true },
];

export async function playCardStory(
  { partners, services }: DevServer,
  { guardian, childId, cardId }: { guardian: Caller; childId: string; cardId: string },
  { daysAgo, disputed, ...event }: CardStory,
): Promise<void> {
  await partners.issuer({ ...event, cardId });
  if (!disputed) return;
  const { entries } = await services
    .serviceOf(statement)
    .page(guardian, { childId, filter: 'out', limit: 1 });
  for (const { id: entryId } of entries)
    await services
      .serviceOf(disputes)
      .open(guardian, { id: randomUUID(), entryId, reason: 'charged_twice', note: null });
}

import type { CardState, Category, Channel, DeclineReason, Purchase } from '@pataca/domain';

import {
  bigint,
  choice,
  instant,
  key,
  nullable,
  text,
  textList,
  uuid,
} from '../../platform/database/columns';
import { defineModel, type RowOf } from '../../platform/database/model';

export const Purchases = defineModel('purchases', {
  id: key(uuid),
  /** What the issuer calls the purchase in its later events. */
  issuerEventId: text,
  childId: uuid,
  cardId: uuid,
  merchantName: text,
  mcc: text,
  category: choice<Category>(),
  channel: choice<Channel>(),
  country: text,
  /** As first seen. */
  amountCents: bigint,
  originalAmount: nullable(bigint),
  originalCurrency: nullable(text),
  status: choice<Purchase['status']>(),
  declineReason: nullable(choice<DeclineReason>()),
  obstacles: textList<DeclineReason>(),
  authorisedCents: bigint,
  reversedCents: bigint,
  clearedCents: bigint,
  creditedCents: bigint,
  /** Follows from the four sums above. It is stored so that totals can add it up. */
  chargedCents: bigint,
  cardLast4: nullable(text),
  /** When the purchase was first seen. */
  cardState: choice<CardState>(),
  /** Its first charge or its decline, under which the explanation is kept. A card check or a lone credit has none. */
  entryId: nullable(uuid),
  createdAt: instant,
});
export type PurchaseRecord = RowOf<typeof Purchases>;

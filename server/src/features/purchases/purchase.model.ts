import type { Category, Channel, DeclineReason, Purchase } from '@pataca/domain';

import { bigint, choice, key, nullable, text, uuid } from '../../platform/database/columns';
import { defineModel, type RowOf } from '../../platform/database/model';

export const Purchases = defineModel('purchases', {
  id: key(uuid),
  issuerEventId: text,
  childId: uuid,
  cardId: uuid,
  merchantName: text,
  mcc: text,
  category: choice<Category>(),
  channel: choice<Channel>(),
  country: text,
  amountCents: bigint,
  originalAmount: nullable(bigint),
  originalCurrency: nullable(text),
  status: choice<Purchase['status']>(),
  declineReason: nullable(choice<DeclineReason>()),
  reversedCents: bigint,
});
export type PurchaseRecord = RowOf<typeof Purchases>;

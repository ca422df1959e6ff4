import { randomUUID } from 'node:crypto';

import {
  categoryOfPurchase,
  NO_SUMS,
  shopNameOf,
  UNKNOWN_COUNTRY,
  type Channel,
  type EventAtAShop,
} from '@pataca/domain';
import { data as currencies } from 'currency-codes';
import countries from 'i18n-iso-countries';

import type { CardRecord } from '../cards/card.model';

import type { PurchaseRecord } from './purchase.model';

/** ISO 4217 lists these for "no currency" and for tests. */
const NOT_CURRENCIES = ['XXX', 'XTS'];

const CURRENCY_BY_CODE = new Map(
  currencies
    .filter(({ code }) => !NOT_CURRENCIES.includes(code))
    .flatMap(({ code, number }) => [code, number].map((form) => [form, code])),
);

function originalPrice({
  originalAmount,
  originalCurrency,
}: EventAtAShop): Pick<PurchaseRecord, 'originalAmount' | 'originalCurrency'> {
  if (originalCurrency === null) return { originalAmount, originalCurrency };
  const known = CURRENCY_BY_CODE.get(originalCurrency.padStart(3, '0')) ?? null;
  return { originalAmount: known ? originalAmount : null, originalCurrency: known };
}

function countryOf({ country }: EventAtAShop): string {
  return countries.toAlpha2(country)?.match(/^[A-Z]{2}$/)?.[0] ?? UNKNOWN_COUNTRY;
}

export function shopOfEvent(event: EventAtAShop): { shopName: string; country: string } {
  const country = countryOf(event);
  return { shopName: shopNameOf({ merchantName: event.merchant, mcc: event.mcc, country }), country };
}

/** A purchase as the first event about it describes it, before any money is counted. */
export function newPurchase(
  card: CardRecord,
  event: EventAtAShop,
  channel: Channel,
  createdAt: Date,
): PurchaseRecord {
  const { mcc, amountCents } = event;
  return {
    id: randomUUID(),
    issuerEventId: event.id,
    childId: card.childId,
    cardId: card.id,
    cardLast4: card.last4,
    cardState: card.state,
    merchantName: event.merchant,
    mcc,
    category: categoryOfPurchase(mcc, channel),
    channel,
    country: countryOf(event),
    amountCents,
    status: 'approved',
    declineReason: null,
    obstacles: [],
    chargedCents: 0,
    entryId: null,
    createdAt,
    ...originalPrice(event),
    ...NO_SUMS,
  };
}

import { exchangeRate, HOME_COUNTRY, UNKNOWN_COUNTRY, type Entry, type Purchase } from '@pataca/domain';

import type { Fact } from '@/components/facts';
import type { Texts } from '@/i18n/use-texts';

import { isMainEntry } from './purchase-steps';

/** The foreign price is the whole purchase's, so an adjustment or a refund does not show it as its own. */
function foreignPrice(
  entry: Entry,
  { amountCents, originalAmount, originalCurrency }: Purchase,
  { format }: Texts,
): { price?: string; rate?: string } {
  const isOfTheWhole = isMainEntry(entry) && [0, amountCents].includes(Math.abs(entry.amountCents));
  if (!isOfTheWhole || !originalAmount || !originalCurrency || originalCurrency === 'BRL') return {};
  const rate = exchangeRate(amountCents, originalAmount, originalCurrency);
  return {
    price: format.foreignMoney(originalAmount, originalCurrency),
    rate: `${format.foreignMoney(rate.minorUnits, originalCurrency)} = ${format.money(rate.cents)}`,
  };
}

/** `plain` is for anyone, and `fine` for those who read. */
export function purchaseFacts(entry: Entry, t: Texts): { plain: Fact[]; fine: Fact[] } {
  const { purchase } = entry;
  if (!purchase) return { plain: [], fine: [] };
  const { statement, purchases: words, restrictions, format } = t;
  const { category, country, cardLast4, merchantName, shopName } = purchase;
  const { price, rate } = foreignPrice(entry, purchase, t);
  const countryName = country === UNKNOWN_COUNTRY ? words.unknownCountry : format.country(country);
  return {
    plain: [
      [statement.detail.category, restrictions.categories[category].name],
      [statement.detail.country, country !== HOME_COUNTRY && countryName],
      [statement.detail.originalAmount, price],
    ],
    fine: [
      [words.exchangeRate, rate],
      [words.card, cardLast4 && `•••• ${cardLast4}`],
      [words.nameAsSent, merchantName !== shopName && merchantName.replace(/\s+/g, ' ')],
    ],
  };
}

import { visibleLine } from './text';

/** What a card network says of a shop. */
export interface Descriptor {
  merchantName: string;
  mcc: string;
  country: string;
}

/** These only take the payment, and put their mark before the shop's name. A seller's own, as in `UBER *TRIP`, stays. */
const PROCESSORS =
  `ASAAS CIELO DL DLOCAL EBANX EBN EBW EC GETNET INFINITEPAY IUGU IZ MERCADOPAGO MERCPAGO MP PAG PAGARME
  PAGBANK PAGSEGURO PAYGO PAYPAL PAYU PG PICPAY PP REDE SAFRAPAY SQ STONE SUMUP TON ZETTLE ZIG ZOOP ZP`.split(
    /\s+/,
  );
const PROCESSORS_MARK = new RegExp(`^(?:(?:${PROCESSORS.join('|')})[ _]?\\* ?)+`, 'i');

/** Name, city and country in columns, as Mastercard and Visa lay them out. A name or a city may fill its column. */
const COLUMNS = [/^(.{22}) \S.{12} [A-Z]{2,3}$/u, /^(.{25})\S.{12}[A-Z]{2}$/u];
const CITY_COLUMN_ALONE = /^(.{21}|.{23}) {2}\S.{0,12}$/u;
/** These spaces only fill out a mark, as in `UBER   *TRIP`. */
const PADDED_STAR = / +\*/;

const SMALL_WORDS = ['a', 'as', 'da', 'das', 'de', 'do', 'dos', 'e', 'em', 'na', 'no', 'o', 'os'];
const INITIALS_OR_NUMERAL = /^(?:[B-DF-HJ-NP-TV-XZ\d&]+|[IVX]+|\w&\w)$/;

function withoutPlace({ merchantName, country }: Descriptor): string {
  const text = merchantName.trim();
  const unmarked = text.replace(PADDED_STAR, '*');
  const inColumns = COLUMNS.map((layout) => layout.exec(text)?.[1]).find(Boolean);
  if (inColumns && / {2}|[^.]BR$| BRA$/.test(unmarked)) return inColumns;

  const lastWord = text.slice(text.lastIndexOf(' ') + 1).toUpperCase();
  if (![country, 'BR', 'BRA'].includes(lastWord)) return CITY_COLUMN_ALONE.exec(text)?.[1] ?? text;
  // Beside wider gaps, two spaces are only a slip inside the name.
  return unmarked.replace(unmarked.includes('   ') ? / {3}.*/ : / {2}.*/, '');
}

function capitalise(word: string, place: number): string {
  const lower = word.toLowerCase();
  if (place > 0 && SMALL_WORDS.includes(lower)) return lower;
  if (INITIALS_OR_NUMERAL.test(word)) return word;
  return lower.replace(/(?:^d'|^|[-/(])[^-/(]/g, (start) => start.toUpperCase());
}

function namelessShop(mcc: string): string {
  return `MCC ${mcc}`;
}

/** The shop as a person would say it. */
export function shopNameOf(descriptor: Descriptor): string {
  const name = visibleLine(
    visibleLine(withoutPlace(descriptor)).replace(PROCESSORS_MARK, '').replace(/\*/g, ' '),
  );
  if (!name) return namelessShop(descriptor.mcc);
  return name === name.toUpperCase() ? name.split(' ').map(capitalise).join(' ') : name;
}

export function isNameless({ shopName, mcc }: { shopName: string; mcc: string }): boolean {
  return shopName === namelessShop(mcc);
}

/** Two purchases were at the same shop when their keys are equal. */
export function shopKey({ shopName, country }: { shopName: string; country: string }): string {
  return `${country} ${shopName
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\s/g, '')}`;
}

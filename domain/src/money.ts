import type { Language } from './language';

/** The ceiling for one transfer or one request. Balances have none. */
export const MAX_AMOUNT_CENTS = 1_000_000;

const NO_BREAK_SPACE = '\u00a0';

const NOTATION: Record<Language, { group: string; decimal: string; real: string }> = {
  pt: { group: '.', decimal: ',', real: `R$${NO_BREAK_SPACE}` },
  en: { group: ',', decimal: '.', real: 'R$' },
};

/** ISO 4217 currencies whose minor unit is not a hundredth. */
const UNUSUAL_DECIMALS: readonly (readonly [decimals: number, currencies: string])[] = [
  [0, 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF'],
  [3, 'BHD IQD JOD KWD LYD OMR TND'],
  [4, 'CLF UYW'],
];

export function decimalSeparator(language: Language): string {
  return NOTATION[language].decimal;
}

/** Takes the two parts of a written amount, such as `1.200` and `5`. */
export function centsOfWritten(reais: string, centavos: string): number {
  return Number(reais.replace(/\D/g, '') + centavos.padEnd(2, '0'));
}

// Works on the digits, since dividing would round large amounts.
function groupDigits(minorUnits: number, decimals: number, language: Language): string {
  const { group, decimal } = NOTATION[language];
  const digits = String(Math.abs(minorUnits)).padStart(decimals + 1, '0');
  const point = digits.length - decimals;
  const whole = digits.slice(0, point).replace(/\B(?=(\d{3})+$)/g, group);
  return decimals === 0 ? whole : `${whole}${decimal}${digits.slice(point)}`;
}

export function formatReais(cents: number, language: Language): string {
  return `${cents < 0 ? '-' : ''}${NOTATION[language].real}${groupDigits(cents, 2, language)}`;
}

/** With no symbol and no thousands mark, as a spreadsheet reads a number. */
export function formatPlainAmount(cents: number, language: Language): string {
  return `${cents < 0 ? '-' : ''}${groupDigits(cents, 2, language).replaceAll(NOTATION[language].group, '')}`;
}

export function formatSignedReais(cents: number, language: Language): string {
  return `${cents > 0 ? '+' : ''}${formatReais(cents, language)}`;
}

/** Leaves out centavos that are zero, as on a quick-amount button. */
export function formatRoundReais(cents: number, language: Language): string {
  const full = formatReais(cents, language);
  return cents % 100 === 0 ? full.slice(0, -3) : full;
}

function decimalsOf(currency: string): number {
  return UNUSUAL_DECIMALS.find(([, currencies]) => currencies.includes(currency))?.[0] ?? 2;
}

/** What a round amount of the currency cost: 1, or 10, 100 and so on until that is a real or more. */
export function exchangeRate(
  paidCents: number,
  priceMinorUnits: number,
  currency: string,
): { minorUnits: number; cents: number } {
  const centsEach = paidCents / priceMinorUnits;
  const minorUnits = 10 ** Math.max(decimalsOf(currency), Math.ceil(Math.log10(100 / centsEach)));
  return { minorUnits, cents: Math.round(centsEach * minorUnits) };
}

export function formatForeignAmount(minorUnits: number, currency: string, language: Language): string {
  return `${currency}${NO_BREAK_SPACE}${groupDigits(minorUnits, decimalsOf(currency), language)}`;
}

export const DECIMAL_KEY = '.';
const TYPEABLE = /^\d{0,5}(\.\d{0,2})?$/;

/** Fills reais first, as a child would say the amount: 5 gives R$ 5,00. */
export function withKey(typed: string, key: string): string {
  const next = (typed + key).replace(/^0(?=\d)/, '');
  return TYPEABLE.test(next) ? next : typed;
}

/** Takes the decimal key away with the first centavo digit, so that every tap changes what is shown. */
export function withoutLastKey(typed: string): string {
  return typed.replace(/\.$/, '').slice(0, -1).replace(/\.$/, '');
}

export function centsOfTyped(typed: string): number {
  const [reais = '', centavos = ''] = typed.split(DECIMAL_KEY);
  return Number(reais + centavos.padEnd(2, '0'));
}

export function typedOfCents(cents: number): string {
  return cents > 0 ? String(cents / 100) : '';
}

import type { AmountTrouble } from '@pataca/domain';

const troubles: Record<AmountTrouble, string> = {
  ambiguous: 'This can be read in two ways. Type thousands as 2000, and centavos as 2.50.',
  unreadable: 'Type an amount in reais, such as 20 or 12.50.',
};

export const amounts = {
  amount: 'Amount',
  quick: 'Quick amounts',
  decimalKey: 'Decimal point',
  missing: 'Enter an amount above zero.',
  tooMuch: (most: string): string => `The amount can be at most ${most}.`,
  troubles,
};

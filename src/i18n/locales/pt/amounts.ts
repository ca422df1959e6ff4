import type * as en from '../en';

export const amounts: typeof en.amounts = {
  amount: 'Valor',
  quick: 'Valores rápidos',
  decimalKey: 'Vírgula',
  missing: 'Digite um valor maior que zero.',
  tooMuch: (most) => `O valor pode ser de até ${most}.`,
  troubles: {
    ambiguous: 'Dá para ler de dois jeitos. Digite milhares como 2000 e centavos como 2,50.',
    unreadable: 'Digite um valor em reais, como 20 ou 12,50.',
  },
};

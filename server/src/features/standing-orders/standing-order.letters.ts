import { formatReais } from '@pataca/domain';

import type { Letters } from '../../core/ledger/mail';

import type { OrderRecord } from './standing-order.model';

const DAY = { day: 'numeric', month: 'long', timeZone: 'UTC' } as const;
const DAY_FORMATS = { en: new Intl.DateTimeFormat('en-GB', DAY), pt: new Intl.DateTimeFormat('pt-BR', DAY) };

const NAMES = {
  allowance: { en: 'allowance', pt: 'a mesada' },
  bonus: { en: 'savings bonus', pt: 'o prêmio do cofrinho' },
};

export function missedPaymentLetters(
  firstName: string,
  { origin, unpaidCents, nextDueOn }: OrderRecord,
): Letters {
  const [name, lapsesOn] = [NAMES[origin], new Date(nextDueOn)];
  return {
    en: {
      subject: `A Pataca ${name.en} was not paid`,
      text: `Your bank balance did not cover ${firstName}'s ${name.en} of ${formatReais(unpaidCents, 'en')}, so nothing was sent.\n\nWe will pay it as soon as the money is in your account. If that has not happened by 06:00 on ${DAY_FORMATS.en.format(lapsesOn)}, this payment is left out.\n`,
    },
    pt: {
      subject: `Não conseguimos pagar ${name.pt} no Pataca`,
      text: `Seu saldo no banco não cobriu ${name.pt} de ${firstName}, de ${formatReais(unpaidCents, 'pt')}, e nada foi enviado.\n\nVamos pagar assim que o dinheiro estiver na sua conta. Se isso não acontecer até as 6h de ${DAY_FORMATS.pt.format(lapsesOn)}, este pagamento fica de fora.\n`,
    },
  };
}

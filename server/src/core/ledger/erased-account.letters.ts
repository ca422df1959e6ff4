import { formatReais, type Language } from '@pataca/domain';

import type { Letter } from '../../platform/mail/mailer';

/** Every other letter names the child. */
export function erasedAccountLetters(debtCents: number): Record<Language, Letter> {
  return {
    en: {
      subject: 'A late charge on a closed Pataca account',
      text: `A shop sent a late charge to an account that you closed and erased, which now owes ${formatReais(debtCents, 'en')}.\n\nOpen Pataca to see the charge and to cover it. The account shows without a name until then.\n`,
    },
    pt: {
      subject: 'Cobrança atrasada em uma conta encerrada do Pataca',
      text: `Uma loja enviou uma cobrança atrasada para uma conta que você encerrou e apagou, e ela ficou negativa em ${formatReais(debtCents, 'pt')}.\n\nAbra o Pataca para ver a cobrança e cobrir o saldo. Até lá, a conta aparece sem nome.\n`,
    },
  };
}

import { formatReais } from '@pataca/domain';

import type { Letters } from '../../core/ledger/mail';

/** The shop is left out. A stranger chooses its name, which could pass for a link of ours. */
export function atTheTillLetters(firstName: string, amountCents: number, link: string): Letters {
  return {
    en: {
      subject: 'A purchase is waiting for you in Pataca',
      text: `${firstName} is at the till. A purchase of ${formatReais(amountCents, 'en')} didn't go through, and ${firstName} is asking you to allow it.\n\nSee where, and answer in Pataca:\n${link}\n`,
    },
    pt: {
      subject: 'Uma compra espera por você no Pataca',
      text: `${firstName} está no caixa. Uma compra de ${formatReais(amountCents, 'pt')} não passou, e ${firstName} pediu para você liberar.\n\nVeja onde foi e responda no Pataca:\n${link}\n`,
    },
  };
}

import { formatReais } from '@pataca/domain';

import type { Letters } from '../../core/ledger/mail';

export function goalWishLetters(firstName: string, targetCents: number): Letters {
  return {
    en: {
      subject: 'A new wish in Pataca',
      text: `${firstName} wants to save up ${formatReais(targetCents, 'en')} for something.\n\nOpen Pataca to see what it is and to answer.\n`,
    },
    pt: {
      subject: 'Novo desejo no Pataca',
      text: `${firstName} quer juntar ${formatReais(targetCents, 'pt')} para comprar algo.\n\nAbra o Pataca para ver o que é e responder.\n`,
    },
  };
}

export function withdrawalLetters(firstName: string, amountCents: number): Letters {
  return {
    en: {
      subject: 'A piggy bank request in Pataca',
      text: `${firstName} asked to take ${formatReais(amountCents, 'en')} out of the piggy bank.\n\nOpen Pataca to answer.\n`,
    },
    pt: {
      subject: 'Pedido do cofrinho no Pataca',
      text: `${firstName} pediu para tirar ${formatReais(amountCents, 'pt')} do cofrinho.\n\nAbra o Pataca para responder.\n`,
    },
  };
}

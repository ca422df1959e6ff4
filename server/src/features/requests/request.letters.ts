import { formatReais } from '@pataca/domain';

import type { Letters } from '../../core/ledger/mail';

// A closed app hears nothing, so requests are mailed.
export const USUAL_MAIL = { topic: 'request', perHour: 1 };
export const URGENT_MAIL = { topic: 'urgent request', perHour: 10 };
/** It counts toward the same ten and leaves the last one, so that no run of declines silences a lost card. */
export const TILL_MAIL = { ...URGENT_MAIL, perHour: URGENT_MAIL.perHour - 1 };

export function newRequestLetters(firstName: string, amountCents: number): Letters {
  return {
    en: {
      subject: 'A new request in Pataca',
      text: `${firstName} asked for ${formatReais(amountCents, 'en')}.\n\nOpen Pataca to see why and to answer.\n`,
    },
    pt: {
      subject: 'Novo pedido no Pataca',
      text: `${firstName} pediu ${formatReais(amountCents, 'pt')}.\n\nAbra o Pataca para ver o motivo e responder.\n`,
    },
  };
}

import { formatReais } from '@pataca/domain';

import type { Letters } from '../../core/ledger/mail';

// Neither letter names the shop: a stranger chooses that text, and a mail from us would lend it our name.

export function belowZeroLetters(firstName: string, debtCents: number): Letters {
  return {
    en: {
      subject: 'A Pataca balance is below zero',
      text: `A shop's final charge was more than ${firstName} had, so the account is ${formatReais(debtCents, 'en')} below zero. The card is declined until that is covered.\n\nOpen Pataca to see the charge and to cover it.\n`,
    },
    pt: {
      subject: 'Um saldo no Pataca ficou negativo',
      text: `A cobrança final de uma loja foi maior do que o saldo de ${firstName}, e a conta ficou negativa em ${formatReais(debtCents, 'pt')}. O cartão será recusado até esse valor ser coberto.\n\nAbra o Pataca para ver a cobrança e cobrir o saldo.\n`,
    },
  };
}

export function cancelledCardLetters(firstName: string, last4: string | null): Letters {
  return {
    en: {
      subject: 'Someone tried a cancelled Pataca card',
      text: `Someone tried to use ${firstName}'s cancelled card${last4 ? ` ending in ${last4}` : ''}. We declined it, and no money left the account.\n\nA card that was reported lost never works again. If the statement has a purchase that you don't recognise, open it in Pataca to dispute it.\n`,
    },
    pt: {
      subject: 'Tentaram usar um cartão Pataca cancelado',
      text: `Alguém tentou usar o cartão cancelado de ${firstName}${last4 ? `, com final ${last4}` : ''}. Recusamos a compra, e nenhum dinheiro saiu da conta.\n\nUm cartão dado como perdido nunca volta a funcionar. Se houver no extrato uma compra que você não reconhece, abra-a no Pataca para contestar.\n`,
    },
  };
}

import { formatReais, type DisputeOutcome } from '@pataca/domain';

import type { Letters } from '../../core/ledger/mail';

export function disputeDecidedLetters(
  firstName: string,
  amountCents: number,
  outcome: DisputeOutcome,
): Letters {
  const won = outcome === 'won';
  return {
    en: {
      subject: won ? 'Your dispute was accepted' : 'Your dispute was turned down',
      text: `The card issuer has looked into the charge of ${formatReais(amountCents, 'en')} on ${firstName}'s card, and ${won ? 'agrees with you. The refund shows in the statement when it arrives' : 'the charge stands'}.\n\nOpen Pataca to see the purchase.\n`,
    },
    pt: {
      subject: won ? 'Sua contestação foi aceita' : 'Sua contestação foi negada',
      text: `O emissor analisou a cobrança de ${formatReais(amountCents, 'pt')} no cartão de ${firstName} e ${won ? 'deu razão a você. O estorno aparece no extrato assim que chegar' : 'manteve a cobrança'}.\n\nAbra o Pataca para ver a compra.\n`,
    },
  };
}

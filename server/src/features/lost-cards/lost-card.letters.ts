import type { Letters } from '../../core/ledger/mail';

export function lostCardLetters(firstName: string, link: string): Letters {
  return {
    en: {
      subject: 'A card needs blocking in Pataca',
      text: `${firstName} says that the card is lost. It goes on working until you block it.\n\nBlock it in Pataca:\n${link}\n`,
    },
    pt: {
      subject: 'Um cartão precisa ser bloqueado no Pataca',
      text: `${firstName} avisou que perdeu o cartão. Ele continua funcionando até você bloquear.\n\nBloqueie no Pataca:\n${link}\n`,
    },
  };
}

import { SIGN_IN_CODE_MINUTES } from '@pataca/domain';

import type { Letters } from '../../core/ledger/mail';

export function signInCodeLetters(code: string): Letters {
  return {
    en: {
      subject: 'Your Pataca sign-in code',
      text: `Your sign-in code is ${code}\n\nIt works once, for ${SIGN_IN_CODE_MINUTES} minutes. Pataca will never ask you for it.\nIf you didn't ask for a code, you can ignore this message.\n`,
    },
    pt: {
      subject: 'Seu código de acesso ao Pataca',
      text: `Seu código de acesso é ${code}\n\nEle vale uma vez, por ${SIGN_IN_CODE_MINUTES} minutos. O Pataca nunca vai pedir esse código a você.\nSe você não pediu um código, pode ignorar esta mensagem.\n`,
    },
  };
}

export const NEW_SIGN_IN_LETTERS: Letters = {
  en: {
    subject: 'New sign-in to Pataca',
    text: `Someone just signed in to your Pataca account.\n\nIf it wasn't you, open Settings in the app, end that sign-in under My phones, set a new password and contact your bank.\n`,
  },
  pt: {
    subject: 'Novo acesso ao Pataca',
    text: 'Alguém acabou de entrar na sua conta do Pataca.\n\nSe não foi você, abra Ajustes no app, encerre esse acesso em Meus celulares, crie uma nova senha e fale com o seu banco.\n',
  },
};

import { formatReais, SIGN_IN_CODE_MINUTES, type Language } from '@pataca/domain';

/** Plain text only. A subject shows on a lock screen, so it carries no code, name or amount. */
export interface Letter {
  subject: string;
  text: string;
}

export interface Letters {
  signInCode(code: string): Letter;
  newSignIn(): Letter;
  newRequest(firstName: string, amountCents: number): Letter;
}

export const LETTERS: Record<Language, Letters> = {
  en: {
    signInCode: (code) => ({
      subject: 'Your Pataca sign-in code',
      text: `Your sign-in code is ${code}\n\nIt works once, for ${SIGN_IN_CODE_MINUTES} minutes. Pataca will never ask you for it.\nIf you didn't ask for a code, you can ignore this message.\n`,
    }),
    newSignIn: () => ({
      subject: 'New sign-in to Pataca',
      text: `Someone just signed in to your Pataca account.\n\nIf it wasn't you, open Settings in the app, set a new password and contact your bank.\n`,
    }),
    newRequest: (firstName, amountCents) => ({
      subject: 'A new request in Pataca',
      text: `${firstName} asked for ${formatReais(amountCents, 'en')}.\n\nOpen Pataca to see why and to answer.\n`,
    }),
  },
  pt: {
    signInCode: (code) => ({
      subject: 'Seu código de acesso ao Pataca',
      text: `Seu código de acesso é ${code}\n\nEle vale uma vez, por ${SIGN_IN_CODE_MINUTES} minutos. O Pataca nunca vai pedir esse código a você.\nSe você não pediu um código, pode ignorar esta mensagem.\n`,
    }),
    newSignIn: () => ({
      subject: 'Novo acesso ao Pataca',
      text: 'Alguém acabou de entrar na sua conta do Pataca.\n\nSe não foi você, abra Ajustes no app, crie uma nova senha e fale com o seu banco.\n',
    }),
    newRequest: (firstName, amountCents) => ({
      subject: 'Novo pedido no Pataca',
      text: `${firstName} pediu ${formatReais(amountCents, 'pt')}.\n\nAbra o Pataca para ver o motivo e responder.\n`,
    }),
  },
};

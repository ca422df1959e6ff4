import type * as en from '../en';

export const answers: typeof en.answers = {
  approveAndSend: (amount) => `Aprovar e enviar ${amount}`,
  afterwards: 'Depois de aprovar',
  unspendable: {
    category: (name) => `O cartão de ${name} não passaria nesse tipo de loja.`,
    switchOn: 'Ligar também',
    staysOn: 'Ao aprovar, fica ligado até você desligar.',
    alsoSwitchesOn: (what) => `Isso também liga “${what}”.`,
    limit: (name) => `Para gastar tudo de uma vez, ${name} vai precisar pedir no caixa.`,
    card: (name) => `${name} não tem um cartão ativo para gastar esse dinheiro.`,
  },
  decline: (name) => `Recusar o pedido de ${name}`,
};

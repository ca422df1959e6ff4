import type * as en from '../en';

export const notifications: typeof en.notifications = {
  channel: 'Dinheiro e pedidos',
  moneyArrived: (amount) => `Você recebeu ${amount}!`,
  spent: (name, amount) => `${name} gastou ${amount}`,
  wasDeclined: (name) => `O cartão de ${name} foi recusado`,
  requestDeclined: 'Desta vez não deu. Seu pedido foi respondido.',
  news: { request: 'Tem novidade sobre um pedido', entry: 'Tem uma nova movimentação' },
};

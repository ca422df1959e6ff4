import type * as en from '../en';

export const home: typeof en.home = {
  bankBalance: 'Saldo no banco',
  withChildren: (amount) => `Com as crianças: ${amount}`,
  children: 'Crianças',
  balance: 'Saldo',
  pendingCount: (count) => (count === 1 ? '1 pedido' : `${count} pedidos`),
  pendingRequests: 'Pedidos pendentes',
  latest: 'Últimas movimentações',
  greeting: (name) => `Oi, ${name}!`,
  youHave: 'Você tem',
  whatDidYouBuy: 'O que você comprou?',
  toExplain: (count) => (count === 1 ? '1 compra para explicar' : `${count} compras para explicar`),
};

import type * as en from '../en';

export const home: typeof en.home = {
  bankBalance: 'Saldo no banco',
  withChildren: (amount) => `Com as crianças: ${amount}`,
  hideBalance: 'Esconder saldo do banco',
  showBalance: 'Mostrar saldo do banco',
  hidden: 'R$\u00a0••••',
  groups: { money: 'Dinheiro', card: 'Cartão e lugares', account: 'Conta' },
  placeCount: (count) => (count === 1 ? '1 tipo de lugar liberado' : `${count} tipos de lugar liberados`),
  deviceCount: (count) => ['Nenhum conectado ainda', '1 conectado'][count] ?? `${count} conectados`,
  profileDetail: 'Nome, bichinho e ajuda para ler',
  children: 'Crianças',
  balance: 'Saldo',
  sendTo: (name) => `Enviar para ${name}`,
  pendingCount: (count) => (count === 1 ? '1 pedido' : `${count} pedidos`),
  pendingRequests: 'Pedidos pendentes',
  latest: 'Últimas movimentações',
  greeting: (name) => `Oi, ${name}!`,
  whatDidYouBuy: 'O que você comprou?',
  toExplain: (count) => (count === 1 ? 'Conta pra gente: falta 1' : `Conta pra gente: faltam ${count}`),
};

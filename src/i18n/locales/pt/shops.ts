import type * as en from '../en';

export const shops: typeof en.shops = {
  title: 'Lojas',
  one: 'Loja',
  thisShop: 'Esta loja',
  add: 'Liberar ou bloquear uma loja',
  addDetail: 'Abra uma compra dela no extrato',
  showAll: (count) => `Ver as ${count} lojas`,
  standing: {
    allow: 'Sempre liberada',
    block: 'Bloqueada',
    elsewhere: 'Liberada para outras compras',
    none: 'Sem regra própria',
    unknown: 'Tem uma regra',
  },
  means: {
    allow:
      'O cartão funciona aqui mesmo com esse tipo de loja, ou o exterior, desligado. Os limites continuam valendo.',
    block: 'O cartão é recusado em qualquer loja com esse nome.',
    elsewhere: 'Esta foi cobrada de outro jeito, como on-line, ou por outra loja de mesmo nome.',
    none: 'Aqui vale o que estiver ligado em “Onde pode usar”.',
    unknown: 'Atualize o Pataca para ver.',
  },
  passStillHolds: (amount, time) =>
    `Uma compra de até ${amount} foi liberada e ainda pode ser feita até as ${time}.`,
  action: { allow: 'Liberar sempre', block: 'Bloquear loja', remove: 'Tirar a regra' },
  command: {
    allow: (shop, name) => `Liberar sempre “${shop}” para ${name}`,
    block: (shop, name) => `Bloquear “${shop}” para ${name}`,
    remove: (shop, name) => `Tirar a regra de “${shop}” para ${name}`,
  },
};

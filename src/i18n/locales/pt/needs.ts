import type * as en from '../en';

export const needs: typeof en.needs = {
  title: 'Precisa de você',
  askedForMoney: (name) => `${name} pediu dinheiro`,
  declined: (name) => `${name} não conseguiu pagar`,
  explained: (name) => `${name} explicou uma compra`,
  several: {
    declined: (name, count) => `${name} não conseguiu pagar em ${count} lojas`,
    explained: (name, count) => `${name} explicou ${count} compras`,
  },
  cardReady: (name) => `${name} tem um cartão para ativar`,
  cardReadyDetail: 'Quando ele estiver com você',
  more: (count) => `Mostrar mais ${count}`,
  allSeen: 'Marcar novidades como vistas',
};

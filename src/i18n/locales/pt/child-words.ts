import type * as en from '../en';

import { disputesForChild } from './disputes';
import { goalsForChild } from './goals';
import { home } from './home';
import { purchasesForChild } from './purchases';
import { statement } from './statement';

export const childWords: typeof en.childWords = {
  disputes: disputesForChild,
  goals: goalsForChild,
  purchases: purchasesForChild,
  home: { ...home, balance: 'Para gastar', latest: 'O que aconteceu' },
  statement: {
    ...statement,
    filters: { all: 'Tudo', in: 'Chegou', out: 'Saiu' },
    empty: {
      all: 'Ainda não aconteceu nada',
      in: 'Ainda não chegou dinheiro',
      out: 'Ainda não saiu dinheiro',
    },
    emptyDetail: 'O dinheiro que chega e que sai aparece aqui na hora.',
    kinds: {
      ...statement.kinds,
      bonus: 'Prêmio por guardar',
      transfer_in: (guardian) => `${guardian} mandou`,
      transfer_out: (guardian) => `${guardian} pegou de volta`,
    },
    approvedRequest: 'Do seu pedido',
    statuses: {
      ...statement.statuses,
      completed: 'Deu certo',
      approved: 'Deu certo',
      declined: 'Não passou',
      reversed: 'Voltou',
      partlyReversed: 'Voltou uma parte',
      unexplained: 'Conta pra gente',
    },
    declineReasons: {
      ...statement.declineReasons,
      category: 'Loja não liberada',
      abroad: 'Loja de outro país',
      funds: 'Faltou dinheiro',
      limit: 'Passou do combinado',
    },
    detail: {
      ...statement.detail,
      category: 'Tipo de loja',
      originalAmount: 'Preço lá',
      balanceAfter: 'Você ficou com',
    },
  },
};

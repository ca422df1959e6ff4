import type * as en from '../en';

export const recovery: typeof en.recovery = {
  secrets: {
    title: 'Este celular não consegue abrir seu acesso',
    detail:
      'Seu dinheiro está seguro. Reiniciar o celular pode resolver. Se não, recomece: o responsável entra pelo e-mail, e a criança precisa de um código novo.',
    startAgain: 'Recomeçar',
  },
  unreadable: {
    child: {
      title: 'Algo pode não ter sido enviado',
      detail:
        'Este celular não conseguiu abrir o que estava esperando para ser enviado. Se faltar um pedido ou uma explicação, faça de novo.',
    },
    guardian: {
      title: 'Confira suas últimas ações',
      detail:
        'Este celular não conseguiu abrir a lista de transferências e alterações em andamento. Seu dinheiro está seguro. Veja o extrato e o cartão antes de repetir alguma.',
    },
  },
  understood: 'Entendi',
};

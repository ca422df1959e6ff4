import { CREDIT_NAMES } from '@pataca/domain';

import type * as en from '../en';

export const statement: typeof en.statement = {
  title: 'Extrato',
  filters: { all: 'Tudo', in: 'Entradas', out: 'Saídas' },
  empty: { all: 'Nenhuma movimentação ainda', in: 'Nenhuma entrada', out: 'Nenhuma saída' },
  emptyDetail: 'O dinheiro que entra e sai aparece aqui na hora.',
  showAll: 'Mostrar tudo',
  kinds: {
    transfer_in: (guardian, isOneOfSeveral) =>
      isOneOfSeveral ? `Transferência de ${guardian}` : 'Transferência',
    transfer_out: () => 'Devolução ao responsável',
    ...CREDIT_NAMES.pt,
    unknown: 'Movimentação',
  },
  approvedRequest: 'Pedido aprovado',
  statuses: {
    completed: 'Concluída',
    approved: 'Aprovada',
    declined: 'Recusada',
    reversed: 'Estornada',
    partlyReversed: 'Estorno parcial',
    unexplained: 'Sem explicação',
  },
  declineReasons: {
    blocked: 'Cartão bloqueado',
    shop: 'Loja bloqueada',
    category: 'Categoria não permitida',
    abroad: 'Compra no exterior não permitida',
    funds: 'Saldo insuficiente',
    limit: 'Acima do limite',
    unknown: 'Compra não aprovada',
  },
  declineForGuardian: {
    blocked: 'O cartão não estava ativo naquele momento. Nada foi cobrado.',
    shop: 'Essa loja estava bloqueada. Nada foi cobrado.',
    category: 'Esse tipo de loja não estava liberado. Nada foi cobrado.',
    abroad: 'A loja ou o site fica fora do Brasil. Nada foi cobrado.',
    funds: 'O valor era maior do que havia para gastar. Nada foi cobrado.',
    limit: 'O valor era maior do que restava de um limite. Nada foi cobrado.',
    unknown: 'Nada foi cobrado. Atualize o Pataca para ver o motivo.',
  },
  declineForChild: {
    blocked: 'Seu cartão estava de folga.',
    shop: 'Seu cartão não funciona nessa loja.',
    category: 'Seu cartão não funciona nesse tipo de loja.',
    abroad: 'Essa loja fica em outro país.',
    funds: 'Custava mais do que você tinha para gastar. Tudo bem! Dá para juntar ou pedir.',
    limit: 'Custava mais do que o combinado por enquanto.',
    unknown: 'Seu cartão não passou desta vez.',
  },
  notThisTime: 'Não passou desta vez',
  moneyIsSafe: 'Seu dinheiro continua aqui.',
  adultOnly: 'Cartão de criança nunca funciona nesse tipo de lugar. Nada foi cobrado.',
  allowCategory: (category) => `Liberar ${category.toLowerCase()}`,
  unblockCard: 'Desbloquear cartão',
  detail: {
    title: 'Detalhes',
    account: 'Conta',
    category: 'Categoria',
    country: 'País',
    originalAmount: 'Valor original',
    request: 'Pedido',
    balanceAfter: 'Saldo depois',
  },
};

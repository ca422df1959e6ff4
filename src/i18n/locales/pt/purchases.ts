import type * as en from '../en';

export const purchases: typeof en.purchases = {
  story: 'O que aconteceu',
  steps: {
    authorised: 'Autorizada',
    chargedDirectly: 'Cobrada direto pela loja',
    chargedLater: 'Cobrado depois',
    costLess: 'O valor final foi menor',
    refunded: 'Estorno',
    unknown: 'Movimentação',
  },
  chargedDirectly:
    'Alguns lugares, como o ônibus, cobram sem pedir autorização. Nenhuma regra ou bloqueio impede isso.',
  chargedOnLostCard: (last4) =>
    `Esta cobrança chegou depois do cancelamento do cartão com final ${last4}. A compra pode ter sido feita antes.`,
  finalAmount: 'Valor final',
  beforeRefunds: 'Valor cobrado',
  afterRefunds: 'No fim, custou',
  costInTheEnd: (amount) => `No fim, custou ${amount}.`,
  chargedMore: (day, amount, shop) =>
    `${day}, ${shop} cobrou mais ${amount} por uma compra que você já tinha feito.`,
  seePurchase: 'Ver a compra',
  card: 'Cartão',
  exchangeRate: 'Câmbio',
  unknownCountry: 'Não informado',
  nameAsSent: 'Nome na cobrança',
  reference: 'Referência',
  lostCard: {
    reason: (last4) => (last4 ? `Cartão perdido, final ${last4}` : 'Cartão perdido'),
    forGuardian:
      'Alguém tentou usar este cartão depois do cancelamento. Nada foi cobrado, e ele não volta a funcionar.',
    title: 'Tentaram usar seu cartão antigo',
    forChild: 'Aquele cartão não funciona mais. Você não precisa fazer nada.',
  },
  newCard: {
    reason: 'Cartão ainda não ativado',
    forGuardian: 'O cartão ainda esperava a sua ativação. Nada foi cobrado.',
    forChild: (guardian) => `${guardian} ainda não tinha ligado seu cartão novo.`,
  },
  search: {
    title: 'Ainda está procurando?',
    detail:
      'Bloqueie o cartão enquanto procura. As compras são recusadas, e você desbloqueia se ele aparecer.',
    block: 'Bloquear enquanto procuro',
    gone: 'Perdi mesmo: cancelar o cartão',
  },
  belowZero: {
    title: (name) => `O saldo de ${name} está negativo`,
    detail:
      'A cobrança final de uma loja foi maior que o saldo. O cartão é recusado até esse valor ser coberto.',
    closedDetail: 'Chegou uma cobrança depois do encerramento da conta.',
    cover: (amount) => `Cobrir ${amount}`,
    closing: (amount) =>
      `O saldo negativo de ${amount} sai da sua conta. O cartão e os pedidos pendentes são cancelados, e os aparelhos, desconectados. Não dá para desfazer.`,
    missing: (amount) => `Ficou faltando ${amount}`,
    forChild: 'Uma loja cobrou mais do que você tinha. A culpa não é sua!',
    whatNow: (guardian) => `Já avisamos ${guardian}. Seu cartão descansa até esse dinheiro chegar.`,
  },
  news: {
    lostCard: (name) => `Tentaram usar o cartão cancelado de ${name}`,
    chargedLater: (name, amount) => `Cobraram mais ${amount} de ${name}`,
    drewOnSavings: (name, amount) => `Uma cobrança usou ${amount} do cofrinho de ${name}`,
  },
};

export const purchasesForChild: typeof purchases = {
  ...purchases,
  steps: {
    ...purchases.steps,
    authorised: 'Você pagou',
    chargedDirectly: 'A loja cobrou',
    chargedLater: 'A loja cobrou depois',
    costLess: 'Custou menos',
    refunded: 'O dinheiro voltou',
  },
  chargedDirectly: 'Alguns lugares, como o ônibus, só cobram depois.',
  finalAmount: 'Preço final',
  beforeRefunds: 'O preço era',
  news: { ...purchases.news, drewOnSavings: (_name, amount) => `Seu cofrinho pagou o que faltou: ${amount}` },
};

import type * as en from '../en';

export const disputes: typeof en.disputes = {
  start: 'Não reconheço esta compra',
  title: 'Contestar compra',
  childSaid: (name) => `O que ${name} contou`,
  nothingSaid: (name) =>
    `${name} não explicou esta compra. Vale perguntar, pois muitas lojas cobram com outro nome.`,
  twin: {
    title: 'Há outra cobrança igual',
    detail: (amount, when) => `A mesma loja também cobrou ${amount} em ${when}.`,
    see: 'Ver a outra cobrança',
  },
  why: 'O que está errado?',
  reasons: {
    not_recognised: 'Não fizemos esta compra',
    charged_twice: 'Foi cobrada duas vezes',
    wrong_amount: 'O valor está errado',
    unknown: 'Outro motivo',
  },
  note: 'Mensagem para o emissor (opcional)',
  alsoBlock: 'Bloquear o cartão também',
  blockCard: 'Bloquear o cartão',
  cardBlocked: 'O cartão está bloqueado.',
  cardCancelled: 'O cartão cobrado está cancelado.',
  send: (blocks) => (blocks ? 'Contestar e bloquear' : 'Contestar'),
  question: (amount, blocks) =>
    blocks ? `Contestar ${amount} e bloquear o cartão?` : `Contestar ${amount}?`,
  consequence: 'O emissor do cartão vai analisar. Cada compra só pode ser contestada uma vez.',
  command: (name, shop) => `Contestar a compra de ${name} em ${shop}`,
  costsNothing: 'Nada está sendo cobrado, então não há o que contestar.',
  opened: (reason, date) => `${reason}. Contestada em ${date}.`,
  status: {
    open: 'Em contestação',
    won: 'Contestação aceita',
    lost: 'Contestação negada',
    unknown: 'Contestada',
  },
  forGuardian: {
    open: 'O emissor do cartão está analisando. Você recebe a resposta por e-mail.',
    won: 'O emissor do cartão deu razão a você. O estorno aparece aqui assim que chegar.',
    refunded: 'O emissor do cartão deu razão a você, e o estorno já chegou.',
    lost: 'O emissor do cartão manteve a cobrança. Para recorrer, fale com seu banco e informe a referência.',
    unknown: 'Atualize o Pataca para ver como ela está.',
  },
  forChild: {
    open: 'Um adulto perguntou ao banco se esta cobrança está certa.',
    won: 'Esta cobrança foi um engano. O dinheiro já vai voltar.',
    refunded: 'Esta cobrança foi um engano, e voltou dinheiro para você.',
    lost: 'Conferimos esta compra, e a cobrança continua.',
    unknown: 'Um adulto perguntou sobre esta compra.',
  },
};

export const disputesForChild: typeof disputes = {
  ...disputes,
  status: {
    open: 'Estamos conferindo',
    won: 'Já conferimos',
    lost: 'Já conferimos',
    unknown: 'Já perguntamos',
  },
};

import type * as en from '../en';

export const transfers: typeof en.transfers = {
  title: { to_child: 'Enviar dinheiro', to_guardian: 'Pegar dinheiro de volta' },
  question: {
    to_child: (amount, name) => `Enviar ${amount} para ${name}?`,
    to_guardian: (amount, name) => `Pegar de volta ${amount} de ${name}?`,
  },
  summary: {
    to_child: (amount, name) => `${amount} para ${name}`,
    to_guardian: (amount, name) => `${amount} de ${name} para você`,
  },
  completed: { to_child: 'Dinheiro enviado', to_guardian: 'O dinheiro voltou para você' },
  party: { to_child: 'Para', to_guardian: 'De' },
  takeBack: 'Pegar de volta',
  note: 'Recado',
  optionalNote: 'Recado (opcional)',
  confirm: 'Confirmar',
  needsAmount: (available) => `Digite um valor · disponível: ${available}`,
  aboveCeiling: (ceiling) => `O limite por transferência é ${ceiling}`,
  bankIsShort: (available) => `Você só tem ${available} no banco`,
  childIsShort: (name, available) => `${name} só tem ${available} para gastar`,
  afterwards: (name, balance) => `${name} vai ficar com ${balance} · sem tarifa`,
  when: 'Quando',
  fee: 'Tarifa',
  noFee: 'Sem tarifa',
  balanceOf: (name) => `Saldo de ${name}`,
  yourBalance: 'Seu saldo no banco',
  pending: {
    sending: { title: 'Enviando…' },
    checking: {
      title: 'Conferindo a transferência…',
      detail: 'A resposta está demorando. O dinheiro pode já ter ido, mas não sai duas vezes.',
    },
    unconfirmed: {
      title: 'Transferência ainda sem confirmação',
      detail: 'Não recebemos a resposta. Tente de novo ou descarte: o dinheiro não sai duas vezes.',
    },
    discarding: { title: 'Descartando…', detail: 'Estamos garantindo que ela não foi feita, nem será.' },
  },
  discard: 'Descartar transferência',
  discarded: { title: 'Transferência descartada', detail: 'O dinheiro ficou onde estava.' },
  notDiscarded: { title: 'Não deu para descartar', detail: 'Esta transferência já tinha sido feita.' },
  tryAgain: 'Tentar de novo',
  refused: 'Transferência não realizada',
  seeReceipt: 'Ver comprovante',
  seeTransfer: 'Ver transferência',
};

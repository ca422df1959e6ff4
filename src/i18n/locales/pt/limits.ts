import type * as en from '../en';

const de = (place: string | null): string => (place ? `de ${place.toLowerCase()}` : 'no cartão');

export const limits: typeof en.limits = {
  allSpending: 'Todos os gastos',
  set: 'Pôr um limite',
  setOverall: 'Pôr um limite geral',
  anyPeriod: 'Por compra, dia, semana ou mês',
  limitsOf: (what) => `Limites: ${what}`,
  periods: { purchase: 'Compra', day: 'Dia', week: 'Semana', month: 'Mês' },
  per: { purchase: 'por compra', day: 'por dia', week: 'por semana', month: 'por mês' },
  named: {
    purchase: 'Limite por compra',
    day: 'Limite do dia',
    week: 'Limite da semana',
    month: 'Limite do mês',
  },
  renews: {
    purchase: 'Vale para cada compra',
    day: 'Recomeça à meia-noite',
    week: 'Recomeça na segunda',
    month: 'Recomeça no dia 1º',
  },
  explains: {
    purchase: (name) => `Uma compra acima desse valor é recusada, e ${name} pode pedir para você liberar.`,
    day: (name) =>
      `O que ${name} já gastou hoje entra na conta. Recomeça à meia-noite, no horário de Brasília.`,
    week: (name) => `O que ${name} já gastou nesta semana entra na conta. Recomeça toda segunda.`,
    month: (name) => `O que ${name} já gastou neste mês entra na conta. Recomeça no dia 1º.`,
  },
  upTo: (amount, per) => `Até ${amount} ${per}`,
  outOf: 'de',
  left: (amount) => `restam ${amount}`,
  usedUp: 'esgotado',
  over: (amount) => `${amount} acima`,
  inForce: 'Valendo agora',
  save: 'Salvar limite',
  remove: (limit) => `Tirar ${limit.toLowerCase()}`,
  command: {
    set: (limit, amount, name) => `Limitar “${limit}” a ${amount} para ${name}`,
    remove: (limit, name) => `Tirar o limite “${limit}” de ${name}`,
  },
  forChild: {
    left: {
      purchase: (amount, place) => `Dá até ${amount} ${de(place)} de cada vez`,
      day: (amount, place) => `Hoje ainda dá ${amount} ${de(place)}`,
      week: (amount, place) => `Nesta semana ainda dá ${amount} ${de(place)}`,
      month: (amount, place) => `Neste mês ainda dá ${amount} ${de(place)}`,
    },
    when: { day: 'amanhã', week: 'na segunda', month: 'no mês que vem' },
    again: (when, place) => `${place ?? 'Cartão'} de novo ${when}`,
    againWithMoney: (when, place) => `${place ?? 'Cartão'} de novo ${when}, se chegar dinheiro`,
    noMoney: (place) => `${place ?? 'Cartão'} de novo quando chegar dinheiro`,
  },
};

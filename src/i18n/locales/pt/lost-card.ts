import type * as en from '../en';

export const lostCard: typeof en.lostCard = {
  iLostIt: 'Perdi meu cartão',
  question: 'Não acha o seu cartão?',
  comfort: (guardian) => `Acontece com todo mundo. ${guardian} pode bloquear, para ninguém mais usar.`,
  tell: (guardian) => `Avisar ${guardian}`,
  iHaveIt: 'Ele está comigo',
  says: {
    start: 'Se você perdeu o cartão, toque na lupa.',
    tell: 'Para avisar que perdeu, toque na criança de mão levantada.',
  },
  stories: {
    approved: { title: 'Que bom que você avisou!' },
    declined: { title: 'O cartão não foi bloqueado', detail: 'Pergunte para a sua família se ele apareceu.' },
  },
  title: 'Cartão perdido',
  notBlockedYet: 'Falta bloquear',
  stillWorks: (last4) => `O cartão de final ${last4} está funcionando`,
  blocking: 'O bloqueio vale na hora, e dá para desfazer se o cartão aparecer.',
  block: 'Bloquear o cartão',
  turnedUp: 'Já apareceu',
  stopped: 'Este cartão não passa mais no caixa',
  next: {
    blocked: 'Se ele aparecer, é só desbloquear. Se não, informe a perda e peça outro.',
    cancelled: 'Ele foi cancelado de vez.',
  },
  letKnow: (name) => `Avisar ${name}`,
};

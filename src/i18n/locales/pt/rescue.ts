import { PASS_MINUTES } from '@pataca/domain';

import type * as en from '../en';

export const rescue: typeof en.rescue = {
  title: (name) => `Compra de ${name}`,
  askedEarlier: (name) => `${name} pediu uma compra`,
  onCard: (last4) => `cartão ••••\u00a0${last4}`,
  online: 'pela internet',
  why: 'Por que não passa',
  obstacles: {
    card: 'O cartão não está ativo',
    cardDetail: 'Nada passa enquanto ele estiver assim',
    shop: 'Esta loja está bloqueada',
    switchedOff: (what) => `“${what}” está desligado`,
    missing: (amount) => `Faltam ${amount}`,
    sentAlong: 'Vão junto, do seu saldo',
    limit: (what) => `Passa do limite: ${what.toLowerCase()}`,
  },
  scopes: {
    once: { title: 'Só esta compra', detail: `Vale por ${PASS_MINUTES} minutos` },
    always: { title: 'Sempre nesta loja', detail: 'Nas próximas, os limites continuam valendo' },
  },
  bankIsShort: (amount) => `Agora não dá para enviar do seu saldo os ${amount} que faltam.`,
  allow: 'Liberar',
  allowThis: 'Liberar esta compra',
  allowAndSend: (amount) => `Liberar e enviar ${amount}`,
  allowUpTo: (amount) => `Liberar até ${amount}`,
  sayTryAgain: (name) => `Avisar ${name} para tentar de novo`,
  notNow: 'Agora não',
  closeRequest: 'Encerrar o pedido',
  question: (amount, name) => `Deixar ${name} pagar ${amount}?`,
  consequence: {
    once: (shop) => `Uma compra em ${shop}, nos próximos ${PASS_MINUTES} minutos.`,
    always: (shop) => `A loja ${shop} fica liberada daqui em diante.`,
  },
  sends: (amount) => `Saem ${amount} do seu saldo.`,
  sent: (amount) => `Com envio de ${amount}`,
  canRetry: (name) => `${name} pode tentar de novo`,
  passUntil: (time) => `Esta compra passa uma vez, até as ${time}.`,
  allowedNow: 'Agora isso está liberado.',
  stillStopped: (obstacles) => `Se tentar de novo agora, não passa: ${obstacles}.`,
  paid: 'A compra passou',
  paidAt: (amount, time) => `Pagamento de ${amount} às ${time}.`,
};

export const till: typeof en.till = {
  ask: 'Pedir para liberar',
  tryAgain: 'Pode tentar de novo!',
  allowedBy: (guardian) => `${guardian} liberou. Passe o cartão mais uma vez.`,
  worksNow: 'Agora seu cartão paga esta compra.',
  minutesLeft: (minutes) => (minutes === 1 ? 'Você tem 1 minuto' : `Você tem ${minutes} minutos`),
  stillShort: (amount) => `Ainda faltam ${amount}`,
  stillShortDetail: 'A compra foi liberada, mas custa mais do que você tem para gastar.',
  timeIsUp: 'O tempo acabou',
  timeIsUpDetail: 'Aquele sim valia só por um tempinho.',
  paid: 'Deu certo!',
  paidDetail: (amount) => `Você pagou ${amount}.`,
  says: {
    ask: 'Para pedir para liberar, toque na criança de mão levantada.',
    asking: 'Você pediu! A resposta vai aparecer aqui.',
  },
};

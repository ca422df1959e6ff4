import type * as en from '../en';

export const answers: typeof en.answers = {
  approve: (amount, name) => `Aprovar ${amount} para ${name}`,
  decline: (name) => `Recusar o pedido de ${name}`,
};

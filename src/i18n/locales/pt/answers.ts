import type * as en from '../en';

export const answers: typeof en.answers = {
  approveAndSend: (amount) => `Aprovar e enviar ${amount}`,
  afterwards: 'Depois de aprovar',
  decline: (name) => `Recusar o pedido de ${name}`,
};

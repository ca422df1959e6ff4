import type * as en from '../en';

export const commands: typeof en.commands = {
  stage: {
    sending: 'Salvando…',
    checking: 'Conferindo',
    unconfirmed: 'Sem confirmação',
    done: 'Feito',
    failed: 'Não foi feito',
  },
  titled: (stage, action) => `${stage}: ${action}`,
  dismiss: 'Dispensar',
};

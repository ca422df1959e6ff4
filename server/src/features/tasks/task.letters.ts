import { formatReais } from '@pataca/domain';

import type { Letters } from '../../core/ledger/mail';

export function taskDoneLetters(firstName: string, rewardCents: number): Letters {
  return {
    en: {
      subject: 'A task was done in Pataca',
      text: `${firstName} finished a task worth ${formatReais(rewardCents, 'en')}.\n\nOpen Pataca to see it and to approve it.\n`,
    },
    pt: {
      subject: 'Tarefa feita no Pataca',
      text: `${firstName} terminou uma tarefa que vale ${formatReais(rewardCents, 'pt')}.\n\nAbra o Pataca para ver e aprovar.\n`,
    },
  };
}

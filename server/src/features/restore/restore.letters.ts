import type { Letters } from '../../core/ledger/mail';

export const RESTORE_LETTERS: Letters = {
  en: {
    subject: 'Pataca was restored from a backup: please check your account',
    text: `After a fault, we had to restore Pataca from a backup, so your latest changes may be missing. To keep your family safe, we signed everyone out, cleared your password, blocked the children's cards, paused their allowances and ended their savings bonuses.

1. Sign in with a code sent to this address. You can then set a new password.
2. Check each child's statement and rules, and make again any change that is missing.
3. If you reported a card lost recently, report it again. Unblock the other cards.
4. Pair the children's phones again, and invite the other guardians again.
5. Resume the allowances that you still want, and set any bonus again.

If a balance looks wrong, contact your bank.
`,
  },
  pt: {
    subject: 'O Pataca foi restaurado: confira sua conta',
    text: `Depois de uma falha, precisamos restaurar o Pataca a partir de uma cópia de segurança, e suas últimas alterações podem ter se perdido. Para proteger sua família, encerramos todos os acessos, apagamos sua senha, bloqueamos os cartões das crianças, pausamos as mesadas e encerramos os prêmios do cofrinho.

1. Entre com um código enviado para este e-mail. Depois você pode criar uma nova senha.
2. Confira o extrato e as regras de cada criança, e refaça o que estiver faltando.
3. Se você informou a perda de um cartão há pouco tempo, informe de novo. Desbloqueie os outros cartões.
4. Conecte de novo os celulares das crianças e convide de novo os outros responsáveis.
5. Retome as mesadas que você ainda quer pagar, e defina de novo os prêmios.

Se algum saldo parecer errado, fale com o seu banco.
`,
  },
};

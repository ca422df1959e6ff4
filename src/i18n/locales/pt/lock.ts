import type * as en from '../en';

const triesLeft = (count: number): string =>
  count === 1 ? 'Resta 1 tentativa' : `Restam ${count} tentativas`;

export const lock: typeof en.lock = {
  title: 'Seu PIN',
  choose: (digits) => `Crie um PIN de ${digits} números`,
  chooseDetail: {
    guardian: 'Ele abre o app e confirma suas movimentações. Não conte para as crianças.',
    child: 'Seus números secretos abrem o app.',
  },
  repeat: 'Digite mais uma vez',
  mismatch: 'Os dois PINs ficaram diferentes. Comece de novo.',
  guessable: 'Esse PIN é fácil de adivinhar. Evite sequências e repetições.',
  thisPhoneOnly: 'O PIN muda só neste aparelho.',
  enter: 'Digite seu PIN',
  enterSpoken: 'Toque nos seus quatro números secretos',
  enterToConfirm: 'Digite seu PIN para confirmar.',
  enterCurrent: 'Digite seu PIN atual',
  typed: (count, digits) => `${count} de ${digits} números digitados`,
  wrong: 'Esse não é o PIN. Tente de novo.',
  wait: (left) => `Muitas tentativas. Espere ${left}.`,
  triesLeft: {
    guardian: (count) => `${triesLeft(count)} antes de você sair da conta.`,
    child: (count) => `${triesLeft(count)}. Depois, só com um código novo.`,
  },
  biometrics: 'Rosto ou digital',
  biometricsDetail: 'Qualquer rosto ou digital cadastrado neste aparelho vale no lugar do PIN',
  biometricsShared:
    'Rosto e digital ficam desligados em aparelho compartilhado, porque não dizem quem é quem.',
  useBiometrics: 'Usar biometria',
  usePin: 'Usar PIN',
  unlock: 'Desbloquear o Pataca',
  forgot: 'Esqueci o PIN',
  forgotDetail: {
    guardian: 'Saia, entre de novo e crie um novo PIN.',
    child: 'Peça um código novo ao seu responsável. Aí você cria outro PIN. Seu dinheiro continua guardado.',
  },
  forgotAction: { guardian: 'Sair da conta', child: 'Usar um código novo' },
  typeToLeave: 'Para sair deste aparelho, digite estes números:',
  digitNames: ['zero', 'um', 'dois', 'três', 'quatro', 'cinco', 'seis', 'sete', 'oito', 'nove'],
  misread: 'Não eram esses. Tente com os novos números.',
};

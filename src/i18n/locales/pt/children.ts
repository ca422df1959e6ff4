import type * as en from '../en';

export const children: typeof en.children = {
  add: 'Adicionar criança',
  edit: 'Editar conta',
  firstName: 'Primeiro nome',
  birthDate: 'Data de nascimento',
  datePattern: 'DD/MM/AAAA',
  dateIncomplete: 'Digite o dia, o mês e o ano, como 25/03/2018.',
  noSuchDate: (typed) => `A data ${typed} não existe.`,
  colour: 'Cor',
  colours: {
    ocean: 'Mar',
    mint: 'Menta',
    lime: 'Limão',
    sun: 'Sol',
    orange: 'Laranja',
    rose: 'Rosa',
    grape: 'Uva',
    sky: 'Céu',
  },
  choose: 'Escolha a criança',
  none: 'Nenhuma conta de criança ainda',
  noneDetail: 'Abra uma conta para uma criança de 6 a 12 anos.',
  age: (years) => `${years} anos`,
  outgrown: (name, years) =>
    `${name} já tem ${years} anos. O Pataca é feito para crianças de 6 a 12, mas a conta continua funcionando até você encerrar.`,
  command: {
    add: (name) => `Abrir a conta de ${name}`,
    edit: (name) => `Salvar as mudanças na conta de ${name}`,
    close: (name) => `Encerrar a conta de ${name}`,
  },
  closed: 'Conta encerrada',
  closedMark: 'Encerrada',
  closedDetail: 'Esta conta foi encerrada. Você ainda pode ver o extrato.',
  close: 'Encerrar conta',
  closeQuestion: (name) => `Encerrar a conta de ${name}?`,
  closeDetail: (balance) =>
    `O saldo de ${balance} volta para você. O cartão e os pedidos pendentes são cancelados, e os celulares, desconectados. Não dá para desfazer.`,
};

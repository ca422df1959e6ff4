import type * as en from '../en';

export const myPhones: typeof en.myPhones = {
  title: 'Meus celulares',
  unnamed: 'Celular sem nome',
  thisOne: 'Este celular',
  since: (when) => `Entrou: ${when}`,
  end: 'Encerrar este acesso',
  order: (phone) => `Encerrar o acesso no ${phone}`,
  isNew: 'Novo acesso à sua conta',
  advice:
    'Se algum não for seu, encerre o acesso, crie uma nova senha e avise o banco. Depois, confira os responsáveis e os aparelhos de cada criança.',
};

export const help: typeof en.help = {
  title: 'Ajuda',
  decline: {
    question: 'O cartão foi recusado',
    answer: 'Nenhum dinheiro saiu da conta. Abra a tentativa no extrato para ver o motivo e liberar.',
  },
  lostCard: {
    question: 'O cartão sumiu',
    answer:
      'Abra o Cartão da criança e toque em Bloquear, o que dá para desfazer. Se ele não aparecer, toque em Informar perda e peça outro. O dinheiro continua na conta.',
  },
  strangeCharge: {
    question: 'Não reconheço uma compra',
    answer:
      'Pergunte primeiro à criança, pois muitas lojas cobram com outro nome. Se ninguém reconhecer, abra a compra no extrato e conteste.',
  },
  forgottenPin: {
    question: 'Alguém esqueceu o PIN',
    answer:
      'Toque em Esqueci o PIN na tela de bloqueio. Você entra de novo com o seu e-mail. A criança precisa de um código novo, que você gera em Aparelhos.',
  },
  thirteen: {
    question: 'A criança vai fazer 13 anos',
    answer:
      'A conta funciona até ser encerrada, e aí o saldo volta para quem é titular. Pergunte ao banco sobre uma conta para adolescentes.',
  },
  contact: 'Fale com o banco',
  usualContact: 'Use o contato que está no verso do cartão.',
  privacy: 'Privacidade',
  privacyMore:
    'Nada é apagado sem você pedir. Valores, horários e lojas sempre ficam, pois o banco precisa guardá-los. Não há anúncios, e os relatórios de erro não levam nomes nem valores. Veja Dados e privacidade na página de cada criança.',
  about: 'Sobre',
  version: 'Versão',
  credits:
    'Figuras: Fluent Emoji, © Microsoft (MIT). Ícones: Material Symbols, © Google (Apache 2.0). Fontes: Manrope e JetBrains Mono (OFL).',
};

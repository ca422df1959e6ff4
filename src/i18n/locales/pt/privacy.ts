import type * as en from '../en';

export const privacy: typeof en.privacy = {
  title: 'Dados e privacidade',
  gist: 'Veja, copie ou apague o que está guardado',
  kept: {
    title: 'O que o Pataca guarda',
    text: 'O primeiro nome, a data de nascimento, os aparelhos e o extrato da criança, e o que ela escreve, grava ou fotografa aqui. Isso serve só para a conta funcionar. A criança, seus responsáveis e o banco podem ver, e o emissor do cartão recebe o primeiro nome. Quem é titular pode baixar uma cópia ou apagar.',
  },
  consent: {
    bySaving: 'Ao salvar, você autoriza a guarda desses dados, como mãe, pai ou responsável legal.',
    question: 'Você autoriza, como mãe, pai ou responsável legal?',
    agree: 'Autorizo',
    given: (date) => `Autorizado em ${date}`,
    needed: (name) => `Sua autorização para os dados de ${name}`,
    neededDetail: 'Veja o que é guardado. A conta segue funcionando.',
    order: (name) => `Registrar sua autorização para os dados de ${name}`,
  },
  stored: 'Guardado hoje',
  counts: {
    entryCount: 'Movimentações',
    requestCount: 'Pedidos',
    explanationCount: 'Explicações',
    clipCount: 'Áudios',
    photoCount: 'Fotos',
  },
  copy: {
    label: 'Baixar uma cópia',
    detail: 'Um arquivo ZIP com tudo o que está guardado, inclusive áudios e fotos.',
  },
  erasing: 'Apagar',
  final: 'Não dá para desfazer.',
  media: {
    label: 'Apagar áudios e fotos',
    detail: 'Todos os áudios e fotos somem do Pataca e de cada aparelho. O que foi escrito fica.',
    order: (name) => `Apagar os áudios e as fotos de ${name}`,
  },
  everything: {
    label: 'Apagar tudo',
    detail:
      'Somem o nome, a data de nascimento e tudo o que foi escrito ou gravado, e a conta sai do app. Valores, horários e lojas ficam com o banco.',
    order: (name) => `Apagar todos os dados de ${name}`,
  },
  closeAndErase: (name) => `Encerrar a conta de ${name} e apagar os áudios e as fotos`,
  erased: { media: 'Áudios e fotos apagados', everything: 'Conta apagada' },
  obstacles: {
    open: 'Antes, encerre a conta em Editar conta.',
    debt: 'Antes, cubra o saldo negativo.',
    dispute: 'Espere a decisão da contestação em aberto.',
  },
};

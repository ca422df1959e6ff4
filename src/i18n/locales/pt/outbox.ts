import type * as en from '../en';

export const outbox: typeof en.outbox = {
  refused: {
    item: 'Não deu para enviar',
    audio: 'Não deu para enviar o áudio',
    photo: 'Não deu para enviar a foto',
  },
  delayed: {
    item: 'Está demorando um pouco',
    audio: 'O áudio ainda não foi',
    photo: 'A foto ainda não foi',
  },
  causes: {
    too_large: 'Ficou grande demais.',
    unsupported_media: 'A gente não conseguiu abrir.',
    audio_too_long: 'Passou de um minuto.',
    already_asked: 'Você já pediu isso.',
    card_state: 'Esse cartão já não funciona.',
    rate_limited: 'Foi muita coisa em pouco tempo.',
    internal: 'Algo deu errado do nosso lado.',
    unavailable: 'O Pataca está ocupado agora.',
    no_answer: 'A internet está fraca.',
  },
  keepsTrying: 'A gente continua tentando.',
  otherFile: {
    audio: 'Grave outro ou envie sem áudio.',
    photo: 'Tire outra ou envie sem foto.',
  },
  mend: 'Mudar e enviar',
  says: {
    asked: 'Pronto! Agora é esperar a resposta.',
    mend: 'Toque no lápis para mudar e enviar de novo.',
    binOrKeep: 'Se sim, toque na lixeira. Se não, toque logo embaixo dela.',
  },
  discard: {
    label: 'Jogar fora',
    question: 'Quer jogar fora?',
    detail: 'Você vai perder o que colocou aqui.',
    yes: 'Sim, jogar fora',
  },
  keep: 'Deixar como está',
};

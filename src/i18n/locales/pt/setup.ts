import type * as en from '../en';

export const setup: typeof en.setup = {
  title: 'Primeiros passos',
  titleOf: (name) => `Primeiros passos de ${name}`,
  progress: (done, all) => `${done} de ${all}`,
  steps: {
    pair: { title: 'Conectar celular ou tablet', detail: 'Com um código ou QR code' },
    card: { title: 'Pedir o cartão', detail: 'Vem com o nome da criança' },
    cardOnItsWay: { title: 'O cartão está sendo feito', detail: 'Ative quando ele chegar' },
    activate: { title: 'Ativar o cartão', detail: 'Quando estiver com você' },
    places: { title: 'Escolher onde pode usar', detail: 'Lugares e limites para a idade' },
    money: { title: 'Enviar o primeiro dinheiro', detail: 'Chega na hora' },
  },
  seeSuggestion: 'Começar por uma sugestão',
  suggestion: 'Sugestão',
  forAge: (age) => `Um começo para ${age} anos`,
  intro: 'Fique com o que serve para a sua família. Dá para mudar tudo depois.',
  places: 'Ligar',
  limits: 'Limites',
  accept: 'Usar estes lugares e limites',
  chooseMyself: 'Escolher um por um',
  command: (name) => `Usar os lugares e limites sugeridos para ${name}`,
};

import type * as en from '../en';

export const spoken: typeof en.spoken = {
  youHave: (amount) => `Você tem ${amount} para gastar.`,
  noMoney: 'Agora você está sem dinheiro para gastar.',
  newAnswer: 'Seu pedido tem resposta! Toque na caixa de correio para ver.',
  toExplain: 'Toque na carinha pensando para contar o que você comprou.',
  homeActions:
    'Para pedir dinheiro, toque na criança de mão levantada. Para ver o que aconteceu, toque no papelzinho.',
  transfer: (day, what, amount) => `${day}, ${what} ${amount}.`,
  spent: (day, amount, shop) => `${day}, você gastou ${amount} em ${shop}.`,
  declined: (day, amount, shop) => `${day}, uma compra de ${amount} em ${shop} não passou.`,
  cameBack: (day, amount, shop) => `${day}, ${shop} devolveu ${amount}.`,
  message: (words) => `O recado é: ${words}`,
  youSaid: (words) => `Você contou: ${words}`,
  leftWith: (amount) => `Você ficou com ${amount}.`,
  statementActions: 'Toque numa figura para saber mais. As barras coloridas mostram o seu mês.',
  cardWorks: 'Seu cartão está funcionando.',
  cardWorksFor: (places) => `Você pode usar para: ${places}.`,
  allowed: 'Aqui seu cartão funciona.',
  notAllowed: 'Aqui seu cartão não funciona.',
  tapPictures: 'Toque numa figura para ouvir o nome dela.',
  settings: 'Aqui ficam os ajustes. Para trocar seu PIN, toque na chave. Para o resto, chame um adulto.',
};

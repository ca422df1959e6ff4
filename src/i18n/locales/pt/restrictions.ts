import type * as en from '../en';

export const restrictions: typeof en.restrictions = {
  title: 'Onde pode usar',
  intro: (name) => `O cartão de ${name} só funciona onde você liberar. As mudanças valem na hora.`,
  question: (name) => `Mudar onde o cartão de ${name} funciona?`,
  allowAbroad: 'Permitir compras no exterior',
  abroadDetail: 'Inclui sites de outros países',
  adultOnly: 'Casas de apostas, bares, tabacarias e saques são sempre recusados.',
  abroad: 'Compras no exterior',
  switchOn: (what, name) => `Ligar “${what}” para ${name}`,
  switchOff: (what, name) => `Desligar “${what}” para ${name}`,
  categories: {
    restaurants: { name: 'Restaurantes', examples: 'Restaurantes, pizzarias, bufês' },
    snack_bars: { name: 'Lanchonetes', examples: 'Cantinas, padarias, sorveterias' },
    entertainment: { name: 'Cinema e diversão', examples: 'Cinemas, parques, museus' },
    stationery_books: {
      name: 'Papelaria e livros',
      examples: 'Papelarias, livrarias, bancas',
    },
    supermarkets: { name: 'Supermercados', examples: 'Mercados, mercearias, açougues' },
    transport: { name: 'Transporte', examples: 'Ônibus, metrô, táxis' },
    pharmacies: { name: 'Farmácias', examples: 'Farmácias e drogarias' },
    toys_games: {
      name: 'Brinquedos e jogos',
      examples: 'Lojas de brinquedos e de jogos',
    },
    online: {
      name: 'Compras on-line',
      examples: 'Qualquer site ou app, seja qual for o produto',
    },
    other: { name: 'Outros', examples: 'Roupas, pet shops e todo o resto' },
  },
};

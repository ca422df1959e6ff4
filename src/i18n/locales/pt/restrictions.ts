import { CATEGORY_NAMES } from '@pataca/domain';

import type * as en from '../en';

const names = CATEGORY_NAMES.pt;

export const restrictions: typeof en.restrictions = {
  title: 'Onde pode usar',
  titleOf: (name) => `Onde ${name} pode usar`,
  intro: (name) => `O cartão de ${name} só funciona onde você liberar. As mudanças valem na hora.`,
  question: (name) => `Mudar onde o cartão de ${name} funciona?`,
  allowAbroad: 'Permitir compras no exterior',
  abroadDetail: 'Inclui sites de outros países',
  adultOnly: 'Casas de apostas, bares, tabacarias e saques são sempre recusados.',
  abroad: 'Compras no exterior',
  switchOn: (what, name) => `Ligar “${what}” para ${name}`,
  switchOff: (what, name) => `Desligar “${what}” para ${name}`,
  trip: {
    title: 'Viagem',
    plan: 'Só até uma data',
    change: 'Mudar o último dia',
    endsByItself: 'Depois desliga sozinho',
    until: (date) => `Até ${date}`,
    lastDay: 'Último dia',
    lengths: 'Durações comuns',
    days: (count) => `${count} dias`,
    over: 'Esse dia já passou. Escolha hoje ou outro mais à frente.',
    endsOn: (date) => `Até o fim de ${date}, no horário de Brasília.`,
    explains: (name) =>
      `De agora até esse dia, o cartão de ${name} também funciona fora do Brasil, nos mesmos tipos de loja e com os mesmos limites.`,
    save: 'Liberar o exterior até lá',
    command: (date, name) => `Permitir compras no exterior para ${name} até ${date}`,
  },
  categories: {
    restaurants: { name: names.restaurants, examples: 'Restaurantes, pizzarias, bufês' },
    snack_bars: { name: names.snack_bars, examples: 'Cantinas, padarias, sorveterias' },
    entertainment: { name: names.entertainment, examples: 'Cinemas, parques, museus' },
    stationery_books: { name: names.stationery_books, examples: 'Papelarias, livrarias, bancas' },
    supermarkets: { name: names.supermarkets, examples: 'Mercados, mercearias, açougues' },
    transport: { name: names.transport, examples: 'Ônibus, metrô, táxis' },
    pharmacies: { name: names.pharmacies, examples: 'Farmácias e drogarias' },
    toys_games: { name: names.toys_games, examples: 'Lojas de brinquedos e de jogos' },
    online: { name: names.online, examples: 'Qualquer site ou app, seja qual for o produto' },
    other: { name: names.other, examples: 'Roupas, pet shops e todo o resto' },
  },
};

import type { Category } from './categories';
import type { Language } from './language';
import type { Picture } from './pictures';
import type { Transfer } from './wire/shapes';

// The app shows these, and the server searches and exports by them.

type Names<Thing extends string> = Record<Language, Record<Thing, string>>;

/** Credits that are known by what they are for, and not by who sent them. */
export const CREDIT_NAMES: Names<'allowance' | 'task' | 'bonus'> = {
  pt: { allowance: 'Mesada', task: 'Tarefa', bonus: 'Prêmio do cofrinho' },
  en: { allowance: 'Allowance', task: 'Task', bonus: 'Savings bonus' },
};

export const CATEGORY_NAMES: Names<Category> = {
  pt: {
    restaurants: 'Restaurantes',
    snack_bars: 'Lanchonetes',
    entertainment: 'Cinema e diversão',
    stationery_books: 'Papelaria e livros',
    supermarkets: 'Supermercados',
    transport: 'Transporte',
    pharmacies: 'Farmácias',
    toys_games: 'Brinquedos e jogos',
    online: 'Compras on-line',
    other: 'Outros',
  },
  en: {
    restaurants: 'Restaurants',
    snack_bars: 'Snack bars',
    entertainment: 'Cinema and entertainment',
    stationery_books: 'Stationery and books',
    supermarkets: 'Supermarkets',
    transport: 'Transport',
    pharmacies: 'Pharmacies',
    toys_games: 'Toys and games',
    online: 'Online purchases',
    other: 'Other',
  },
};

export const PICTURE_NAMES: Names<Picture> = {
  pt: {
    snack: 'Lanche',
    book: 'Livro',
    toy: 'Brinquedo',
    outing: 'Passeio',
    transport: 'Transporte',
    gift: 'Presente',
    ice_cream: 'Sorvete',
    sweet: 'Doce',
    drink: 'Suco',
    meal: 'Refeição',
    school: 'Material',
    game: 'Jogo',
    sport: 'Esporte',
    clothes: 'Roupa',
    market: 'Mercado',
    pharmacy: 'Farmácia',
    internet: 'Internet',
    bicycle: 'Bicicleta',
    bed: 'Cama',
    dog_walk: 'Passear',
    plant: 'Regar',
    table: 'Mesa',
    dishes: 'Louça',
    broom: 'Varrer',
    laundry: 'Dobrar',
    rubbish: 'Lixo',
    homework: 'Lição',
    tidying: 'Arrumar',
    reading: 'Ler',
    cooking: 'Cozinhar',
    other: 'Outra coisa',
    fox: 'Raposa',
    unicorn: 'Unicórnio',
    panda: 'Panda',
    lion: 'Leão',
    frog: 'Sapo',
    whale: 'Baleia',
    rabbit: 'Coelho',
    cat: 'Gato',
    dog: 'Cachorro',
    monkey: 'Macaco',
    dinosaur: 'Dinossauro',
    penguin: 'Pinguim',
  },
  en: {
    snack: 'Snack',
    book: 'Book',
    toy: 'Toy',
    outing: 'Outing',
    transport: 'Transport',
    gift: 'Gift',
    ice_cream: 'Ice cream',
    sweet: 'Sweet',
    drink: 'Juice',
    meal: 'Meal',
    school: 'School things',
    game: 'Game',
    sport: 'Sport',
    clothes: 'Clothes',
    market: 'Market',
    pharmacy: 'Pharmacy',
    internet: 'Internet',
    bicycle: 'Bicycle',
    bed: 'Bed',
    dog_walk: 'Dog walk',
    plant: 'Plants',
    table: 'Table',
    dishes: 'Dishes',
    broom: 'Sweep',
    laundry: 'Laundry',
    rubbish: 'Rubbish',
    homework: 'Study',
    tidying: 'Tidy up',
    reading: 'Read',
    cooking: 'Cook',
    other: 'Other',
    fox: 'Fox',
    unicorn: 'Unicorn',
    panda: 'Panda',
    lion: 'Lion',
    frog: 'Frog',
    whale: 'Whale',
    rabbit: 'Rabbit',
    cat: 'Cat',
    dog: 'Dog',
    monkey: 'Monkey',
    dinosaur: 'Dinosaur',
    penguin: 'Penguin',
  },
};

export function namedCreditOf(transfer: Transfer | null): keyof typeof CREDIT_NAMES.en | null {
  const origin = transfer?.origin;
  return origin === 'allowance' || origin === 'task' || origin === 'bonus' ? origin : null;
}

import { isNameless, shopKey, shopNameOf } from '@pataca/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

const nameOf = (merchantName, country = 'BR') => shopNameOf({ merchantName, mcc: '5814', country });
const keyOf = (merchantName, country = 'BR') => shopKey({ shopName: nameOf(merchantName, country), country });
const column = (text, width) => text.padEnd(width).slice(0, width);

test.each([
  ['PAG*CantinaDaTia       SAO PAULO     BR', 'CantinaDaTia'],
  ['PAG*JoseDaSilva', 'JoseDaSilva'],
  ['pag*cantina', 'cantina'],
  ['MP *PIPOCADOZE         OSASCO        BRA', 'Pipocadoze'],
  ['MP     *BANCA DO JOAO', 'Banca do Joao'],
  ['MERCADOPAGO*LOJINHA', 'Lojinha'],
  ['SUMUP  *SORVETERIA ITALIA', 'Sorveteria Italia'],
  ['SumUp *Doces da Vó  Curitiba  BR', 'Doces da Vó'],
  ['PG *TON PASTEL', 'Ton Pastel'],
  ['EC *MP*PAPELARIA ABC', 'Papelaria Abc'],
  ['Zettle_*Feira do Livro', 'Feira do Livro'],
  ['EBN*ROBLOX               CURITIBA     BR', 'Roblox'],
  ['DL*GOOGLE YouTube', 'GOOGLE YouTube'],
  ['UBER *TRIP', 'Uber Trip'],
  ['UBER   *TRIP           SAO PAULO     BR', 'Uber Trip'],
  ['UBER   *TRIP   SAO PAULO   BR', 'Uber Trip'],
  ['UBER   *TRIP  SAO PAULO  BR', 'Uber Trip'],
  ['99* POP', '99 Pop'],
  ['PAGUE MENOS 0412', 'Pague Menos 0412'],
  ['REDE ECONOMIA', 'Rede Economia'],
  ['SUPERMERCADO PAO DE ACUCASAO PAULO    BR', 'Supermercado Pao de Acuca'],
  ['LOJAS AMERICANAS 1234    RIO DE JANEIRBR', 'Lojas Americanas 1234'],
  ['RI HAPPY BRINQUEDOS LT BELO HORIZONT BR', 'Ri Happy Brinquedos LT'],
  ['RI HAPPY BRINQUEDOS LT BELO HORIZONT BRA', 'Ri Happy Brinquedos LT'],
  ['CINEMARK     RIO DE JANEIRO BR', 'Cinemark'],
  ['DROGASIL 0231    CAMPINAS    SP   BR', 'Drogasil 0231'],
  ['PADARIA ESTRELA        SAO PAULO', 'Padaria Estrela'],
  ['PADARIA  ESTRELA     RECIFE     BR', 'Padaria Estrela'],
  ['DROGARIA SAO PAULO', 'Drogaria Sao Paulo'],
  ['POSTO BR', 'Posto BR'],
  ['CASA  DA  COBRA', 'Casa da Cobra'],
  ['ASSOCIACAO DE PAIS E MESTRES DA ESCOLINA', 'Associacao de Pais e Mestres da Escolina'],
  ['CANTINA  DA  TIA', 'Cantina da Tia'],
  ['AÇAÍ DO ZÉ', 'Açaí do Zé'],
  ['O BOTICÁRIO', 'O Boticário'],
  ["BOB'S", "Bob's"],
  ["PÃO D'OURO", "Pão D'Ouro"],
  ['BEM-ME-QUER (CENTRO)', 'Bem-Me-Quer (Centro)'],
  ['COLEGIO PEDRO II', 'Colegio Pedro II'],
  ['C&A MODAS', 'C&A Modas'],
  ['CPTM', 'CPTM'],
  ['AMAZON.COM.BR', 'Amazon.com.br'],
  ["McDonald's", "McDonald's"],
  ['iFood', 'iFood'],
  ['東京ばな奈', '東京ばな奈'],
  ['Loja\n\u202eBoa', 'Loja Boa'],
])('%j is said as %j', (merchant, name) => {
  expect(nameOf(merchant)).toBe(name);
});

test.each([
  ['STEAMGAMES.COM         SEATTLE       USA', 'US', 'Steamgames.com'],
  ['PAYPAL *MOJANG  STOCKHOLM  SE', 'SE', 'Mojang'],
  ['HELADERIA FREDDO         BUENOS AIRES AR', 'AR', 'Heladeria Freddo'],
])('abroad, %j in %s is said as %j', (merchant, country, name) => {
  expect(nameOf(merchant, country)).toBe(name);
});

test.each(['', '   ', '\u200b', 'PAG*', '***', 'MP *                   SAO PAULO     BR'])(
  '%j names no shop',
  (merchant) => {
    const shopName = nameOf(merchant);
    expect([shopName, isNameless({ shopName, mcc: '5814' })]).toEqual(['MCC 5814', true]);
  },
);

test('a shop is the same whatever its case, accents, spacing, processor or city, but not in another country', () => {
  const forms = [
    'Cantina da Tía',
    'Cantina da Tía'.normalize('NFD'),
    'CANTINA  DA\u00a0TIA',
    'PAG*CantinaDaTia       SAO PAULO     BR',
    'MP *CANTINADATIA',
  ];
  expect(new Set(forms.map((form) => keyOf(form))).size).toBe(1);
  expect([keyOf('Cantina da Tia', 'PT'), keyOf('Cantina do Tio')]).not.toContain(keyOf('Cantina da Tia'));
});

test("either network's columns give the name that the shop has without them", () => {
  const words = (most) =>
    fc
      .array(fc.stringMatching(/^[A-Z]{3,7}$/), { minLength: 1, maxLength: most })
      .map((each) => each.join(' '));
  fc.assert(
    fc.property(fc.constantFrom('', 'PAG*', 'MP *', 'SUMUP  *'), words(4), words(3), (mark, name, city) => {
      const [mastercard, visa] = [column(mark + name, 22), column(mark + name, 25)];
      expect(nameOf(`${mastercard} ${column(city, 13)} BRA`)).toBe(nameOf(mastercard));
      expect(nameOf(`${visa}${column(city, 13)}BR`)).toBe(nameOf(visa));
    }),
    { seed: 13, numRuns: 500 },
  );
});

test('no column cuts an emoji in half, which the database could not store', () => {
  for (let before = 18; before < 27; before++)
    for (const after of ['SAO PAULO   BR', 'SAO PAULO    BR'])
      expect(nameOf(`${column('PIZZARIA', before)}🍕${after}`).isWellFormed()).toBe(true);
});

export const DEMO_GUARDIAN = {
  bankAccountId: 'demo-0001',
  fullName: 'Marina Azevedo',
  email: 'marina@example.com',
  password: 'pataca-demo',
} as const;

export const DEMO_SECOND_GUARDIAN = {
  ...DEMO_GUARDIAN,
  bankAccountId: 'demo-0002',
  fullName: 'Paulo Azevedo',
  email: 'paulo@example.com',
} as const;

export interface DemoShop {
  merchant: string;
  mcc: string;
  country: string;
  amountCents: number;
  channel?: 'online';
  originalAmount?: number;
  originalCurrency?: string;
}

export const DEMO_SHOPS = {
  canteen: { merchant: 'Cantina da Escola', mcc: '5814', country: 'BR', amountCents: 750 },
  bakery: { merchant: 'Padaria Estrela', mcc: '5462', country: 'BR', amountCents: 850 },
  sweetShop: { merchant: 'Doces da Esquina', mcc: '5441', country: 'BR', amountCents: 300 },
  stationer: { merchant: 'Papelaria Arco-Íris', mcc: '5943', country: 'BR', amountCents: 1990 },
  iceCream: {
    merchant: 'PAG*SORVETES DA TIA    SAO PAULO     BR',
    mcc: '5451',
    country: 'BR',
    amountCents: 900,
  },
  bookshop: { merchant: 'SUMUP *LIVRARIA SACI', mcc: '5942', country: 'BR', amountCents: 2400 },
  metro: { merchant: 'Metrô', mcc: '4111', country: 'BR', amountCents: 520 },
  cinema: { merchant: 'Cine Aurora', mcc: '7832', country: 'BR', amountCents: 2200 },
  restaurant: { merchant: 'Cantina Bella', mcc: '5812', country: 'BR', amountCents: 2000 },
  toyShop: { merchant: 'Brinquedos Pião', mcc: '5945', country: 'BR', amountCents: 4990 },
  online: {
    merchant: 'Loja de Jogos On-line',
    mcc: '5816',
    country: 'BR',
    amountCents: 1490,
    channel: 'online',
  },
  abroad: {
    merchant: 'Heladería Los Andes',
    mcc: '5451',
    country: 'CL',
    amountCents: 1450,
    originalAmount: 2500,
    originalCurrency: 'CLP',
  },
  adultOnly: { merchant: 'Aposta Certa', mcc: '7995', country: 'BR', amountCents: 1000 },
} as const satisfies Record<string, DemoShop>;

import { saoPauloDate, type Language } from '@pataca/domain';

const CLOCK = new Intl.DateTimeFormat('pt-BR', { timeZone: 'America/Sao_Paulo', timeStyle: 'short' });

export const timeOf = (instant: Date): string => CLOCK.format(instant);
/** Takes `YYYY-MM-DD`. */
export const dayFirst = (date: string): string => date.split('-').reverse().join('/');
export const momentOf = (instant: Date): string => `${dayFirst(saoPauloDate(instant))} ${timeOf(instant)}`;

const en = {
  language: 'en' as Language,
  statement: 'Account statement',
  account: 'Account',
  holder: 'Held by',
  period: 'Period',
  between: (first: string, last: string): string => `${first} to ${last}`,
  opening: 'Opening balance',
  moneyIn: 'Money in',
  moneyOut: 'Money out',
  closing: 'Closing balance',
  nothingMoved: 'No movements in this period.',
  withSavings: 'Balances include the piggy bank.',
  issued: (moment: string): string => `Issued on ${moment}. All times are Brasília's.`,
  page: (number: number): string => `Page ${number}`,
  columns: {
    date: 'Date',
    time: 'Time',
    type: 'Type',
    description: 'Description',
    category: 'Category',
    note: 'Note or explanation',
    amountCents: 'Amount (R$)',
    balanceCents: 'Balance (R$)',
    originalAmount: 'Original amount',
    reference: 'Reference',
  },
  types: {
    transfer_in: 'Transfer',
    transfer_out: 'Returned to guardian',
    card_purchase: 'Card purchase',
    card_decline: 'Declined purchase',
    reversal: 'Refund',
    unknown: 'Movement',
    request: 'Approved request',
    adjustment: 'Purchase adjustment',
  },
  receipt: {
    title: 'Transfer receipt',
    amount: 'Amount',
    when: 'Completed on',
    from: 'From',
    to: 'To',
    note: 'Note',
  },
  childsAccount: (name: string): string => `${name} · Pataca account`,
};
export type DocumentWords = typeof en;

const pt: DocumentWords = {
  language: 'pt',
  statement: 'Extrato da conta',
  account: 'Conta',
  holder: 'Titular',
  period: 'Período',
  between: (first, last) => `${first} a ${last}`,
  opening: 'Saldo inicial',
  moneyIn: 'Entradas',
  moneyOut: 'Saídas',
  closing: 'Saldo final',
  nothingMoved: 'Nenhuma movimentação neste período.',
  withSavings: 'Os saldos incluem o cofrinho.',
  issued: (moment) => `Emitido em ${moment}. Horário de Brasília.`,
  page: (number) => `Página ${number}`,
  columns: {
    date: 'Data',
    time: 'Hora',
    type: 'Tipo',
    description: 'Descrição',
    category: 'Categoria',
    note: 'Recado ou explicação',
    amountCents: 'Valor (R$)',
    balanceCents: 'Saldo (R$)',
    originalAmount: 'Valor original',
    reference: 'Identificador',
  },
  types: {
    transfer_in: 'Transferência',
    transfer_out: 'Devolução ao responsável',
    card_purchase: 'Compra no cartão',
    card_decline: 'Compra recusada',
    reversal: 'Estorno',
    unknown: 'Movimentação',
    request: 'Pedido aprovado',
    adjustment: 'Ajuste de compra',
  },
  receipt: {
    title: 'Comprovante de transferência',
    amount: 'Valor',
    when: 'Concluída em',
    from: 'De',
    to: 'Para',
    note: 'Recado',
  },
  childsAccount: (name) => `${name} · conta Pataca`,
};

export const DOCUMENT_WORDS: Record<Language, DocumentWords> = { en, pt };

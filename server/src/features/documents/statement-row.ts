import {
  CATEGORY_NAMES,
  CREDIT_NAMES,
  formatForeignAmount,
  formatReais,
  isNameless,
  mainEntryId,
  namedCreditOf,
  PICTURE_NAMES,
  saoPauloDate,
  visibleLine,
  type Entry,
  type Transfer,
} from '@pataca/domain';

import { timeOf, type DocumentWords } from './document-words';

type Column = keyof DocumentWords['columns'];
export type StatementRow = { [Name in Column]: Name extends `${string}Cents` ? number : string };

export function transferType(transfer: Transfer, { types, language }: DocumentWords): string {
  const credit = namedCreditOf(transfer);
  if (credit) return CREDIT_NAMES[language][credit];
  if (transfer.direction === 'to_guardian') return types.transfer_out;
  return transfer.requestId ? types.request : types.transfer_in;
}

function typeOf(entry: Entry, words: DocumentWords): string {
  const { kind, cause, transfer, purchase } = entry;
  if (transfer) return transferType(transfer, words);
  if (purchase && kind === 'card_decline')
    return `${words.types[kind]} (${formatReais(purchase.amountCents, words.language)})`;
  return words.types[cause === 'clearing' && entry.id !== mainEntryId(entry) ? 'adjustment' : kind];
}

/** How an entry reads, the same in both files. */
export function statementRow(entry: Entry, words: DocumentWords): StatementRow {
  const { language } = words;
  const { purchase, transfer, justification: said } = entry;
  const at = new Date(entry.occurredAt);
  const type = typeOf(entry, words);
  const category = purchase ? CATEGORY_NAMES[language][purchase.category] : '';
  const shop = purchase && (isNameless(purchase) ? category : purchase.shopName);
  const remarks = [transfer?.note, said?.picture && PICTURE_NAMES[language][said.picture], said?.text];
  const abroad = entry.id === mainEntryId(entry) ? purchase : null;
  return {
    date: saoPauloDate(at),
    time: timeOf(at),
    type,
    description: shop ?? type,
    category,
    note: visibleLine([...new Set(remarks)].filter(Boolean).join(': ')),
    amountCents: entry.amountCents,
    balanceCents: entry.balanceAfterCents,
    originalAmount:
      abroad?.originalAmount && abroad.originalCurrency
        ? formatForeignAmount(abroad.originalAmount, abroad.originalCurrency, language)
        : '',
    reference: purchase?.reference ?? entry.refId,
  };
}

import { formatReais, type Transfer } from '@pataca/domain';

import type { Core } from '../../core/core';
import type { Caller } from '../../core/families/access';
import { Children } from '../../core/families/child.model';
import { Guardians } from '../../core/families/guardian.model';
import { Transfers } from '../../core/ledger/transfer.model';
import { found } from '../../platform/refusal';
import { transferView } from '../transfers/transfer.view';

import { momentOf, type DocumentWords } from './document-words';
import { MARGIN, Paper } from './paper';
import { transferType } from './statement-row';

interface Receipt {
  transfer: Transfer;
  childName: string;
  guardianName: string;
  issuedAt: Date;
}

/** A transfer that moved no money has none. */
export async function readReceipt({ accounts, clock }: Core, caller: Caller, id: string): Promise<Receipt> {
  const completed = Transfers.one(
    { id, status: 'completed' },
    {
      with: ({ childId, guardianId }) => ({
        childName: Children.value('firstName', { id: childId }).map(found),
        guardianName: Guardians.value('fullName', { id: guardianId }).map(found),
      }),
    },
  );
  const { childName, guardianName, ...transfer } = found(
    await accounts.readFor(caller, Transfers.value('childId', { id }), completed),
  );
  return { transfer: transferView(transfer), childName, guardianName, issuedAt: clock.now() };
}

/** It is made to be passed on, so it tells no balance. */
export function receiptPdf(
  { transfer, childName, guardianName, issuedAt }: Receipt,
  words: DocumentWords,
): AsyncIterable<Buffer> {
  const { receipt, columns, language } = words;
  const paper = new Paper('A5', receipt.title, words, issuedAt);
  paper.addPage();
  paper.band(72, 'tint');
  paper.write(receipt.amount, MARGIN + 16, paper.y + 22, { ink: 'quiet' });
  paper.write(formatReais(transfer.amountCents, language), MARGIN + 16, paper.y + 54, {
    size: 28,
    bold: true,
  });
  paper.y += 90;

  const toChild = transfer.direction === 'to_child';
  const facts = {
    [columns.type]: transferType(transfer, words),
    [receipt.when]: momentOf(new Date(transfer.createdAt)),
    [receipt.from]: toChild ? guardianName : words.childsAccount(childName),
    [receipt.to]: toChild ? words.childsAccount(childName) : guardianName,
    [receipt.note]: transfer.note,
    [columns.reference]: transfer.id,
  };
  for (const [label, value] of Object.entries(facts))
    if (value) paper.y += paper.fact(label, value, MARGIN + 16, paper.right - MARGIN - 32);
  return paper.end();
}

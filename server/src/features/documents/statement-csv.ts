import { formatPlainAmount } from '@pataca/domain';
import { stringify, type Options } from 'csv-stringify/sync';

import type { DocumentWords } from './document-words';
import type { OpenStatement } from './open-statement';
import { statementRow } from './statement-row';

export async function* statementCsv(
  { batches }: OpenStatement,
  words: DocumentWords,
): AsyncGenerator<Buffer> {
  const options: Options = {
    columns: words.columns,
    // Where the comma marks decimals, a spreadsheet splits at semicolons.
    delimiter: words.language === 'pt' ? ';' : ',',
    record_delimiter: 'windows',
    escape_formulas: true,
    // LibreOffice splits at both, which would cut an amount in two or start a formula in the middle of a name.
    quoted_match: /[,;]/,
    cast: { number: (cents) => formatPlainAmount(cents, words.language) },
  };
  // Without the byte order mark, Excel garbles accents.
  yield Buffer.from(`\ufeff${stringify([words.columns], options)}`);
  for await (const entries of batches) {
    const rows = entries.map((entry) => statementRow(entry, words));
    // As a number, an issuer's reference would lose its first zeros and its last digits.
    for (const row of rows) if (!Number.isNaN(Number(row.reference))) row.reference = `'${row.reference}`;
    yield Buffer.from(stringify(rows, options));
  }
}

import { formatPlainAmount } from '@pataca/domain';
import { stringify, type Options } from 'csv-stringify/sync';

import { dayFirst, type DocumentWords } from './document-words';
import type { OpenStatement } from './open-statement';
import { statementRow } from './statement-row';

export async function* statementCsv(
  { batches }: OpenStatement,
  words: DocumentWords,
): AsyncGenerator<Buffer> {
  const isBrazilian = words.language === 'pt';
  const options: Options = {
    columns: words.columns,
    // Where the comma marks decimals, a spreadsheet splits at semicolons.
    delimiter: isBrazilian ? ';' : ',',
    record_delimiter: 'windows',
    escape_formulas: true,
    // Some spreadsheets split at both, and a formula could then start in the middle of a name.
    quoted_match: /[,;](?!\d\d$)/,
    cast: { number: (cents) => formatPlainAmount(cents, words.language) },
  };
  // Without the byte order mark, Excel garbles accents.
  yield Buffer.from(`\ufeff${stringify([words.columns], options)}`);
  for await (const entries of batches) {
    const rows = entries.map((entry) => statementRow(entry, words));
    if (isBrazilian) for (const row of rows) row.date = dayFirst(row.date);
    yield Buffer.from(stringify(rows, options));
  }
}

import { formatReais, formatSignedReais } from '@pataca/domain';

import { dayFirst, type DocumentWords } from './document-words';
import type { OpenStatement } from './open-statement';
import { MARGIN, Paper, type Style } from './paper';
import { statementRow, type StatementRow } from './statement-row';

/** Where the text columns start, and where the amounts end. */
const X = { date: MARGIN + 8, description: 134, amount: 465, balance: 547 };
const DESCRIPTION_WIDTH = 255;
const LINE = 11;
const BAND = 22;
const STRONG: Style = { bold: true };
const QUIET: Style = { size: 8, ink: 'quiet' };

function periodOf({ firstDay, lastDay }: OpenStatement, words: DocumentWords): string {
  return words.between(dayFirst(firstDay), dayFirst(lastDay));
}

function drawSummary(paper: Paper, statement: OpenStatement, words: DocumentWords): void {
  const { childName, holderName, totals } = statement;
  const quarter = 124;
  const across = (quarters: number): number => X.date + quarters * quarter;
  paper.y += Math.max(
    paper.fact(words.account, childName, across(0), quarter - 8),
    paper.fact(words.holder, holderName, across(1), 2 * quarter - 8),
    paper.fact(words.period, periodOf(statement, words), across(3), 2 * quarter),
  );

  paper.band(52, 'tint');
  paper.y += 12;
  const figures = {
    [words.opening]: formatReais(totals.openingCents, words.language),
    [words.moneyIn]: formatSignedReais(totals.inCents, words.language),
    [words.moneyOut]: formatSignedReais(-totals.outCents, words.language),
    [words.closing]: formatReais(totals.closingCents, words.language),
  };
  Object.entries(figures).forEach(([label, amount], place) =>
    paper.fact(label, amount, across(place), quarter),
  );
  paper.y += 54;
}

function drawColumnHeads(paper: Paper, { columns }: DocumentWords): void {
  const [baseline, style] = [paper.y + 12, { ...QUIET, bold: true }];
  paper.write(columns.date, X.date, baseline, style);
  paper.write(columns.description, X.description, baseline, style);
  paper.write(columns.amountCents, X.amount, baseline, { ...style, right: true });
  paper.write(columns.balanceCents, X.balance, baseline, { ...style, right: true });
  paper.y += 18;
  paper.band(1, 'accent');
  paper.y += 1;
}

function drawBalance(paper: Paper, day: string, label: string, balance: string): void {
  paper.band(BAND, 'tint');
  paper.write(dayFirst(day), X.date, paper.y + 14, { size: 8 });
  paper.write(label, X.description, paper.y + 14, STRONG);
  paper.write(balance, X.balance, paper.y + 14, { ...STRONG, right: true });
  paper.y += BAND;
}

function drawRow(
  paper: Paper,
  row: StatementRow,
  { language }: DocumentWords,
  makeRoom: (height: number) => void,
): void {
  const { description, type, category, originalAmount, note, amountCents } = row;
  const particulars = [type !== description && type, category, originalAmount, note && `“${note}”`];
  const lines = (text: string, style: Style): [string, Style][] =>
    paper.wrap(text, DESCRIPTION_WIDTH, style).map((line) => [line, style]);
  const text = [
    ...lines(description, amountCents === 0 ? { ink: 'quiet' } : STRONG),
    ...lines(particulars.filter(Boolean).join(' · '), QUIET),
  ];
  const height = text.length * LINE + 9;
  makeRoom(height);

  const baseline = paper.y + 13;
  paper.write(`${dayFirst(row.date)} ${row.time}`, X.date, baseline, QUIET);
  text.forEach(([line, style], index) => paper.write(line, X.description, baseline + index * LINE, style));
  paper.write(amountCents === 0 ? '–' : formatSignedReais(amountCents, language), X.amount, baseline, {
    ...STRONG,
    ink: amountCents > 0 ? 'accent' : 'text',
    right: true,
  });
  paper.write(formatReais(row.balanceCents, language), X.balance, baseline, { right: true });
  paper.y += height;
  paper.band(0.5, 'rule');
}

export async function* statementPdf(statement: OpenStatement, words: DocumentWords): AsyncGenerator<Buffer> {
  const { childName, firstDay, lastDay, totals, issuedAt, batches } = statement;
  const paper = new Paper('A4', words.statement, words, issuedAt);
  function makeRoom(height: number): void {
    if (height <= paper.room) return;
    paper.addPage();
    paper.write(`${childName} · ${periodOf(statement, words)}`, X.date, paper.y, STRONG);
    paper.y += 8;
    drawColumnHeads(paper, words);
  }

  paper.addPage();
  drawSummary(paper, statement, words);
  drawColumnHeads(paper, words);
  drawBalance(paper, firstDay, words.opening, formatReais(totals.openingCents, words.language));
  let isEmpty = true;
  for await (const entries of batches)
    for (const entry of entries) {
      isEmpty = false;
      drawRow(paper, statementRow(entry, words), words, makeRoom);
      yield* paper.drawn();
    }
  if (isEmpty) paper.write(words.nothingMoved, X.description, (paper.y += 2 * BAND) - 19, { ink: 'quiet' });

  makeRoom(2 * BAND);
  drawBalance(paper, lastDay, words.closing, formatReais(totals.closingCents, words.language));
  paper.write(words.withSavings, X.date, paper.y + 16, QUIET);
  yield* paper.end();
}

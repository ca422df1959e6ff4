import { createRequire } from 'node:module';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { visibleLine } from '@pataca/domain';
import anyAscii from 'any-ascii';
import PDFDocument from 'pdfkit';

import { momentOf, type DocumentWords } from './document-words';

const INKS = {
  text: '#12261F',
  quiet: '#52665E',
  accent: '#0A6B4F',
  coin: '#F5B82E',
  tint: '#DDF1E8',
  rule: '#DCE5E0',
  white: '#FFFFFF',
};
export const MARGIN = 40;

export interface Style {
  size?: number;
  bold?: boolean;
  ink?: keyof typeof INKS;
  /** The text ends at `x`. */
  right?: boolean;
}

const require = createRequire(import.meta.url);
const EMOJI_FONT = require.resolve('@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf');
const WIDER_FONT = require.resolve('@expo-google-fonts/manrope/500Medium/Manrope_500Medium.ttf');
const BRAND_FONT = require.resolve('@expo-google-fonts/manrope/800ExtraBold/Manrope_800ExtraBold.ttf');

/** Every reader has Helvetica, which is quick to set but knows only Western Europe's letters. */
const RUNS = /(?<western>[ -~\xa0-\xff€‘’“”–—…•]+)|(?<emoji>(?:[^\P{Emoji}\0-\xff]|\u200d)+)|./gu;
/** None of the fonts has these, such as Chinese or Arabic, so they are spelt in Latin letters. */
const UNPRINTABLE = /(?!\u200d)[^\0-\u017eƠơƯưȘ-țΆ-ώЀ-џҐґẠ-ỹ€‘’“”–—…•\p{Emoji}]/gu;

/** A PDF with Pataca's letterhead, which is sent while it is being drawn. */
export class Paper {
  private readonly document: PDFKit.PDFDocument;
  private pages = 0;
  /** How far down the page the next thing goes. */
  y = 0;

  constructor(
    size: 'A4' | 'A5',
    private readonly title: string,
    private readonly words: DocumentWords,
    private readonly issuedAt: Date,
  ) {
    const info = { Title: title, Author: 'Pataca', CreationDate: issuedAt };
    this.document = new PDFDocument({ size, margin: 0, autoFirstPage: false, lang: words.language, info });
  }

  get right(): number {
    return this.document.page.width - MARGIN;
  }

  get room(): number {
    return this.document.page.height - MARGIN - 16 - this.y;
  }

  addPage(): void {
    const { document, words } = this;
    const { width, height } = document.addPage().page;
    document.rect(0, 0, width, 64).fill(INKS.accent);
    document.circle(MARGIN + 14, 32, 14).fill(INKS.coin);
    document
      .font(BRAND_FONT, 18)
      .fillColor(INKS.accent)
      .text('P', MARGIN + 8.5, 19, { lineBreak: false });
    document.fillColor(INKS.white).text('Pataca', MARGIN + 36, 19, { lineBreak: false });
    this.write(this.title, this.right, 37, { size: 13, bold: true, ink: 'white', right: true });
    const small: Style = { size: 8, ink: 'quiet' };
    this.write(words.issued(momentOf(this.issuedAt)), MARGIN, height - 30, small);
    this.write(words.page(++this.pages), this.right, height - 30, { ...small, right: true });
    this.y = 88;
  }

  /** Paints from margin to margin, and leaves `y` where it is. */
  band(height: number, ink: keyof typeof INKS): void {
    this.document.rect(MARGIN, this.y, this.right - MARGIN, height).fill(INKS[ink]);
  }

  write(line: string, x: number, baseline: number, style: Style = {}): void {
    const { document } = this;
    document.fillColor(INKS[style.ink ?? 'text']).x = style.right ? x - this.widthOf(line, style) : x;
    for (const run of this.inTheirFonts(line, style))
      document.text(run, document.x, baseline, { lineBreak: false, baseline: 'alphabetic' });
  }

  /** The lines that a text needs. PDFKit's own wrapping can't measure a text in several fonts before drawing it. */
  wrap(text: string, width: number, style: Style): string[] {
    const lines: string[] = [];
    let left = 0;
    for (const word of visibleLine(text).match(/\S+ ?/g) ?? [])
      for (const piece of this.widthOf(word, style) > width ? word : [word]) {
        const needed = this.widthOf(piece, style);
        const fits = lines.length > 0 && needed <= left;
        lines.push((fits ? lines.pop() : '') + piece);
        left = (fits ? left : width) - needed;
      }
    return lines;
  }

  /** Writes a label with its value underneath, and gives the height that they took. */
  fact(label: string, value: string, x: number, width: number): number {
    const style = { size: 11, bold: true };
    const lines = this.wrap(value, width, style);
    this.write(label, x, this.y + 8, { size: 8, ink: 'quiet' });
    lines.forEach((line, index) => this.write(line, x, this.y + 23 + index * 15, style));
    return 26 + lines.length * 15;
  }

  /** What has been drawn since the last time. Other calls get a turn first. */
  async *drawn(): AsyncGenerator<Buffer> {
    await nextTurn();
    if (this.document.readableLength > 0) yield this.document.read() as Buffer;
  }

  end(): AsyncIterable<Buffer> {
    this.document.end();
    return this.document as AsyncIterable<Buffer>;
  }

  private widthOf(text: string, style: Style): number {
    let width = 0;
    for (const run of this.inTheirFonts(text, style)) width += this.document.widthOfString(run);
    return width;
  }

  /** Splits a text by the font that has its letters, and chooses each font in turn. */
  private *inTheirFonts(text: string, { size = 9, bold }: Style): Generator<string> {
    const [usual, wider] = bold ? ['Helvetica-Bold', BRAND_FONT] : ['Helvetica', WIDER_FONT];
    for (const { 0: run, groups } of text.replace(UNPRINTABLE, anyAscii).matchAll(RUNS)) {
      this.document.font(groups?.western ? usual : groups?.emoji ? EMOJI_FONT : wider, size);
      yield run;
    }
  }
}

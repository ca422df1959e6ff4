import { DRAWINGS, type DrawingName } from './drawings';
import { GLYPHS, type Glyph } from './icons';

/** Line icons whose picture goes by another name. */
const PICTURED_AS: Partial<Record<Glyph, DrawingName>> = {
  alert: 'trouble',
  bus: 'transport',
  cart: 'market',
  chart: 'month',
  clock: 'waiting',
  cutlery: 'meal',
  film: 'outing',
  globe: 'internet',
  hand: 'ask',
  keypad: 'key',
  repeat: 'allowance',
  shapes: 'other',
  undo: 'moneyBack',
};

const isDrawing = (name: Glyph): name is DrawingName => name in DRAWINGS;
const isLineIcon = (name: Glyph): name is keyof typeof GLYPHS => name in GLYPHS;

/** A child sees a picture wherever there is one, and a guardian a line icon wherever there is one. */
export function lookOf(
  name: Glyph,
  forChild: boolean,
): { drawing: DrawingName } | { line: keyof typeof GLYPHS } {
  if (!isLineIcon(name)) return { drawing: name };
  const drawing = isDrawing(name) ? name : PICTURED_AS[name];
  return forChild && drawing ? { drawing } : { line: name };
}

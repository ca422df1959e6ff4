import type { AvatarColor } from '@pataca/domain';
import type { TextStyle } from 'react-native';

const light = {
  background: '#F3F7F5',
  card: '#FFFFFF',
  hero: '#DDF1E8',
  text: '#12261F',
  quiet: '#52665E',
  track: '#DCE6E1',
  switchOff: '#7F928A',
  accent: '#0A6B4F',
  onAccent: '#FFFFFF',
  coin: '#F5B82E',
  onCoin: '#2B1F00',
  moneyIn: '#0A7550',
  moneyOut: '#B1443C',
  waiting: '#855600',
  danger: '#B3202F',
  scrim: '#07130F99',
  viewfinder: '#000000',
  red: '#C23B32',
  orange: '#B8500A',
  pink: '#C22A68',
  blue: '#1F5FC4',
  lime: '#4D7C0F',
  teal: '#0B7480',
  green: '#0A7550',
  magenta: '#9C36AD',
  violet: '#6146CC',
};

export type Palette = typeof light;
export type Ink = keyof Palette;

const dark: Palette = {
  background: '#07130F',
  card: '#10221C',
  hero: '#143026',
  text: '#E3F1EA',
  quiet: '#93ABA1',
  track: '#223A31',
  switchOff: '#5E776D',
  accent: '#5FD8AE',
  onAccent: '#062018',
  coin: '#F5C451',
  onCoin: '#2B1F00',
  moneyIn: '#5FD8AE',
  moneyOut: '#FFA59C',
  waiting: '#F2C86B',
  danger: '#FF7580',
  scrim: '#000000B3',
  viewfinder: '#000000',
  red: '#FF9D94',
  orange: '#F9A15C',
  pink: '#FF8FBA',
  blue: '#7FAEFF',
  lime: '#B0D868',
  teal: '#55CBD8',
  green: '#5FD8AE',
  magenta: '#E39AF0',
  violet: '#B2A2FF',
};

export const palettes = { light, dark };

/** A wash of a colour, to stand behind text or an icon in that colour. */
export function tintOf(color: string): string {
  // Dark amber washes out to mud, so it takes the coin's gold.
  return color === light.waiting ? `${light.coin}30` : `${color}1C`;
}

export const avatarPaints: Record<AvatarColor, { fill: string; ink: string }> = {
  ocean: { fill: '#1F5FC4', ink: '#FFFFFF' },
  mint: { fill: '#7BE0BD', ink: '#12261F' },
  lime: { fill: '#B9DE58', ink: '#12261F' },
  sun: { fill: '#FFD766', ink: '#12261F' },
  orange: { fill: '#B04A06', ink: '#FFFFFF' },
  rose: { fill: '#BA2562', ink: '#FFFFFF' },
  grape: { fill: '#6D48C4', ink: '#FFFFFF' },
  sky: { fill: '#86D0F7', ink: '#12261F' },
};

export const gaps = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;
export const corners = { row: 12, card: 16, hero: 20, round: 999 } as const;
export const TOUCH_TARGET = 48;

/** A weight is chosen by its file, since a bare `fontWeight` clips text on Android. */
export const typefaces = {
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  mono: 'JetBrainsMono_700Bold',
} as const;

export const textStyles = {
  display: { fontFamily: typefaces.bold, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: typefaces.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: typefaces.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: typefaces.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: typefaces.medium, fontSize: 16, lineHeight: 22 },
  smallStrong: { fontFamily: typefaces.bold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: typefaces.medium, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: typefaces.medium, fontSize: 13, lineHeight: 19 },
  tag: { fontFamily: typefaces.bold, fontSize: 12, lineHeight: 18 },
  eyebrow: {
    fontFamily: typefaces.mono,
    fontSize: 12,
    lineHeight: 18,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  figure: { fontFamily: typefaces.mono, fontSize: 14, lineHeight: 20 },
  key: { fontFamily: typefaces.mono, fontSize: 24, lineHeight: 32 },
} as const satisfies Record<string, TextStyle>;

export const SMALLEST_TEXT_FOR_CHILD = 14;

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

/** To a child, spending is no warning. */
export const childPalettes: typeof palettes = {
  light: { ...light, moneyOut: light.text },
  dark: { ...dark, moneyOut: dark.text },
};

/** The light palette's deep colours wash out to mud, so each has a clear tint of its own. */
const LIGHT_TINTS: Record<string, string> = {
  [light.accent]: light.hero,
  [light.green]: light.hero,
  [light.waiting]: '#FFEFC6',
  [light.danger]: '#FDE6E6',
  [light.red]: '#FFE7E2',
  [light.orange]: '#FFE9D0',
  [light.pink]: '#FFE4EE',
  [light.blue]: '#DFEBFF',
  [light.lime]: '#E9F5CE',
  [light.teal]: '#D7F2F5',
  [light.magenta]: '#F6E2FA',
  [light.violet]: '#EAE4FF',
};

/** A wash of a colour, to stand behind text or an icon in that colour. */
export function tintOf(color: string): string {
  return LIGHT_TINTS[color] ?? `${color}1C`;
}

/** A child's colour, the same in light and dark: `fill` for their balance and card, `soft` behind their animal. */
export const avatarPaints: Record<AvatarColor, { fill: string; soft: string; bold: string }> = {
  ocean: { fill: '#A5C4FF', soft: '#CBDDFF', bold: '#3D7BEB' },
  mint: { fill: '#8FE5C6', soft: '#C0F1DF', bold: '#1FB985' },
  lime: { fill: '#C9E77F', soft: '#E0F2B3', bold: '#8CC21D' },
  sun: { fill: '#FFDC7A', soft: '#FFEBB0', bold: '#F5B82E' },
  orange: { fill: '#FFC078', soft: '#FFDAAE', bold: '#F5832B' },
  rose: { fill: '#FFB4CE', soft: '#FFD4E3', bold: '#EE4C8A' },
  grape: { fill: '#D2BEFF', soft: '#E3D6FF', bold: '#8E63F0' },
  sky: { fill: '#9BDFF7', soft: '#C8EEFB', bold: '#2BB2E3' },
};
/** Text on a child's colour, a note or a coin. */
export const ON_PAINT = light.text;
/** A lighter patch on a child's colour. */
export const GLEAM = '#FFFFFF59';

export const gaps = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const corners = { row: 12, card: 16, hero: 20, round: 999 } as const;
export const TOUCH_TARGET = 48;
/** The widest that content gets, on a tablet. */
export const READABLE_WIDTH = 680;

/** A weight is chosen by its file, since a bare `fontWeight` clips text on Android. */
export const typefaces = {
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
  mono: 'JetBrainsMono_700Bold',
} as const;

export const textStyles = {
  display: { fontFamily: typefaces.bold, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: typefaces.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: typefaces.bold, fontSize: 18, lineHeight: 24 },
  lead: { fontFamily: typefaces.medium, fontSize: 18, lineHeight: 26 },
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

/** A child's type is rounder and heavier, with no mono and nothing under 14 points. */
export const childTextStyles: Record<keyof typeof textStyles, TextStyle> = {
  ...textStyles,
  display: { ...textStyles.display, fontFamily: typefaces.extraBold },
  title: { fontFamily: typefaces.extraBold, fontSize: 26, lineHeight: 34 },
  detail: textStyles.small,
  tag: textStyles.smallStrong,
  eyebrow: textStyles.smallStrong,
  figure: { ...textStyles.strong, fontFamily: typefaces.extraBold },
  key: { ...textStyles.key, fontFamily: typefaces.extraBold },
};

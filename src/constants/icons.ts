import type { Category } from '@pataca/domain';
import type { AndroidSymbol, SFSymbol } from 'expo-symbols';

import type { DrawingName } from './drawings';
import type { Ink } from './tokens';

/** Each icon as an SF Symbol for iOS and a Material Symbol elsewhere. */
export const GLYPHS = {
  abroad: ['airplane', 'flight'],
  alert: ['exclamationmark.octagon', 'report'],
  back: ['arrow.left', 'arrow_back'],
  backspace: ['delete.left', 'backspace'],
  biometrics: ['faceid', 'fingerprint'],
  bonus: ['leaf', 'potted_plant'],
  book: ['book', 'menu_book'],
  bus: ['bus', 'directions_bus'],
  cake: ['birthday.cake', 'cake'],
  camera: ['camera', 'photo_camera'],
  card: ['creditcard', 'credit_card'],
  cart: ['cart', 'shopping_cart'],
  chart: ['chart.bar', 'bar_chart'],
  check: ['checkmark', 'check'],
  child: ['face.smiling', 'sentiment_satisfied'],
  clock: ['clock', 'schedule'],
  close: ['xmark', 'close'],
  contactless: ['wave.3.right.circle', 'contactless'],
  cutlery: ['fork.knife', 'restaurant'],
  delivery: ['envelope', 'mail'],
  device: ['iphone', 'devices'],
  down: ['chevron.down', 'keyboard_arrow_down'],
  download: ['square.and.arrow.down', 'download'],
  edit: ['pencil', 'edit'],
  film: ['film', 'movie'],
  forbidden: ['nosign', 'block'],
  gauge: ['speedometer', 'speed'],
  gift: ['gift', 'redeem'],
  globe: ['globe', 'language'],
  guardian: ['person', 'person'],
  hand: ['hand.raised', 'front_hand'],
  hide: ['eye.slash', 'visibility_off'],
  home: ['house', 'home'],
  info: ['info.circle', 'info'],
  key: ['key', 'key'],
  keypad: ['circle.grid.3x3', 'dialpad'],
  language: ['character.bubble', 'translate'],
  lock: ['lock', 'lock'],
  mail: ['envelope', 'mail'],
  making: ['clock', 'schedule'],
  microphone: ['mic', 'mic'],
  moneyIn: ['arrow.down.left', 'south_west'],
  moneyOut: ['arrow.up.right', 'north_east'],
  next: ['chevron.right', 'chevron_right'],
  note: ['square.and.pencil', 'edit_note'],
  offline: ['wifi.slash', 'wifi_off'],
  pause: ['pause.fill', 'pause'],
  people: ['person.2', 'group'],
  pharmacy: ['cross.case', 'medication'],
  piggy: ['banknote', 'savings'],
  play: ['play.fill', 'play_arrow'],
  plus: ['plus', 'add'],
  previous: ['chevron.left', 'chevron_left'],
  purse: ['wallet.pass', 'account_balance_wallet'],
  qr: ['qrcode.viewfinder', 'qr_code_scanner'],
  repeat: ['repeat', 'repeat'],
  requests: ['tray', 'inbox'],
  retry: ['arrow.clockwise', 'refresh'],
  search: ['magnifyingglass', 'search'],
  send: ['paperplane', 'send'],
  settings: ['gearshape', 'settings'],
  shapes: ['square.on.circle', 'category'],
  share: ['square.and.arrow.up', 'share'],
  shield: ['checkmark.shield', 'verified_user'],
  shop: ['bag', 'storefront'],
  show: ['eye', 'visibility'],
  signOut: ['rectangle.portrait.and.arrow.right', 'logout'],
  snack: ['takeoutbag.and.cup.and.straw', 'lunch_dining'],
  speaker: ['speaker.wave.2', 'volume_up'],
  statement: ['list.bullet.rectangle.portrait', 'receipt_long'],
  stop: ['stop.fill', 'stop'],
  switches: ['slider.horizontal.3', 'tune'],
  task: ['star', 'star'],
  toy: ['teddybear', 'toys'],
  trash: ['trash', 'delete'],
  undo: ['arrow.uturn.backward', 'undo'],
  unlock: ['lock.open', 'lock_open'],
  zoomIn: ['plus.magnifyingglass', 'zoom_in'],
} as const satisfies Record<string, readonly [SFSymbol, AndroidSymbol]>;

/** A line icon or a picture. Many names have both. */
export type Glyph = keyof typeof GLYPHS | DrawingName;

export interface Emblem {
  icon: Glyph;
  ink: Ink;
}

export const CATEGORY_EMBLEMS: Record<Category, Emblem> = {
  restaurants: { icon: 'cutlery', ink: 'red' },
  snack_bars: { icon: 'snack', ink: 'orange' },
  entertainment: { icon: 'film', ink: 'pink' },
  stationery_books: { icon: 'book', ink: 'blue' },
  supermarkets: { icon: 'cart', ink: 'lime' },
  transport: { icon: 'bus', ink: 'teal' },
  pharmacies: { icon: 'pharmacy', ink: 'green' },
  toys_games: { icon: 'toy', ink: 'magenta' },
  online: { icon: 'globe', ink: 'violet' },
  other: { icon: 'shapes', ink: 'quiet' },
};

export const ABROAD_EMBLEM: Emblem = { icon: 'abroad', ink: 'blue' };

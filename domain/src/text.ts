/** Controls, zero-width spaces, direction marks and blank letters. NUL is left for validation to refuse. */
const INVISIBLE =
  /[^\0\s\x20-\x7e\xa0-\uffff]|[\xad\u061c\u115f\u1160\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufeff\uffa0]/g;
/** These shape the letter or emoji before them, and show nothing alone. */
const STRAY_JOINERS = /(^|\s)(?:\u034f|\u200c|\u200d|[\ufe00-\ufe0f])+/g;

/** One line of what can be seen, as a name on a card or in a mail must be. */
export function visibleLine(text: string): string {
  return text.replace(INVISIBLE, '').replace(STRAY_JOINERS, '$1').replace(/\s+/g, ' ').trim().normalize();
}

/** Text as a search compares it. Apostrophes go too, since keyboards curl them and card networks drop them. */
export function foldText(text: string): string {
  const bare = text.replace(/['`´‘’]/g, '').replace(/[“”]/g, '"');
  return visibleLine(
    bare
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f]|\ufe0f/g, ''),
  );
}

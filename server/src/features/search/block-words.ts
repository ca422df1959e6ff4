import { BLOCK_ENTRIES, type SearchBlock } from './search.model';

type Words = Pick<SearchBlock, 'words' | 'places'>;

const decode = (places = ''): Buffer => Buffer.from(places, 'base64');

/** `lines` has the new line for each place that changed. Their old words are dropped. */
export function withLines(block: Words | null, lines: Map<number, string>): Words {
  const placesOf = new Map<string, number[]>();
  const stored = block?.places.split(' ') ?? [];
  block?.words.split(' ').forEach((word, index) => {
    const kept = [...decode(stored[index])].filter((place) => !lines.has(place));
    if (kept.length > 0) placesOf.set(word, kept);
  });
  for (const [place, line] of lines)
    for (const word of new Set(line.split(' '))) {
      if (!placesOf.has(word)) placesOf.set(word, []);
      placesOf.get(word)?.push(place);
    }
  return {
    words: [...placesOf.keys()].join(' '),
    places: [...placesOf.values()].map((places) => Buffer.from(places).toString('base64')).join(' '),
  };
}

/** The places of every word that has the term in it. */
function placesOfTerm({ words, places }: Words, term: string): Buffer {
  // A common word comes early, so most of a block need not be split.
  const candidates = words.slice(0, words.lastIndexOf(term) + term.length).split(' ');
  const wanted = places
    .split(' ', candidates.length)
    .filter((_places, index) => candidates[index]?.includes(term));
  return Buffer.concat(wanted.map(decode));
}

/** The places whose lines have every term. The longest goes first, since it leaves the fewest. */
export function placesWith(block: Words, terms: string[]): number[] {
  const [longest = '', ...others] = terms.toSorted((one, other) => other.length - one.length);
  let matches: Uint8Array = placesOfTerm(block, longest);
  for (const term of others) {
    if (matches.length === 0) break;
    const hasTerm = new Array<boolean>(BLOCK_ENTRIES);
    for (const place of placesOfTerm(block, term)) hasTerm[place] = true;
    matches = matches.filter((place) => hasTerm[place]);
  }
  return [...new Set(matches)];
}

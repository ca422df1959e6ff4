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

/** The places whose lines have every term. */
export function placesWith(block: Words, terms: string[]): number[] {
  if (terms.length === 0) return placesWith(block, ['']);
  // A common word comes early, so most of a block need not be split.
  const end = Math.max(...terms.map((term) => block.words.lastIndexOf(term) + term.length));
  const words = block.words.slice(0, end).split(' ');
  const places = block.places.split(' ', words.length);

  const termsFound = new Array<number>(BLOCK_ENTRIES).fill(0);
  const matches: number[] = [];
  terms.forEach((term, earlier) =>
    words.forEach((word, index) => {
      if (!word.includes(term)) return;
      for (const place of decode(places[index]))
        if (termsFound[place] === earlier && ++termsFound[place] === terms.length) matches.push(place);
    }),
  );
  return matches;
}

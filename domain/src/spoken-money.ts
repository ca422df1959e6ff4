import type { Language } from './language';
import { centsOfWritten } from './money';

interface Counting {
  belowTwenty: string[];
  tens: string[];
  tensJoin: string;
  and: string;
  hundreds: (count: number, isRound: boolean) => string;
  /** A group of three digits with its power of a thousand: "dois mil". */
  scaled: (group: number, words: string, power: number) => string;
  /** Whether "and" comes before the last group. */
  joinsLast: (group: number, power: number) => boolean;
  /** Round millions are "de reais" in Portuguese. */
  ofMillions: string;
  minus: string;
}

const list = (words: string): string[] => words.split(' ');

const EN_SMALL = list(
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
);
const EN_SCALES = list('thousand million billion trillion');
const PT_HUNDREDS = list(
  'cento duzentos trezentos quatrocentos quinhentos seiscentos setecentos oitocentos novecentos',
);
const PT_SCALE_STEMS = list('milh bilh trilh');

const COUNTING: Record<Language, Counting> = {
  pt: {
    belowTwenty: list(
      'zero um dois três quatro cinco seis sete oito nove dez onze doze treze quatorze quinze dezesseis dezessete dezoito dezenove',
    ),
    tens: list('vinte trinta quarenta cinquenta sessenta setenta oitenta noventa'),
    tensJoin: ' e ',
    and: ' e ',
    hundreds: (count, isRound) => (count === 1 && isRound ? 'cem' : `${PT_HUNDREDS[count - 1]}`),
    scaled(group, words, power) {
      if (power === 1) return group === 1 ? 'mil' : `${words} mil`;
      return `${words} ${PT_SCALE_STEMS[power - 2]}${group === 1 ? 'ão' : 'ões'}`;
    },
    joinsLast: (group) => group < 100 || group % 100 === 0,
    ofMillions: 'de ',
    minus: 'menos',
  },
  en: {
    belowTwenty: EN_SMALL,
    tens: list('twenty thirty forty fifty sixty seventy eighty ninety'),
    tensJoin: '-',
    and: ' and ',
    hundreds: (count) => `${EN_SMALL[count]} hundred`,
    scaled: (_, words, power) => `${words} ${EN_SCALES[power - 1]}`,
    joinsLast: (group, power) => group < 100 && power === 0,
    ofMillions: '',
    minus: 'minus',
  },
};

function sayBelowThousand(number: number, counting: Counting): string {
  if (number < 20) return `${counting.belowTwenty[number]}`;
  const [head, join, rest] =
    number < 100
      ? [counting.tens[Math.floor(number / 10) - 2], counting.tensJoin, number % 10]
      : [counting.hundreds(Math.floor(number / 100), number % 100 === 0), counting.and, number % 100];
  return rest === 0 ? `${head}` : `${head}${join}${sayBelowThousand(rest, counting)}`;
}

function sayNumber(number: number, counting: Counting): string {
  if (number < 1000) return sayBelowThousand(number, counting);
  const groups = (String(number).match(/\d{1,3}(?=(\d{3})*$)/g) ?? [])
    .map((digits, index, all) => ({ group: Number(digits), power: all.length - 1 - index }))
    .filter(({ group }) => group > 0);
  return groups
    .map(({ group, power }, index) => {
      const words = sayBelowThousand(group, counting);
      const joined = index === groups.length - 1 && counting.joinsLast(group, power);
      const join = index === 0 ? '' : joined ? counting.and : ' ';
      return join + (power === 0 ? words : counting.scaled(group, words, power));
    })
    .join('');
}

/** An amount as people say it: "vinte e quatro reais e cinquenta centavos". */
export function sayReais(cents: number, language: Language): string {
  const counting = COUNTING[language];
  if (cents < 0) return `${counting.minus} ${sayReais(-cents, language)}`;
  const centavos = cents % 100;
  const reais = (cents - centavos) / 100;
  const of = reais > 0 && reais % 1_000_000 === 0 ? counting.ofMillions : '';
  return [
    (reais > 0 || centavos === 0) && `${sayNumber(reais, counting)} ${of}${reais === 1 ? 'real' : 'reais'}`,
    centavos > 0 && `${sayNumber(centavos, counting)} ${centavos === 1 ? 'centavo' : 'centavos'}`,
  ]
    .filter(Boolean)
    .join(counting.and);
}

// Either separator is taken, since a guardian's reply may be written in the other language's way.
const WRITTEN_AMOUNT = /(?:\B([+-]))?R\$\s?(\d{1,3}(?:[.,]\d{3}){1,3}|\d{1,12})(?:[.,](\d{1,2}))?(?!\d)/gi;

/** Spells out the amounts in a text, which a phone's voice would read as "R, dollar". */
export function withSpokenAmounts(text: string, language: Language): string {
  return text.replace(WRITTEN_AMOUNT, (_, sign?: string, reais: string = '', centavos: string = '') => {
    const cents = centsOfWritten(reais, centavos);
    return sayReais(sign === '-' ? -cents : cents, language);
  });
}

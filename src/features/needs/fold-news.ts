import type { Texts } from '@/i18n/use-texts';

import type { Need } from './need';

/** A row with no `href` stands for several, and opens into them. */
export type NeedOrFold = Omit<Need, 'href'> & Partial<Pick<Need, 'href'>>;

const foldKey = ({ key, about, topic }: Need): string =>
  topic && 'id' in about ? `${topic} ${about.id}` : key;

/** A week of snacks would bury what waits for an answer, so one child's news on one topic takes one row. */
export function foldNews(needs: Need[], unfolded: string[], t: Texts): NeedOrFold[] {
  return needs.flatMap((need): NeedOrFold | [] => {
    const { about, topic } = need;
    const key = foldKey(need);
    const alike = needs.filter((other) => foldKey(other) === key);
    if (!topic || !('id' in about) || alike.length === 1 || unfolded.includes(key)) return need;
    if (need !== alike[0]) return [];
    return {
      key,
      about,
      title: t.needs.several[topic](about.firstName, alike.length),
      detail: [...new Set(alike.map(({ shop }) => shop))].join(', '),
      sign: 'down',
    };
  });
}

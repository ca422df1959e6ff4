import type { DrawingName } from '@/constants/drawings';
import { CATALOGUES, type Texts } from '@/i18n/use-texts';

import type { Said } from './explanation.selectors';

/** The child's own words, or else a few that stand for what they chose, recorded or photographed. */
export function gistOf({ text, picture, audio, photo }: Said, t: Texts): string {
  if (text) return text;
  if (!(picture ?? audio ?? photo)) return t.explanations.erased;
  const chosen = picture ?? 'other';
  if (chosen === 'other' && (audio ?? photo)) return t.explanations.saidBy[audio ? 'audio' : 'photo'];
  return t.pictures.names[chosen];
}

/** Whether a gist says only that there is a clip or a photo. It is in the child's language, which may not be ours. */
export function namesOnlyMedia(gist: string): boolean {
  return Object.values(CATALOGUES).some(({ explanations }) =>
    Object.values(explanations.saidBy).includes(gist),
  );
}

/** A picture for each way in which it was said. */
export function signsOf({ picture, audio, photo }: Said): DrawingName[] {
  const signs = ([picture, audio && 'microphone', photo && 'camera'] as const).flatMap((sign) => sign ?? []);
  return signs.length > 0 ? signs : ['edit'];
}

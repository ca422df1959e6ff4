import { use } from 'react';

import type { Utterance } from '@/device/narrator';
import { usePhone } from '@/device/use-phone';
import { SpokenLanguage } from '@/i18n/use-texts';

import { useAppStatus } from './use-app-status';

/** One sentence or several, with amounts as they are written. Empty ones are left out. */
export type Sentences = string | readonly (string | false | null | undefined)[];

export function joinSentences(sentences: Sentences): string {
  if (typeof sentences === 'string') return sentences;
  return sentences
    .flatMap((sentence) => sentence || [])
    .map((sentence) => (/[.!?:…]$/.test(sentence) ? sentence : `${sentence}.`))
    .join(' ');
}

/** Speaks to an early reader, and to nobody else. Call it only in answer to a tap, since others may be listening. */
export function useSpeech(): (sentences: Sentences) => Utterance | undefined {
  const { narrator } = usePhone();
  const language = use(SpokenLanguage);
  const { earlyReader, concealed } = useAppStatus();
  return (sentences) => {
    if (!earlyReader || concealed) return;
    const utterance = narrator.say(joinSentences(sentences), language);
    // On a phone with no voice a picture still does its job. The speaker button says what is missing.
    utterance.ended.catch(() => undefined);
    return utterance;
  };
}

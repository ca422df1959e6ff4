import { withSpokenAmounts, type Language } from '@pataca/domain';

import type { PhoneVoice } from './speech.adapter';

export interface Utterance {
  ended: Promise<void>;
  /** Cuts off this utterance, and none that came after it. */
  stop: () => void;
}

/** Says one thing at a time, and never over another sound. */
export interface Narrator {
  say(text: string, language: Language): Utterance;
  hush(): void;
  /** Silences it until the function that is returned is called. */
  keepQuiet(): () => void;
}

export function createNarrator(voice: PhoneVoice): Narrator {
  const otherSounds = new Set<symbol>();
  let current: AbortController | undefined;
  const hush = (): void => current?.abort();

  async function speak(text: string, language: Language, stop: AbortSignal): Promise<void> {
    if (otherSounds.size > 0 || (await voice.isScreenReaderOn()) || stop.aborted) return;
    await voice.speak(withSpokenAmounts(text, language), language, stop);
  }

  return {
    hush,
    say(text, language) {
      hush();
      const turn = (current = new AbortController());
      return { ended: speak(text, language, turn.signal), stop: () => turn.abort() };
    },
    keepQuiet() {
      const sound = Symbol();
      otherSounds.add(sound);
      hush();
      return () => void otherSounds.delete(sound);
    },
  };
}

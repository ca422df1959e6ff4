import type { PhoneVoice } from '@/device/speech.adapter';

declare global {
  /** Set by browser tests, which read here what would have been heard. */
  var patacaHeard: string[] | undefined;
}

/** A browser always reports a screen reader, and a headless one has no voices. */
export function browserVoice(real: PhoneVoice): PhoneVoice {
  return {
    isScreenReaderOn: async () => false,
    speak: async (text, language, stop) =>
      globalThis.patacaHeard
        ? void globalThis.patacaHeard.push(text)
        : real.speak(text, language, stop).catch((error: unknown) => {
            // A browser reports an interruption as an error.
            if (!stop.aborted) throw error;
          }),
  };
}

import type { Language } from '@pataca/domain';

/** The phone's own text-to-speech. */
export interface PhoneVoice {
  /** Settles when the text has been said or `stop` has cut it off. Rejects if the phone has no voice for it. */
  speak(text: string, language: Language, stop: AbortSignal): Promise<void>;
  isScreenReaderOn(): Promise<boolean>;
}

import type { Language } from '@pataca/domain';
import { getAvailableVoicesAsync, speak, stop as stopSpeaking, type SpeechOptions } from 'expo-speech';
import { AccessibilityInfo, Platform } from 'react-native';

import type { PhoneVoice } from './speech.adapter';

const ACCENTS: Record<Language, string> = { pt: 'pt-BR', en: 'en-US' };
const UNHURRIED = 0.92;

/** Android has voices that send the text to a server. The library shows which only by their names. */
async function androidVoice(language: Language): Promise<SpeechOptions> {
  const onPhone = (await getAvailableVoicesAsync()).filter(
    (voice) => voice.language.startsWith(language) && !voice.identifier.endsWith('-network'),
  );
  const inAccent = onPhone.filter((voice) => voice.language === ACCENTS[language]);
  const voice = inAccent.find(({ identifier }) => identifier.endsWith('-local')) ?? inAccent[0] ?? onPhone[0];
  if (!voice) throw new Error(`No voice on this phone speaks "${language}"`);
  // The library reads the whole tag as a language, so it gets none of the region.
  return { language, voice: voice.identifier };
}

export const expoVoice: PhoneVoice = {
  isScreenReaderOn: () => AccessibilityInfo.isScreenReaderEnabled(),
  async speak(text, language, stop) {
    const voice = Platform.OS === 'android' ? await androidVoice(language) : { language: ACCENTS[language] };
    if (stop.aborted) return;
    stop.addEventListener('abort', () => void stopSpeaking());
    await new Promise<void>((onDone, onError) =>
      speak(text, {
        ...voice,
        rate: UNHURRIED,
        // With an audio session of its own, iOS speaks whatever mode a clip or a recording left behind.
        useApplicationAudioSession: false,
        onDone,
        onStopped: onDone,
        onError,
      }),
    );
  },
};

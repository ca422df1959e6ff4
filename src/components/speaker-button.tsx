import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { Utterance } from '@/device/narrator';
import { useAppStatus } from '@/hooks/use-app-status';
import { joinSentences, useSpeech, type Sentences } from '@/hooks/use-speech';
import { useTexts } from '@/i18n/use-texts';

import { IconButton } from './icon-button';
import { showToast } from './toasts';

interface Props {
  says: Sentences;
  /** It speaks for the whole screen, and not for the words beside it. */
  ofScreen?: boolean;
  style?: ViewStyle;
}

/** Stops the utterance when its button goes, or another screen comes in front. */
function StopOnLeaving({ stop }: Utterance): null {
  const screen = usePathname();
  useEffect(() => stop, [screen, stop]);
  return null;
}

/** Reads aloud, and stops at a second tap. Only an early reader sees it. */
export function SpeakerButton({ says, ofScreen, style }: Props): ReactNode {
  const { pictures } = useTexts();
  const say = useSpeech();
  const [speaking, setSpeaking] = useState<Utterance>();
  if (!useAppStatus().earlyReader) return null;

  function speak(): void {
    const utterance = say(says);
    setSpeaking(utterance);
    void utterance?.ended
      .catch(() => showToast({ icon: 'alert', title: pictures.noVoice }))
      .then(() => setSpeaking((latest) => (latest === utterance ? undefined : latest)));
  }
  const label = ofScreen ? pictures.listen : pictures.listenTo(joinSentences(says));

  return (
    <View style={style}>
      <IconButton
        icon={speaking ? 'stop' : 'speaker'}
        label={speaking ? pictures.stopSpeaking : label}
        ink={speaking ? 'onAccent' : 'accent'}
        fill={speaking ? 'accent' : 'card'}
        onPress={speaking ? () => setSpeaking(undefined) : speak}
      />
      {speaking && <StopOnLeaving {...speaking} />}
    </View>
  );
}

import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Drawing } from '@/components/drawing';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { SpeakerButton } from '@/components/speaker-button';
import { TintedCard } from '@/components/tinted-card';
import { useErrorInView } from '@/hooks/use-error-in-view';
import { useSpeech } from '@/hooks/use-speech';
import { useTexts } from '@/i18n/use-texts';
import { selectOwnAccount } from '@/store/family.selectors';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import type { FileKind } from '@/store/outbox.slice';
import { newsSeen, selectIsSeen } from '@/store/seen.slice';

/** Tells a child who will get a clip or a photo: the first time, and again when their guardians have changed. */
export function AudienceNotice({ kind }: { kind: FileKind }): ReactNode {
  const { audience } = useTexts().explanations;
  const dispatch = usePhoneDispatch();
  const say = useSpeech();
  const guardians = usePhoneState(selectOwnAccount)?.guardians ?? [];
  const key = `audience ${guardians.map(({ id }) => id).join()}`;
  const [isNews] = useState(!usePhoneState((state) => selectIsSeen(state, key)) && guardians.length > 0);
  const sentence = audience(guardians.map(({ nickname }) => nickname));

  const tell = useEffectEvent(() => {
    say(sentence);
    dispatch(newsSeen([key]));
  });
  useEffect(() => {
    if (isNews) tell();
  }, [isNews]);
  const inView = useErrorInView(isNews && sentence);
  if (!isNews) return null;

  return (
    <View ref={inView} role="status">
      <TintedCard ink="blue">
        <Row gap="sm" wrap aria-hidden style={{ justifyContent: 'center' }}>
          <Drawing name={kind === 'audio' ? 'microphone' : 'camera'} size={44} />
          <Icon name="next" ink="blue" />
          {guardians.map(({ id, nickname }) => (
            <Column key={id} centred>
              <Drawing name="grownUp" size={44} />
              <AppText kind="smallStrong">{nickname}</AppText>
            </Column>
          ))}
        </Row>
        <Row>
          <Column grow>
            <AppText>{sentence}</AppText>
          </Column>
          <SpeakerButton says={sentence} />
        </Row>
      </TintedCard>
    </View>
  );
}

import { PIN_DIGITS } from '@pataca/domain';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { useNow } from '@/hooks/use-now';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import { selectSession } from '@/store/session.slice';

import { judgePin, readPinWait } from '../pin.service';
import { useBiometrics } from '../use-biometrics';

import { PinEntry } from './pin-entry';

interface Props {
  /** What the phone's biometric dialog says. Without it, only the PIN is taken. */
  prompt?: string;
  promptAtOnce?: boolean;
  onProved: () => void;
}

/** Takes the PIN, or biometrics in its place. */
export function IdentityCheck({ prompt, promptAtOnce = false, onProved }: Props): ReactNode {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const role = usePhoneState(selectSession).role ?? 'guardian';
  const biometrics = useBiometrics();
  const [wrong, setWrong] = useState(false);
  const [waitUntil, setWaitUntil] = useState(0);
  const waitSeconds = (waitUntil - useNow(500).getTime()) / 1000;
  const takesBiometrics = biometrics.enabled && prompt !== undefined;

  const recognise = (): void =>
    void biometrics.recognise(prompt ?? '').then((recognised) => recognised && onProved());
  const recogniseAtOnce = useEffectEvent(recognise);
  useEffect(() => {
    if (promptAtOnce && takesBiometrics) recogniseAtOnce();
  }, [promptAtOnce, takesBiometrics]);
  useEffect(() => void dispatch(readPinWait()).then(setWaitUntil), [dispatch]);

  async function check(pin: string): Promise<void> {
    const verdict = await dispatch(judgePin(pin));
    if (verdict.right) return onProved();
    setWrong(true);
    setWaitUntil(verdict.waitUntil);
  }

  const wrongMessage = wrong ? t.lock.wrong : null;
  return (
    <PinEntry
      digits={PIN_DIGITS[role]}
      onComplete={check}
      disabled={waitSeconds > 0}
      message={waitSeconds > 0 ? t.lock.wait(t.format.minutesAndSeconds(waitSeconds)) : wrongMessage}
      extra={
        takesBiometrics ? { label: t.lock.useBiometrics, icon: 'biometrics', onPress: recognise } : undefined
      }
    />
  );
}

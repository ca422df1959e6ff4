import { PIN_DIGITS } from '@pataca/domain';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { useNow } from '@/hooks/use-now';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import { selectSession } from '@/store/session.slice';

import { fullWaitMs, judgePin, NO_WRONG_TRIES, readPinTries, triesLeft } from '../pin-tries';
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
  const [tries, setTries] = useState(NO_WRONG_TRIES);
  const now = useNow(500).getTime();
  const waitMs = Math.min(tries.waitUntil - now, fullWaitMs(tries.wrongTries));
  const clockSetBackTo = now + waitMs < tries.waitUntil ? now : null;
  const takesBiometrics = biometrics.enabled && prompt !== undefined;

  const recognise = (): void =>
    void biometrics.recognise(prompt ?? '').then((recognised) => recognised && onProved());
  const recogniseAtOnce = useEffectEvent(recognise);
  useEffect(() => {
    if (promptAtOnce && takesBiometrics) recogniseAtOnce();
  }, [promptAtOnce, takesBiometrics]);
  useEffect(() => void dispatch(readPinTries()).then(setTries), [dispatch, clockSetBackTo]);

  async function check(pin: string): Promise<boolean> {
    const verdict = await dispatch(judgePin(pin));
    setWrong(!verdict.right);
    if (verdict.right) onProved();
    else setTries(verdict);
    return verdict.right;
  }

  const left = triesLeft(tries);
  const sentences = [
    waitMs > 0 ? t.lock.wait(t.format.minutesAndSeconds(Math.ceil(waitMs / 1000))) : wrong && t.lock.wrong,
    left && t.lock.triesLeft[role](left),
  ];
  return (
    <PinEntry
      digits={PIN_DIGITS[role]}
      onComplete={check}
      disabled={waitMs > 0}
      message={sentences.filter(Boolean).join('\n')}
      extra={
        takesBiometrics ? { label: t.lock.useBiometrics, icon: 'biometrics', onPress: recognise } : undefined
      }
    />
  );
}

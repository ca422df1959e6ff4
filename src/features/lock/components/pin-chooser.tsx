import { PIN_DIGITS, type Role } from '@pataca/domain';
import { useState, type ReactNode } from 'react';

import { Spotlight } from '@/components/spotlight';
import { useTexts } from '@/i18n/use-texts';

import { isGuessablePin } from '../guessable-pin';

import { PinEntry } from './pin-entry';

interface Props {
  owner: Role;
  /** In place of what a PIN is for. */
  detail?: string;
  onChosen: (pin: string) => Promise<void>;
}

export function PinChooser({ owner, detail, onChosen }: Props): ReactNode {
  const t = useTexts();
  const [first, setFirst] = useState<string | null>(null);
  const [fault, setFault] = useState<'mismatch' | 'guessable' | null>(null);

  async function take(pin: string): Promise<void> {
    if (pin === first) return onChosen(pin);
    const guessable = owner === 'guardian' && isGuessablePin(pin) ? 'guessable' : null;
    const found = first === null ? guessable : 'mismatch';
    setFault(found);
    setFirst(found ? null : pin);
  }

  return (
    <>
      <Spotlight
        icon={first === null ? 'key' : 'retry'}
        title={first === null ? t.lock.choose(PIN_DIGITS[owner]) : t.lock.repeat}
        detail={detail ?? t.lock.chooseDetail[owner]}
      />
      <PinEntry digits={PIN_DIGITS[owner]} onComplete={take} message={fault && t.lock[fault]} />
    </>
  );
}

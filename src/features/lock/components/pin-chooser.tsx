import { PIN_DIGITS, type Role } from '@pataca/domain';
import { useState, type ReactNode } from 'react';

import { Spotlight } from '@/components/spotlight';
import { useTexts } from '@/i18n/use-texts';

import { PinEntry } from './pin-entry';

interface Props {
  owner: Role;
  onChosen: (pin: string) => Promise<void>;
}

export function PinChooser({ owner, onChosen }: Props): ReactNode {
  const t = useTexts();
  const [first, setFirst] = useState<string | null>(null);
  const [mismatch, setMismatch] = useState(false);

  async function take(pin: string): Promise<void> {
    if (pin === first) return onChosen(pin);
    setMismatch(first !== null);
    setFirst(first === null ? pin : null);
  }

  return (
    <>
      <Spotlight
        icon={first === null ? 'key' : 'retry'}
        title={first === null ? t.lock.choose(PIN_DIGITS[owner]) : t.lock.repeat}
        detail={t.lock.chooseDetail[owner]}
      />
      <PinEntry digits={PIN_DIGITS[owner]} onComplete={take} message={mismatch ? t.lock.mismatch : null} />
    </>
  );
}

import type { Role } from '@pataca/domain';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { SignOutWarning } from '@/features/session/components/sign-out-warning';
import { signOut } from '@/features/session/session.service';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch } from '@/store/hooks';

import { PinEntry } from './pin-entry';

const newDigits = (): number[] => Array.from({ length: 3 }, () => Math.floor(Math.random() * 10));

/** Digits written as words, which neither stray taps nor a child who cannot read will copy. */
function ReadingCheck({ onPassed }: { onPassed: () => Promise<void> }): ReactNode {
  const { lock } = useTexts();
  const [digits, setDigits] = useState(newDigits);
  const [missed, setMissed] = useState(false);

  async function check(typed: string): Promise<boolean> {
    if (typed === digits.join('')) return onPassed().then(() => true);
    setMissed(true);
    setDigits(newDigits());
    return false;
  }

  return (
    <>
      <AppText testID="reading-check" kind="title" centred>
        {digits.map((digit) => lock.digitNames[digit]).join(', ')}
      </AppText>
      <PinEntry digits={digits.length} onComplete={check} message={missed ? lock.misread : null} />
    </>
  );
}

export function ForgotPinSheet({ owner, onDismiss }: { owner: Role; onDismiss: () => void }): ReactNode {
  const { lock } = useTexts();
  const dispatch = usePhoneDispatch();
  const [decided, setDecided] = useState(false);
  return (
    <Sheet
      title={lock.forgot}
      detail={decided ? lock.typeToLeave : lock.forgotDetail[owner]}
      onDismiss={onDismiss}
    >
      {decided ? (
        <ReadingCheck onPassed={() => dispatch(signOut())} />
      ) : (
        <>
          <SignOutWarning />
          <Button
            look="danger"
            icon="signOut"
            label={lock.forgotAction[owner]}
            onPress={() => setDecided(true)}
          />
        </>
      )}
    </Sheet>
  );
}

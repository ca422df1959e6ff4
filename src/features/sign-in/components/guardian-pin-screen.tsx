import type { ReactNode } from 'react';

import { FirstPinScreen } from '@/features/lock/components/first-pin-screen';
import { choosePin } from '@/features/lock/pin.service';
import { signOut } from '@/features/session/session.service';
import { usePhoneDispatch } from '@/store/hooks';

export function GuardianPinScreen(): ReactNode {
  const dispatch = usePhoneDispatch();
  return (
    <FirstPinScreen
      owner="guardian"
      onChosen={(pin, withBiometrics) => dispatch(choosePin(pin, withBiometrics))}
      onBack={() => void dispatch(signOut())}
    />
  );
}

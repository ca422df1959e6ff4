import { useEffect, useState, type ReactNode } from 'react';

import { usePhone } from '@/device/use-phone';
import { FirstPinScreen } from '@/features/lock/components/first-pin-screen';
import type { PairingAttempt } from '@/features/session/credentials';
import { goBack } from '@/hooks/go-back';
import { usePhoneDispatch } from '@/store/hooks';

import { dropPairingAttempt, findUnfinishedPairing, startPairing, type CodeFault } from '../pairing.service';

import { PairCodeStep } from './pair-code-step';
import { PairFinishStep } from './pair-finish-step';

type Step =
  | { name: 'code'; earlierFault?: CodeFault }
  | { name: 'pin'; code: string }
  | { name: 'finish'; attempt: PairingAttempt; resumed: boolean };

/** Checks the code, then asks for the PIN, then redeems the code. A guardian on this device can hand the code in. */
export function PairScreen({ handedCode }: { handedCode?: string }): ReactNode {
  const dispatch = usePhoneDispatch();
  const { reportCrash } = usePhone();
  const [step, setStep] = useState<Step>(handedCode ? { name: 'pin', code: handedCode } : { name: 'code' });

  useEffect(() => {
    if (handedCode) return;
    dispatch(findUnfinishedPairing()).then(
      (attempt) => attempt && setStep({ name: 'finish', attempt, resumed: true }),
      reportCrash,
    );
  }, [dispatch, handedCode, reportCrash]);

  switch (step.name) {
    case 'code':
      return (
        <PairCodeStep earlierFault={step.earlierFault} onChecked={(code) => setStep({ name: 'pin', code })} />
      );
    case 'pin':
      return (
        <FirstPinScreen
          owner="child"
          onBack={handedCode ? goBack : () => setStep({ name: 'code' })}
          onChosen={async (pin, withBiometrics) => {
            const attempt = await dispatch(startPairing(step.code, pin, withBiometrics));
            setStep({ name: 'finish', attempt, resumed: false });
          }}
        />
      );
    case 'finish':
      return (
        <PairFinishStep
          {...step}
          onRefused={(earlierFault) => {
            dispatch(dropPairingAttempt()).catch(reportCrash);
            setStep({ name: 'code', earlierFault });
          }}
        />
      );
  }
}

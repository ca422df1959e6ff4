import { useEffect, useState } from 'react';

import { usePhone } from '@/device/use-phone';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import { selectSession } from '@/store/session.slice';
import { useIsSharedDevice } from '@/store/use-household';

import { forgiveWrongPins } from './pin-tries';
import { chooseBiometrics } from './pin.service';

interface BiometricsControl {
  available: boolean;
  /** The device has them, but they cannot tell its people apart. */
  barredBySharing: boolean;
  enabled: boolean;
  recognise: (prompt: string) => Promise<boolean>;
  choose: (enabled: boolean) => void;
}

export function useBiometrics(): BiometricsControl {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const { biometrics, reportCrash } = usePhone();
  const { usesBiometrics } = usePhoneState(selectSession);
  const shared = useIsSharedDevice();
  const [enrolled, setEnrolled] = useState(false);
  const available = enrolled && !shared;

  useEffect(() => {
    biometrics.isAvailable().then(setEnrolled, reportCrash);
  }, [biometrics, reportCrash]);

  return {
    available,
    barredBySharing: enrolled && shared,
    enabled: available && usesBiometrics,
    async recognise(prompt) {
      const recognised = await biometrics.recognise(prompt, t.lock.usePin);
      if (recognised) await dispatch(forgiveWrongPins()).catch(reportCrash);
      return recognised;
    },
    choose: (enabled) => void dispatch(chooseBiometrics(enabled)).catch(reportCrash),
  };
}

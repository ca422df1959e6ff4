import { useEffect, useState } from 'react';

import { usePhone } from '@/device/use-phone';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import { selectSession } from '@/store/session.slice';

import { forgiveWrongPins } from './pin-tries';
import { chooseBiometrics } from './pin.service';

interface BiometricsControl {
  available: boolean;
  enabled: boolean;
  recognise: (prompt: string) => Promise<boolean>;
  choose: (enabled: boolean) => void;
}

export function useBiometrics(): BiometricsControl {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const { biometrics, reportCrash } = usePhone();
  const { usesBiometrics } = usePhoneState(selectSession);
  const [available, setAvailable] = useState(false);

  useEffect(() => {
    biometrics.isAvailable().then(setAvailable, reportCrash);
  }, [biometrics, reportCrash]);

  return {
    available,
    enabled: available && usesBiometrics,
    async recognise(prompt) {
      const recognised = await biometrics.recognise(prompt, t.lock.usePin);
      if (recognised) await dispatch(forgiveWrongPins()).catch(reportCrash);
      return recognised;
    },
    choose: (enabled) => void dispatch(chooseBiometrics(enabled)).catch(reportCrash),
  };
}

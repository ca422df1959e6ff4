import type { Role } from '@pataca/domain';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Panel } from '@/components/layout';
import { ListSwitch } from '@/components/list-item';
import { useTexts } from '@/i18n/use-texts';

import { useBiometrics } from '../use-biometrics';

import { PinChooser } from './pin-chooser';

interface Props {
  owner: Role;
  onChosen: (pin: string, withBiometrics: boolean) => Promise<void>;
  onBack: () => void;
}

export function FirstPinScreen({ owner, onChosen, onBack }: Props): ReactNode {
  const t = useTexts();
  const biometrics = useBiometrics();
  // Off at first: a child's fingerprint is often saved on a guardian's phone.
  const [withBiometrics, setWithBiometrics] = useState(false);

  return (
    <PinChooser
      title={t.lock.title}
      onExit={onBack}
      owner={owner}
      onChosen={(pin) => onChosen(pin, withBiometrics)}
    >
      {biometrics.barredBySharing && (
        <AppText kind="detail" ink="quiet" centred>
          {t.lock.biometricsShared}
        </AppText>
      )}
      {biometrics.available && (
        <Panel>
          <ListSwitch
            emblem={{ icon: 'biometrics', ink: 'accent' }}
            title={t.lock.biometrics}
            detail={t.lock.biometricsDetail}
            on={withBiometrics}
            onFlip={setWithBiometrics}
          />
        </Panel>
      )}
    </PinChooser>
  );
}

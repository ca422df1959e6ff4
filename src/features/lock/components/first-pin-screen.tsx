import type { Role } from '@pataca/domain';
import { useState, type ReactNode } from 'react';

import { Panel } from '@/components/layout';
import { ListSwitch } from '@/components/list-item';
import { Page } from '@/components/page';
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
    <Page title={t.lock.title} exit="back" onExit={onBack}>
      <PinChooser owner={owner} onChosen={(pin) => onChosen(pin, withBiometrics)} />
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
    </Page>
  );
}

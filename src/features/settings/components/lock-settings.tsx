import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Panel } from '@/components/layout';
import { ListAction, ListSwitch } from '@/components/list-item';
import { Sheet } from '@/components/sheet';
import { IdentityCheck } from '@/features/lock/components/identity-check';
import { useBiometrics } from '@/features/lock/use-biometrics';
import { useTexts } from '@/i18n/use-texts';

export function LockSettings({ withPassword }: { withPassword: boolean }): ReactNode {
  const { settings, lock } = useTexts();
  const biometrics = useBiometrics();
  // Biometrics stand in for the PIN, so only who knows the PIN may switch them on.
  const [askingPin, setAskingPin] = useState(false);
  const whyNot = biometrics.barredBySharing ? lock.biometricsShared : settings.noBiometrics;

  function enable(): void {
    setAskingPin(false);
    biometrics.choose(true);
  }

  return (
    <Panel gap="xs">
      <ListSwitch
        emblem={{ icon: 'biometrics', ink: 'accent' }}
        title={lock.biometrics}
        detail={biometrics.available ? lock.biometricsDetail : whyNot}
        on={biometrics.enabled}
        disabled={!biometrics.available}
        onFlip={(on) => (on ? setAskingPin(true) : biometrics.choose(false))}
      />
      <ListAction
        emblem={{ icon: 'keypad', ink: 'accent' }}
        title={settings.changePin}
        onPress={() => router.navigate('/change-pin')}
      />
      {withPassword && (
        <ListAction
          emblem={{ icon: 'key', ink: 'accent' }}
          title={settings.password}
          onPress={() => router.navigate('/password')}
        />
      )}
      {askingPin && (
        <Sheet title={lock.enter} onDismiss={() => setAskingPin(false)}>
          <IdentityCheck onProved={enable} />
        </Sheet>
      )}
    </Panel>
  );
}

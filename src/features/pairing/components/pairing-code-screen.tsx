import { PAIRING_CODE_MINUTES, type Child } from '@pataca/domain';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Awaiting } from '@/components/awaiting';
import { Button } from '@/components/button';
import { Page } from '@/components/page';
import { Sheet } from '@/components/sheet';
import { showToast } from '@/components/toasts';
import { useLeaveSeat } from '@/features/people/use-leave-seat';
import { OnlineButton } from '@/features/sync/components/online-button';
import { goBack, useLeaveWhen } from '@/hooks/go-back';
import { useTexts } from '@/i18n/use-texts';

import { makePairingCode } from '../pairing-commands';
import { useCommandOnOpening } from '../use-command-on-opening';

import { CodePanel, type ShownCode } from './code-panel';

export function PairingCodeScreen({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const leaveSeat = useLeaveSeat();
  const [sharing, setSharing] = useState(false);
  const [shown, setShown] = useState<ShownCode>();
  const { problem, sendAgain } = useCommandOnOpening(makePairingCode(child.id), (reply) =>
    // Counted from now, since the phone's clock may not agree with the server's.
    setShown(
      reply && { code: reply.pairingCode.code, expiresAt: Date.now() + PAIRING_CODE_MINUTES * 60_000 },
    ),
  );

  function regenerate(): void {
    // The old code may be void from now on, even if no reply comes.
    setShown(undefined);
    sendAgain();
  }

  const [fewestDevices, setFewestDevices] = useState(child.deviceCount);
  if (child.deviceCount < fewestDevices) setFewestDevices(child.deviceCount);
  useLeaveWhen(child.deviceCount > fewestDevices, () => {
    showToast({ title: t.pairing.paired(child.firstName) });
    goBack();
  });

  return (
    <Page title={t.pairing.codeTitle} exit="close">
      <AppText centred>{t.pairing.instructions(child.firstName)}</AppText>
      {shown ? (
        <>
          <CodePanel {...shown} child={child} />
          <AppText kind="small" ink="quiet" centred>
            {t.pairing.ifInUse}
          </AppText>
          <OnlineButton look="tonal" icon="retry" label={t.pairing.regenerate} onPress={regenerate} />
          <Button
            look="tonal"
            icon="people"
            label={t.pairing.useThisDevice(child.firstName)}
            onPress={() => setSharing(true)}
          />
          {sharing && (
            <Sheet
              title={t.pairing.useThisDevice(child.firstName)}
              detail={t.pairing.useThisDeviceDetail(child.firstName)}
              onDismiss={() => setSharing(false)}
            >
              <Button label={t.pairing.continue} onPress={() => leaveSeat({ pairingCode: shown.code })} />
            </Sheet>
          )}
        </>
      ) : (
        <Awaiting heights={[340]} problem={problem} onRetry={regenerate} />
      )}
      <Button look="plain" label={t.pairing.later} onPress={goBack} />
    </Page>
  );
}

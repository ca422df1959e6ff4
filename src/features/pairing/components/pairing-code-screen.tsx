import { PAIRING_CODE_MINUTES, type Child } from '@pataca/domain';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Awaiting } from '@/components/awaiting';
import { Button } from '@/components/button';
import { Page } from '@/components/page';
import { showToast } from '@/components/toasts';
import { OnlineButton } from '@/features/sync/components/online-button';
import { goBack } from '@/hooks/go-back';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch } from '@/store/hooks';

import { makePairingCode } from '../pairing.service';

import { CodePanel, type ShownCode } from './code-panel';

export function PairingCodeScreen({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const task = useTask();
  const [shown, setShown] = useState<ShownCode | null>(null);

  const regenerate = (): void =>
    task.run(async () => {
      const { code } = await dispatch(makePairingCode(child.id));
      // Counted from now, since the phone's clock may not agree with the server's.
      setShown({ code, expiresAt: Date.now() + PAIRING_CODE_MINUTES * 60_000 });
    });
  const makeFirstCode = useEffectEvent(regenerate);
  useEffect(() => makeFirstCode(), []);

  const devicesSeen = useRef(child.deviceCount);
  useEffect(() => {
    if (child.deviceCount > devicesSeen.current) {
      showToast({ title: t.pairing.paired(child.firstName) });
      goBack();
    }
    devicesSeen.current = child.deviceCount;
  }, [child.deviceCount, child.firstName, t]);

  return (
    <Page title={t.pairing.codeTitle} exit="close">
      <AppText centred>{t.pairing.instructions(child.firstName)}</AppText>
      {shown ? (
        <>
          <CodePanel {...shown} />
          <OnlineButton
            look="tonal"
            icon="retry"
            label={t.pairing.regenerate}
            busy={task.busy}
            problem={task.problem}
            onPress={regenerate}
          />
        </>
      ) : (
        <Awaiting heights={[340]} problem={task.problem} onRetry={regenerate} />
      )}
      <Button look="plain" label={t.pairing.later} onPress={goBack} />
    </Page>
  );
}

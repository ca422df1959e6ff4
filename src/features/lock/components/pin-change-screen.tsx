import { useState, type ReactNode } from 'react';

import { IconTile } from '@/components/icon-tile';
import { Page } from '@/components/page';
import { showToast } from '@/components/toasts';
import { useLeave } from '@/hooks/go-back';
import { useAppStatus } from '@/hooks/use-app-status';
import { useIsStillIn } from '@/hooks/use-is-still-in';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import { selectIsGuardian } from '@/store/session.slice';

import { choosePin } from '../pin.service';

import { IdentityCheck } from './identity-check';
import { PinChooser } from './pin-chooser';
import { PinHead } from './pin-head';

export function PinChangeScreen(): ReactNode {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const leave = useLeave();
  const isStillIn = useIsStillIn();
  const owner = usePhoneState(selectIsGuardian) ? 'guardian' : 'child';
  const [proved, setProved] = useState(false);
  // Biometrics open the lock too, and must not lead to a keypad that replaces the PIN.
  if (useAppStatus().concealed && proved) setProved(false);

  async function change(pin: string): Promise<void> {
    await dispatch(choosePin(pin));
    if (isStillIn()) showToast({ title: t.settings.pinChanged });
    leave();
  }

  const { enterCurrent, thisPhoneOnly } = t.lock;
  if (proved)
    return <PinChooser title={t.settings.changePin} owner={owner} detail={thisPhoneOnly} onChosen={change} />;
  return (
    <Page title={t.settings.changePin} exit="back" says={[enterCurrent, thisPhoneOnly]}>
      <PinHead
        picture={(size) => <IconTile icon="key" ink="accent" size={size} />}
        title={enterCurrent}
        detail={thisPhoneOnly}
      />
      <IdentityCheck onProved={() => setProved(true)} />
    </Page>
  );
}

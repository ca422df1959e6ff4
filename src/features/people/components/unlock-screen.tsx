import type { Role } from '@pataca/domain';
import { useState, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { CoinMark } from '@/components/coin-mark';
import { Page } from '@/components/page';
import { Avatar } from '@/features/children/components/avatar';
import { ForgotPinSheet } from '@/features/lock/components/forgot-pin-sheet';
import { IdentityCheck } from '@/features/lock/components/identity-check';
import { PinHead } from '@/features/lock/components/pin-head';
import { selectOwnName } from '@/features/session/person';
import { AppStatusContext, useAppStatus } from '@/hooks/use-app-status';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useTexts } from '@/i18n/use-texts';
import { selectOwnAccount } from '@/store/family.selectors';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import { sessionChanged } from '@/store/session.slice';
import { useExpectsOthers } from '@/store/use-household';

import { useLeaveSeat } from '../use-leave-seat';

import { SwitchPersonButton } from './switch-person-button';

/** Lies over the navigator, whose pages draw nothing meanwhile, so a link opened now shows after unlocking. */
export function UnlockScreen({ owner }: { owner: Role }): ReactNode {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const status = useAppStatus();
  const shared = useExpectsOthers();
  const leaveSeat = useLeaveSeat();
  const name = usePhoneState(selectOwnName);
  const child = usePhoneState((state) => (owner === 'child' ? selectOwnAccount(state) : undefined));
  const [forgot, setForgot] = useState(false);
  useHardwareBack(() => (shared ? leaveSeat() : BackHandler.exitApp()));
  // One person's phone may be found by a stranger, and has no need to say whose it is.
  const words = shared && name ? { title: name, detail: t.lock.enter } : { title: t.lock.enter };

  return (
    <View style={StyleSheet.absoluteFill}>
      <AppStatusContext value={{ ...status, concealed: false, offlineNotice: null }}>
        <Page title="" mark={<SwitchPersonButton />} says={[t.lock.enterSpoken, shared && t.people.notYou]}>
          <PinHead
            picture={(size) => (child ? <Avatar child={child} size={size} /> : <CoinMark size={size} />)}
            {...words}
          />
          <IdentityCheck
            prompt={t.lock.unlock}
            promptAtOnce
            onProved={() => dispatch(sessionChanged({ locked: false }))}
          />
          <Button look="plain" label={t.lock.forgot} onPress={() => setForgot(true)} />
          {forgot && <ForgotPinSheet owner={owner} onDismiss={() => setForgot(false)} />}
        </Page>
      </AppStatusContext>
    </View>
  );
}

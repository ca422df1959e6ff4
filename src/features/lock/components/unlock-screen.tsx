import type { Role } from '@pataca/domain';
import { useState, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { CoinMark } from '@/components/coin-mark';
import { Column } from '@/components/layout';
import { Page } from '@/components/page';
import { AppStatusContext, UNLOCKED_STATUS } from '@/hooks/use-app-status';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch } from '@/store/hooks';
import { sessionChanged } from '@/store/session.slice';

import { ForgotPinSheet } from './forgot-pin-sheet';
import { IdentityCheck } from './identity-check';

/** Lies over the navigator, whose pages draw nothing meanwhile, so a link opened now shows after unlocking. */
export function UnlockScreen({ owner }: { owner: Role }): ReactNode {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const [forgot, setForgot] = useState(false);
  useHardwareBack(() => BackHandler.exitApp());

  return (
    <View style={StyleSheet.absoluteFill}>
      <AppStatusContext value={UNLOCKED_STATUS}>
        <Page>
          <Column centred gap="lg" style={styles.head}>
            <CoinMark size={72} />
            <AppText role="heading" kind="title" centred>
              {t.lock.enter}
            </AppText>
          </Column>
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

const styles = StyleSheet.create({ head: { flexGrow: 1, minHeight: 160, justifyContent: 'center' } });

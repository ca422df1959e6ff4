import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ToastClearanceProvider } from '@/components/clear-of-toasts';
import { ToastHost } from '@/components/toasts';
import { lockAfterAbsence } from '@/features/lock/auto-lock';
import { UnlockScreen } from '@/features/lock/components/unlock-screen';
import { keepEndingRetired } from '@/features/session/retired-tokens';
import { AppStatusContext } from '@/hooks/use-app-status';
import { usePhoneState } from '@/store/hooks';
import { selectSession } from '@/store/session.slice';

import { ScreenStack } from './screen-stack';
import { SignedInWork } from './signed-in-work';
import { useHush } from './use-hush';
import { UnreadableNotice } from './unreadable-notice';
import { useOfflineNotice } from './use-offline-notice';
import { useWork } from './use-work';

const WORK_AT_ALL_TIMES = [lockAfterAbsence, keepEndingRetired];

// A native modal would lie above the lock screen and the toasts.
const MODAL = { animation: 'slide_from_bottom' } as const;

/** Decides which routes exist for whoever holds the phone. A link to any other leads to their first screen. */
export function AppFrame(): ReactNode {
  const { role, hasPin, locked } = usePhoneState(selectSession);
  const offlineNotice = useOfflineNotice();
  const owner = hasPin ? role : null;
  useWork(WORK_AT_ALL_TIMES);
  useHush(owner !== null && !locked);

  return (
    <AppStatusContext value={{ forChild: role !== 'guardian', concealed: locked, offlineNotice }}>
      <ToastClearanceProvider>
        <ScreenStack>
          <Stack.Protected guard={owner !== null}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="(family)" />
          </Stack.Protected>
          <Stack.Protected guard={owner === 'guardian'}>
            <Stack.Screen name="(guardian)" />
            <Stack.Screen name="send" options={MODAL} />
          </Stack.Protected>
          <Stack.Protected guard={owner === 'child'}>
            <Stack.Screen name="(child)" />
            <Stack.Screen name="ask" options={MODAL} />
          </Stack.Protected>
          <Stack.Protected guard={role === null}>
            <Stack.Screen name="(welcome)" />
          </Stack.Protected>
          <Stack.Protected guard={role !== null && !hasPin}>
            <Stack.Screen name="set-pin" />
          </Stack.Protected>
        </ScreenStack>
        {owner && <SignedInWork />}
        {owner && !locked && <UnreadableNotice owner={owner} />}
        {owner && locked && <UnlockScreen owner={owner} />}
        <ToastHost key={owner} />
      </ToastClearanceProvider>
    </AppStatusContext>
  );
}

import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ToastClearanceProvider } from '@/components/clear-of-toasts';
import { ToastHost } from '@/components/toasts';
import { UnlockScreen } from '@/features/people/components/unlock-screen';
import { AppStatusContext } from '@/hooks/use-app-status';
import { selectOwnAccount } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';
import { selectSession } from '@/store/session.slice';

import { ScreenStack } from './screen-stack';
import { SignedInWork } from './signed-in-work';
import { UnreadableNotice } from './unreadable-notice';
import { useHush } from './use-hush';
import { useOfflineNotice } from './use-offline-notice';

// A native modal would lie above the lock screen and the toasts.
const MODAL = { animation: 'slide_from_bottom' } as const;

/** Decides which routes exist for whoever holds the phone. A link to any other leads to their first screen. */
export function AppFrame(): ReactNode {
  const { role, hasPin, locked } = usePhoneState(selectSession);
  const offlineNotice = useOfflineNotice();
  const owner = hasPin ? role : null;
  // Until someone is in, whoever holds the device may be a child who cannot read.
  const earlyReader = usePhoneState((state) =>
    role === 'child' ? (selectOwnAccount(state)?.earlyReader ?? true) : role === null,
  );
  useHush(owner !== null && !locked);

  return (
    <AppStatusContext
      value={{ forChild: role !== 'guardian', earlyReader, concealed: locked, offlineNotice }}
    >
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

import type { ReactNode } from 'react';

import { SignInScreen } from '@/features/sign-in/components/sign-in-screen';
import { AppStatusContext, UNLOCKED_STATUS } from '@/hooks/use-app-status';

const FOR_GUARDIAN = { ...UNLOCKED_STATUS, forChild: false };

export default function SignInRoute(): ReactNode {
  return (
    <AppStatusContext value={FOR_GUARDIAN}>
      <SignInScreen />
    </AppStatusContext>
  );
}

import type { ReactNode } from 'react';

import { WhosThereScreen } from '@/features/people/components/whos-there-screen';
import { WelcomeScreen } from '@/features/sign-in/components/welcome-screen';
import { useIsSharedDevice } from '@/store/use-household';

export default function WelcomeRoute(): ReactNode {
  return useIsSharedDevice() ? <WhosThereScreen /> : <WelcomeScreen />;
}

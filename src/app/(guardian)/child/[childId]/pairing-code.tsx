import type { ReactNode } from 'react';

import { ChildRoute } from '@/features/children/components/child-route';
import { PairingCodeScreen } from '@/features/pairing/components/pairing-code-screen';

export default function PairingCode(): ReactNode {
  return <ChildRoute screen={PairingCodeScreen} />;
}

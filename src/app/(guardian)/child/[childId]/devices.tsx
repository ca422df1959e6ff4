import type { ReactNode } from 'react';

import { ChildRoute } from '@/features/children/components/child-route';
import { DevicesScreen } from '@/features/pairing/components/devices-screen';

export default function Devices(): ReactNode {
  return <ChildRoute screen={DevicesScreen} />;
}

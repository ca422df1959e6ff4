import type { ReactNode } from 'react';

import { ChildRoute } from '@/features/children/components/child-route';
import { GuardiansScreen } from '@/features/guardians/components/guardians-screen';

export default function Guardians(): ReactNode {
  return <ChildRoute screen={GuardiansScreen} evenIfClosed />;
}

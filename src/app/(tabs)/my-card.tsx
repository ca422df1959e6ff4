import type { ReactNode } from 'react';

import { MyCardScreen } from '@/features/card/components/my-card-screen';
import { ChildRoute } from '@/features/children/components/child-route';

export default function MyCard(): ReactNode {
  return <ChildRoute screen={MyCardScreen} />;
}

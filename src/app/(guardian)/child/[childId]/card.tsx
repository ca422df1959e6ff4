import type { ReactNode } from 'react';

import { CardControlScreen } from '@/features/card/components/card-control-screen';
import { ChildRoute } from '@/features/children/components/child-route';

export default function CardControl(): ReactNode {
  return <ChildRoute screen={CardControlScreen} />;
}

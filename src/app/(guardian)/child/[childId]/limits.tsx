import type { ReactNode } from 'react';

import { ChildRoute } from '@/features/children/components/child-route';
import { LimitScreen } from '@/features/limits/components/limit-screen';

export default function Limits(): ReactNode {
  return <ChildRoute screen={LimitScreen} />;
}

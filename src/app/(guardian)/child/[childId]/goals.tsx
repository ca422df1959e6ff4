import type { ReactNode } from 'react';

import { ChildRoute } from '@/features/children/components/child-route';
import { GoalsScreen } from '@/features/goals/components/goals-screen';

export default function Goals(): ReactNode {
  return <ChildRoute screen={GoalsScreen} />;
}

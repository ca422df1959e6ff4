import type { ReactNode } from 'react';

import { ChildRoute } from '@/features/children/components/child-route';
import { TasksScreen } from '@/features/tasks/components/tasks-screen';

export default function Tasks(): ReactNode {
  return <ChildRoute screen={TasksScreen} />;
}

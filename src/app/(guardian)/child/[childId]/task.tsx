import type { ReactNode } from 'react';

import { ChildRoute } from '@/features/children/components/child-route';
import { TaskFormScreen } from '@/features/tasks/components/task-form-screen';

export default function TaskForm(): ReactNode {
  return <ChildRoute screen={TaskFormScreen} />;
}

import type { ReactNode } from 'react';

import { ChildRoute } from '@/features/children/components/child-route';
import { StatementScreen } from '@/features/statement/components/statement-screen';

export default function Statement(): ReactNode {
  return <ChildRoute screen={StatementScreen} evenIfClosed />;
}

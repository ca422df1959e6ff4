import type { ReactNode } from 'react';

import { ChildRoute } from '@/features/children/components/child-route';
import { MonthScreen } from '@/features/month/components/month-screen';

export default function Month(): ReactNode {
  return <ChildRoute screen={MonthScreen} evenIfClosed />;
}

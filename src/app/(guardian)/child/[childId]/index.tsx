import type { ReactNode } from 'react';

import { ChildRoute } from '@/features/children/components/child-route';
import { ChildDetailScreen } from '@/features/home/components/child-detail-screen';

export default function ChildDetail(): ReactNode {
  return <ChildRoute screen={ChildDetailScreen} evenIfClosed />;
}

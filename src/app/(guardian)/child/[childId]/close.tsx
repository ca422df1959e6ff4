import type { ReactNode } from 'react';

import { ChildRoute } from '@/features/children/components/child-route';
import { CloseScreen } from '@/features/privacy/components/close-screen';

export default function Close(): ReactNode {
  return <ChildRoute screen={CloseScreen} evenIfClosed />;
}

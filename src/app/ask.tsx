import type { ReactNode } from 'react';

import { ChildRoute } from '@/features/children/components/child-route';
import { AskScreen } from '@/features/requests/components/ask-screen';

export default function Ask(): ReactNode {
  return <ChildRoute screen={AskScreen} />;
}

import type { ReactNode } from 'react';

import { ChildRoute } from '@/features/children/components/child-route';
import { WishScreen } from '@/features/requests/components/ask-screen';

export default function Wish(): ReactNode {
  return <ChildRoute screen={WishScreen} />;
}

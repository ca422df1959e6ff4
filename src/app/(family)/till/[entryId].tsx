import type { ReactNode } from 'react';

import { TillScreen } from '@/features/rescue/components/till-screens';
import { EntryRoute } from '@/features/statement/components/entry-route';

export default function Till(): ReactNode {
  return <EntryRoute screen={TillScreen} />;
}

import type { ReactNode } from 'react';

import { EntryRoute } from '@/features/statement/components/entry-route';
import { EntryScreen } from '@/features/statement/components/entry-screen';

export default function Entry(): ReactNode {
  return <EntryRoute screen={EntryScreen} />;
}

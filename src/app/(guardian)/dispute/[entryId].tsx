import type { ReactNode } from 'react';

import { DisputeScreen } from '@/features/disputes/components/dispute-screen';
import { EntryRoute } from '@/features/statement/components/entry-route';

export default function Dispute(): ReactNode {
  return <EntryRoute screen={DisputeScreen} />;
}

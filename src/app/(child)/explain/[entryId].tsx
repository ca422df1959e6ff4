import type { ReactNode } from 'react';

import { EntryRoute } from '@/features/statement/components/entry-route';
import { ExplainScreen } from '@/features/statement/components/explain-screen';

export default function Explain(): ReactNode {
  return <EntryRoute screen={ExplainScreen} />;
}

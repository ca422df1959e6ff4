import type { ReactNode } from 'react';

import { ChildRoute } from '@/features/children/components/child-route';
import { SearchScreen } from '@/features/search/components/search-screen';

export default function Search(): ReactNode {
  return <ChildRoute screen={SearchScreen} evenIfClosed />;
}

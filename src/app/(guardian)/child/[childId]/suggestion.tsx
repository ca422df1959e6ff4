import type { ReactNode } from 'react';

import { ChildRoute } from '@/features/children/components/child-route';
import { SuggestionScreen } from '@/features/setup/components/suggestion-screen';

export default function Suggestion(): ReactNode {
  return <ChildRoute screen={SuggestionScreen} />;
}

import type { ReactNode } from 'react';

import { ChildEntryScreen } from '@/features/statement/components/child-entry-screen';
import { EntryRoute } from '@/features/statement/components/entry-route';
import { GuardianEntryScreen } from '@/features/statement/components/guardian-entry-screen';
import { usePhoneState } from '@/store/hooks';
import { selectIsGuardian } from '@/store/session.slice';

export default function Entry(): ReactNode {
  return <EntryRoute screen={usePhoneState(selectIsGuardian) ? GuardianEntryScreen : ChildEntryScreen} />;
}

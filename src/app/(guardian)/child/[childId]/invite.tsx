import type { ReactNode } from 'react';

import { ChildRoute } from '@/features/children/components/child-route';
import { InviteScreen } from '@/features/guardians/components/invite-screen';

export default function Invite(): ReactNode {
  return <ChildRoute screen={InviteScreen} />;
}

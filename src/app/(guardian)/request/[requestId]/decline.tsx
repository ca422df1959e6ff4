import type { ReactNode } from 'react';

import { DeclineScreen } from '@/features/requests/components/decline-screen';
import { RequestRoute } from '@/features/requests/components/request-route';

export default function Decline(): ReactNode {
  return <RequestRoute screen={DeclineScreen} />;
}

import type { ReactNode } from 'react';

import { ApproveScreen } from '@/features/requests/components/approve-screen';
import { RequestRoute } from '@/features/requests/components/request-route';

export default function Approve(): ReactNode {
  return <RequestRoute screen={ApproveScreen} />;
}

import type { ReactNode } from 'react';

import { MyRequestsScreen } from '@/features/requests/components/my-requests-screen';

export default function MyRequests(): ReactNode {
  return <MyRequestsScreen exit="back" />;
}

import type { ReactNode } from 'react';

import { ChildRoute } from '@/features/children/components/child-route';
import { TripScreen } from '@/features/restrictions/components/trip-screen';

export default function Trip(): ReactNode {
  return <ChildRoute screen={TripScreen} />;
}

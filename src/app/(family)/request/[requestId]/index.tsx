import type { ReactNode } from 'react';

import { RequestScreen } from '@/features/requests/components/request-screen';
import { REQUEST_SCREENS } from '@/shell/request-screens';

export default function OneRequest(): ReactNode {
  return <RequestScreen screens={REQUEST_SCREENS} />;
}

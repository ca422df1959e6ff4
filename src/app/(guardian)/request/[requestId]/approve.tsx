import type { ReactNode } from 'react';

import { RequestRoute } from '@/features/requests/components/request-route';
import { AnswerScreen } from '@/shell/request-screens';

export default function Approve(): ReactNode {
  return <RequestRoute screen={AnswerScreen} />;
}

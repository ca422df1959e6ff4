import type { ReactNode } from 'react';

import { ChildRoute } from '@/features/children/components/child-route';
import { EditChildScreen } from '@/features/children/components/edit-child-screen';

export default function EditChild(): ReactNode {
  return <ChildRoute screen={EditChildScreen} />;
}

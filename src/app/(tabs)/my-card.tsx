import type { Child } from '@pataca/domain';
import type { ReactNode } from 'react';

import { MyCardScreen } from '@/features/card/components/my-card-screen';
import { ChildRoute } from '@/features/children/components/child-route';
import { LostCardButton } from '@/features/lost-card/components/lost-card-button';

function Screen({ child }: { child: Child }): ReactNode {
  return (
    <MyCardScreen child={child}>
      <LostCardButton child={child} />
    </MyCardScreen>
  );
}

export default function MyCard(): ReactNode {
  return <ChildRoute screen={Screen} />;
}

import type { Child } from '@pataca/domain';
import { useState, type ReactNode } from 'react';

import { Page } from '@/components/page';
import { ChildSwitcher } from '@/features/children/components/child-switcher';
import { NoChildren } from '@/features/children/components/no-children';
import { useTexts } from '@/i18n/use-texts';
import { selectChildren } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';
import { selectIsGuardian } from '@/store/session.slice';

import { StatementList } from './statement-list';

/** The Statement tab of both roles, or with `child` that child's statement pushed over its page. */
export function StatementScreen({ child }: { child?: Child }): ReactNode {
  const t = useTexts();
  const children = usePhoneState(selectChildren);
  const isGuardian = usePhoneState(selectIsGuardian);
  const [chosenId, setChosenId] = useState(child?.id);
  const chosen =
    children.find(({ id }) => id === chosenId) ??
    children.find(({ status }) => status === 'active') ??
    children[0];
  const switcher = isGuardian && chosen && (
    <ChildSwitcher options={children} chosen={chosen} onChoose={setChosenId} />
  );

  return (
    <Page title={t.statement.title} exit={child && 'back'} action={switcher} holdsList={chosen !== undefined}>
      {chosen ? <StatementList key={chosen.id} childId={chosen.id} /> : <NoChildren />}
    </Page>
  );
}

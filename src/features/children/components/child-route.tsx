import type { Child } from '@pataca/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { MissingScreen } from '@/components/missing-screen';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { AwaitingSync } from '@/features/sync/components/awaiting-sync';
import { useLeaveWhen } from '@/hooks/go-back';
import { useTexts } from '@/i18n/use-texts';
import { selectChild, selectOwnAccount } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';
import { selectIsGuardian } from '@/store/session.slice';

interface Props {
  screen: ComponentType<{ child: Child }>;
  /** For a screen that still makes sense once the account is closed. */
  evenIfClosed?: boolean;
}

/** Hands a screen its child: the one that the route names, or on a child's phone that child. */
export function ChildRoute({ screen: Screen, evenIfClosed }: Props): ReactNode {
  const t = useTexts();
  const { childId } = useLocalSearchParams<{ childId?: string }>();
  const child = usePhoneState((state) =>
    selectIsGuardian(state) ? selectChild(state, childId) : selectOwnAccount(state),
  );
  const known = usePhoneState(({ family }) => family.known);
  const isGone = usePhoneState(({ family }) => family.gone.includes(childId ?? ''));
  // Home says what became of the account.
  useLeaveWhen(isGone, () => router.dismissTo('/'));

  if (child?.status === 'closed' && !evenIfClosed) {
    return (
      <Page title={child.firstName} exit="back">
        <Notice text={t.children.closedDetail} />
      </Page>
    );
  }
  if (child) return <Screen key={child.id} child={child} />;
  if (known) return <MissingScreen />;
  return (
    <Page title={t.common.appName} exit={childId ? 'back' : undefined}>
      <AwaitingSync heights={[150, 96, 68]} />
    </Page>
  );
}

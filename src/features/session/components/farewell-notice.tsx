import type { ReactNode } from 'react';

import { Notice } from '@/components/notice';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';
import { selectSession } from '@/store/session.slice';

export function FarewellNotice(): ReactNode {
  const { farewells } = useTexts().signIn;
  const { farewell } = usePhoneState(selectSession);
  if (!farewell) return null;
  const { cause, role } = farewell;
  return cause === 'everywhere' ? (
    <Notice icon="check" text={farewells.everywhere} />
  ) : (
    <Notice icon="signOut" ink="waiting" title={farewells[cause][role]} text={farewells.wayBack[role]} />
  );
}

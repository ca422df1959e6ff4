import type { ReactNode } from 'react';

import { Page } from '@/components/page';
import { Spotlight } from '@/components/spotlight';
import { RoleChoices } from '@/features/sign-in/components/role-choices';
import { useTexts } from '@/i18n/use-texts';

export function AddSomeoneScreen(): ReactNode {
  const { people, signIn } = useTexts();
  return (
    <Page title={people.add} exit="back" says={[people.whoJoins, signIn.childSpoken]}>
      <Spotlight icon="hello" title={people.whoJoins} detail={people.addDetail} />
      <RoleChoices />
    </Page>
  );
}

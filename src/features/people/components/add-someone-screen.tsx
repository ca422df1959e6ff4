import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Drawing } from '@/components/drawing';
import { Column } from '@/components/layout';
import { Page } from '@/components/page';
import { RoleChoices } from '@/features/sign-in/components/role-choices';
import { useIsTallScreen } from '@/hooks/use-is-tall-screen';
import { useTexts } from '@/i18n/use-texts';

export function AddSomeoneScreen(): ReactNode {
  const { people, signIn } = useTexts();
  const tall = useIsTallScreen();
  return (
    <Page title={people.add} exit="back" says={[people.whoJoins, signIn.childSpoken]}>
      <Column centred gap="sm" middle>
        {tall && <Drawing name="hello" size={112} />}
        <AppText role="heading" kind="title" centred>
          {people.whoJoins}
        </AppText>
        <AppText ink="quiet" centred>
          {people.addDetail}
        </AppText>
      </Column>
      <RoleChoices />
    </Page>
  );
}

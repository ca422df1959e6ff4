import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Awaiting } from '@/components/awaiting';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { loadSignIns } from '@/features/session/sign-ins';
import { useFetched } from '@/hooks/use-fetched';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';

import { SignInCard } from './sign-in-card';
import { SignOutOptions } from './sign-out-options';

export function MyPhonesScreen(): ReactNode {
  const { myPhones: words, settings } = useTexts();
  const revision = usePhoneState(({ family }) => family.guardian?.revision);
  const { problem, retry } = useFetched(loadSignIns(), 'sign-ins', revision);
  const list = usePhoneState(({ signIns }) => signIns.list);

  return (
    <Page title={words.title} exit="back">
      {(list.length === 0 || problem) && <Awaiting heights={[96]} problem={problem} onRetry={retry} />}
      {list.map((signIn) => <SignInCard key={signIn.id} signIn={signIn} />).reverse()}
      {list.length > 1 && (
        <Notice icon="shield" text={words.advice}>
          <Button label={settings.password} onPress={() => router.navigate('/password')} />
        </Notice>
      )}
      <SignOutOptions />
    </Page>
  );
}

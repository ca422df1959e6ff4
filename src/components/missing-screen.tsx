import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useTexts } from '@/i18n/use-texts';

import { Button } from './button';
import { Page } from './page';
import { Spotlight } from './spotlight';

export function MissingScreen(): ReactNode {
  const { appName, notFound } = useTexts().common;
  return (
    <Page title={appName} exit="back">
      <Spotlight icon="search" title={notFound.title}>
        <Button icon="home" label={notFound.action} onPress={() => router.dismissTo('/')} />
      </Spotlight>
    </Page>
  );
}

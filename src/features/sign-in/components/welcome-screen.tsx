import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/app-text';
import { CoinMark } from '@/components/coin-mark';
import { Column } from '@/components/layout';
import { Page } from '@/components/page';
import { FarewellNotices } from '@/features/session/components/farewell-notices';
import { useTexts } from '@/i18n/use-texts';

import { RoleChoices } from './role-choices';

export function WelcomeScreen(): ReactNode {
  const t = useTexts();
  const { height } = useWindowDimensions();
  return (
    <Page title="" says={[t.common.appName, t.signIn.childSpoken]}>
      <FarewellNotices />
      <Column centred gap="sm" middle>
        <CoinMark size={height / 8} />
        <AppText role="heading" kind="display">
          {t.common.appName}
        </AppText>
        <AppText ink="quiet" centred>
          {t.signIn.tagline}
        </AppText>
      </Column>
      <RoleChoices />
    </Page>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/app-text';
import { CoinMark } from '@/components/coin-mark';
import { IconTile } from '@/components/icon-tile';
import { Panel, Row } from '@/components/layout';
import { ListAction } from '@/components/list-item';
import { Page } from '@/components/page';
import { CATEGORY_EMBLEMS } from '@/constants/icons';
import { corners, gaps } from '@/constants/tokens';
import { FarewellNotice } from '@/features/session/components/farewell-notice';
import { useTexts } from '@/i18n/use-texts';

const PICTURED = ['snack_bars', 'stationery_books', 'toys_games', 'transport'] as const;

export function WelcomeScreen(): ReactNode {
  const t = useTexts();
  const { height } = useWindowDimensions();
  return (
    <Page>
      <Panel fill="hero" style={styles.hero}>
        <CoinMark size={height / 8} />
        <AppText role="heading" kind="display">
          {t.common.appName}
        </AppText>
        <AppText ink="quiet" centred>
          {t.signIn.tagline}
        </AppText>
        <Row>
          {PICTURED.map((category) => (
            <IconTile key={category} {...CATEGORY_EMBLEMS[category]} />
          ))}
        </Row>
      </Panel>
      <FarewellNotice />
      <Panel>
        <ListAction
          emblem={{ icon: 'guardian', ink: 'accent' }}
          title={t.signIn.guardian}
          detail={t.signIn.guardianDetail}
          onPress={() => router.navigate('/sign-in')}
        />
      </Panel>
      <Panel>
        <ListAction
          emblem={{ icon: 'child', ink: 'orange' }}
          title={t.signIn.child}
          detail={t.signIn.childDetail}
          onPress={() => router.navigate('/pair')}
        />
      </Panel>
    </Page>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: gaps.lg,
    padding: gaps.lg,
    borderRadius: corners.hero,
  },
});

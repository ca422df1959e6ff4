import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { CoinMark } from '@/components/coin-mark';
import { Column, Panel, Row } from '@/components/layout';
import { corners } from '@/constants/tokens';

/** Low, so that the fields under it stay above the keyboard. */
export function SignInHead({ title, detail }: { title: string; detail: string }): ReactNode {
  return (
    <Panel fill="hero" style={styles.hero}>
      <Row gap="lg">
        <CoinMark size={56} />
        <Column grow gap="xs">
          <AppText role="heading" kind="title">
            {title}
          </AppText>
          <AppText kind="small" ink="quiet">
            {detail}
          </AppText>
        </Column>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ hero: { borderRadius: corners.hero } });

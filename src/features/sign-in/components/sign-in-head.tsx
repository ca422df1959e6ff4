import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { CoinMark } from '@/components/coin-mark';
import { Panel, Row } from '@/components/layout';
import { corners } from '@/constants/tokens';

/** Low, so that the fields under it stay above the keyboard. */
export function SignInHead({ title, detail }: { title: string; detail: string }): ReactNode {
  return (
    <Panel gap="sm" fill="hero" style={styles.hero}>
      <Row>
        <CoinMark size={44} />
        <AppText role="heading" kind="title">
          {title}
        </AppText>
      </Row>
      <AppText kind="small" ink="quiet">
        {detail}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({ hero: { borderRadius: corners.hero } });

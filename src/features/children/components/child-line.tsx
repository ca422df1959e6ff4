import type { Child } from '@pataca/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { Column, Row } from '@/components/layout';

import { Avatar } from './avatar';

/** The head of a card about one child: who, a detail and an amount. */
export function ChildLine({
  child,
  detail,
  amount,
}: {
  child: Child;
  detail: string;
  amount?: string;
}): ReactNode {
  return (
    <Row spread>
      <Row style={styles.who}>
        <Avatar child={child} />
        <Column style={styles.words}>
          <AppText kind="heading">{child.firstName}</AppText>
          <AppText kind="detail" ink="quiet">
            {detail}
          </AppText>
        </Column>
      </Row>
      {amount !== undefined && <Amount size="card">{amount}</Amount>}
    </Row>
  );
}

const styles = StyleSheet.create({ who: { flexGrow: 1, maxWidth: '100%' }, words: { flexShrink: 1 } });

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
    <Row>
      <Avatar child={child} />
      <Column grow>
        <Row spread gap="sm">
          <AppText kind="heading" style={styles.name}>
            {child.firstName}
          </AppText>
          {amount !== undefined && <Amount size="card">{amount}</Amount>}
        </Row>
        <AppText kind="detail" ink="quiet">
          {detail}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ name: { maxWidth: '100%' } });

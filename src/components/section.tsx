import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { gaps } from '@/constants/tokens';

import { AppText } from './app-text';
import { Column, Row } from './layout';

interface Props {
  title: string;
  /** At the end of the title's line. */
  aside?: ReactNode;
  children: ReactNode;
}

export function Section({ title, aside, children }: Props): ReactNode {
  return (
    <Column gap="sm" style={styles.section}>
      <Row spread>
        <AppText role="heading" kind="heading">
          {title}
        </AppText>
        {aside}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: gaps.xs } });

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { gaps } from '@/constants/tokens';

import { AppText } from './app-text';
import { Column } from './layout';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm" style={styles.section}>
      <AppText role="heading" kind="heading">
        {title}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: gaps.xs } });

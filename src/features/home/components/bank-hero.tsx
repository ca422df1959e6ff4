import type { Child, Guardian } from '@pataca/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { Panel } from '@/components/layout';
import { corners, gaps } from '@/constants/tokens';
import { useCounting } from '@/hooks/use-counting';
import { useTexts } from '@/i18n/use-texts';

export function BankHero({ guardian, accounts }: { guardian: Guardian; accounts: Child[] }): ReactNode {
  const { home, format } = useTexts();
  const cents = useCounting(guardian.balanceCents);
  const childrenCents = accounts.reduce((sum, child) => sum + child.balanceCents, 0);
  return (
    <Panel accessible fill="hero" gap="xs" style={styles.hero}>
      <AppText kind="eyebrow" ink="quiet">
        {home.bankBalance}
      </AppText>
      <Amount size="hero">{format.money(cents)}</Amount>
      <AppText kind="detail" ink="quiet">
        {home.withChildren(format.money(childrenCents))}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({ hero: { padding: gaps.lg + gaps.xs, borderRadius: corners.hero } });

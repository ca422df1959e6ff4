import type { Child, Guardian } from '@pataca/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { Column, Panel } from '@/components/layout';
import { corners, gaps } from '@/constants/tokens';
import { useBankMoney } from '@/features/transfers/use-bank-money';
import { useCounting } from '@/hooks/use-counting';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import { preferred, selectHidesBankBalance } from '@/store/preferences.slice';

export function BankHero({ guardian, accounts }: { guardian: Guardian; accounts: Child[] }): ReactNode {
  const { home, format } = useTexts();
  const dispatch = usePhoneDispatch();
  const hidden = usePhoneState(selectHidesBankBalance);
  const bankMoney = useBankMoney();
  const cents = useCounting(guardian.balanceCents);
  const childrenCents = accounts.reduce((sum, child) => sum + child.balanceCents, 0);
  return (
    <Panel fill="hero" style={styles.hero}>
      <Column accessible>
        <AppText kind="eyebrow" ink="quiet">
          {home.bankBalance}
        </AppText>
        <Amount size="hero">{bankMoney(cents)}</Amount>
        {accounts.length > 0 && (
          <AppText kind="detail" ink="quiet">
            {home.withChildren(format.money(childrenCents))}
          </AppText>
        )}
      </Column>
      <View style={styles.eye}>
        <IconButton
          icon={hidden ? 'hide' : 'show'}
          label={hidden ? home.showBalance : home.hideBalance}
          onPress={() => dispatch(preferred({ hidesBankBalance: !hidden }))}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: corners.hero },
  eye: { position: 'absolute', top: gaps.xs, right: gaps.xs },
});

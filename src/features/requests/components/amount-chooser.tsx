import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AmountInput } from '@/components/amount-input';
import { AmountKeypad } from '@/components/amount-keypad';
import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { Column, Panel } from '@/components/layout';
import { QuickAmounts } from '@/components/quick-amounts';
import { gaps } from '@/constants/tokens';
import type { FieldBinding } from '@/hooks/use-checked-form';
import { useTexts } from '@/i18n/use-texts';

const QUICK_CENTS = [500, 1000, 2000, 5000];

export function AmountChooser({ error, ...amount }: FieldBinding): ReactNode {
  const t = useTexts();
  const [keypadOpen, setKeypadOpen] = useState(false);

  return (
    <Panel gap="sm">
      <AppText kind="strong" centred>
        {t.requests.howMuch}
      </AppText>
      <AmountInput ownKeypad error={error} onFocus={() => setKeypadOpen(true)} {...amount} />
      <Column style={styles.corner}>
        <IconButton
          icon="keypad"
          label={t.requests.otherAmount}
          ink={keypadOpen ? 'onAccent' : 'accent'}
          fill={keypadOpen ? 'accent' : undefined}
          onPress={() => setKeypadOpen(!keypadOpen)}
        />
      </Column>
      <QuickAmounts options={QUICK_CENTS} fill="background" {...amount} />
      {keypadOpen && <AmountKeypad fill="background" {...amount} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: gaps.xs, right: gaps.xs },
});

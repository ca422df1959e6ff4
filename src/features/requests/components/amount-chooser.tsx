import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { ErrorLine } from '@/components/error-line';
import { IconButton } from '@/components/icon-button';
import { Keypad } from '@/components/keypad';
import { Column, Panel } from '@/components/layout';
import { QuickAmounts } from '@/components/quick-amounts';
import { Touchable } from '@/components/touchable';
import { gaps } from '@/constants/tokens';
import type { FieldBinding } from '@/hooks/use-checked-form';
import { useTexts } from '@/i18n/use-texts';

import { centsOfTyped, DECIMAL_KEY, typedOfCents, withKey, withoutLastKey } from '../reais-keypad';

const QUICK_CENTS = [500, 1000, 2000, 5000];

export function AmountChooser({ value, error, onChangeText }: FieldBinding): ReactNode {
  const t = useTexts();
  const [keypadOpen, setKeypadOpen] = useState(false);
  // The first key after a ready-made amount starts a new one.
  const [byHand, setByHand] = useState(false);
  const cents = centsOfTyped(value);

  function change(typed: string, typedByHand: boolean): void {
    setByHand(typedByHand);
    onChangeText(typed);
  }
  const press = (key: string): void => change(withKey(byHand ? value : '', key), true);

  return (
    <Panel gap="sm">
      <Touchable onPress={() => setKeypadOpen(true)} style={styles.amount}>
        <AppText kind="strong">{t.requests.howMuch}</AppText>
        <Amount size="giant" ink={cents === 0 ? 'quiet' : 'text'}>
          {t.format.money(cents)}
        </Amount>
      </Touchable>
      <Column style={styles.corner}>
        <IconButton
          icon="keypad"
          label={t.requests.otherAmount}
          ink={keypadOpen ? 'onAccent' : 'accent'}
          fill={keypadOpen ? 'accent' : undefined}
          onPress={() => setKeypadOpen(!keypadOpen)}
        />
      </Column>
      {error && <ErrorLine centred>{error}</ErrorLine>}
      <QuickAmounts
        options={QUICK_CENTS}
        chosenCents={cents}
        fill="background"
        onChoose={(quick) => change(typedOfCents(quick), false)}
      />
      {keypadOpen && (
        <Keypad
          fill="background"
          onDigit={press}
          onErase={() => change(withoutLastKey(value), true)}
          extra={{
            label: t.requests.decimalKey,
            face: t.format.decimalKey,
            onPress: () => press(DECIMAL_KEY),
          }}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  amount: { alignItems: 'center', gap: gaps.xs },
  corner: { position: 'absolute', top: gaps.xs, right: gaps.xs },
});

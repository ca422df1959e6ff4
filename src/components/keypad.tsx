import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Glyph } from '@/constants/icons';
import { corners, TOUCH_TARGET, type Ink } from '@/constants/tokens';
import { useIsTallScreen } from '@/hooks/use-is-tall-screen';
import { useTexts } from '@/i18n/use-texts';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Touchable } from './touchable';

const ROOMY_KEY = 62;

export interface KeySpec {
  label: string;
  /** Shown in place of the label, which is then only read aloud. */
  face?: string;
  icon?: Glyph;
  onPress: () => void;
}

interface Props {
  onDigit: (digit: string) => void;
  onErase: () => void;
  /** The key left of the zero. It works even while the others are disabled. */
  extra?: KeySpec;
  disabled?: boolean;
}

export function Keypad({ onDigit, onErase, extra, disabled }: Props): ReactNode {
  const t = useTexts();
  const minHeight = useIsTallScreen() ? ROOMY_KEY : TOUCH_TARGET;
  const isOff = (key: KeySpec): boolean => disabled === true && key !== extra;
  const inkOf = (key: KeySpec): Ink => (isOff(key) ? 'switchOff' : 'text');
  const digits = (row: string): KeySpec[] =>
    Array.from(row, (label) => ({ label, onPress: () => onDigit(label) }));
  const rows = [
    digits('123'),
    digits('456'),
    digits('789'),
    [extra, ...digits('0'), { label: t.common.erase, icon: 'backspace', onPress: onErase } as KeySpec],
  ];

  function press({ onPress }: KeySpec): void {
    void selectionAsync();
    onPress();
  }

  return (
    <Column gap="sm">
      {rows.map((keys, row) => (
        <Row key={row} gap="sm">
          {keys.map((key) =>
            key ? (
              <Touchable
                key={key.label}
                aria-label={key.label}
                fill="card"
                disabled={isOff(key)}
                onPress={() => press(key)}
                style={[styles.key, { minHeight }]}
              >
                {key.icon ? (
                  <Icon name={key.icon} ink={inkOf(key)} />
                ) : (
                  <AppText kind="key" ink={inkOf(key)} maxFontSizeMultiplier={1.3}>
                    {key.face ?? key.label}
                  </AppText>
                )}
              </Touchable>
            ) : (
              <View key="blank" style={styles.key} />
            ),
          )}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ key: { flex: 1, alignItems: 'center', borderRadius: corners.row } });

import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorLine } from '@/components/error-line';
import { Keypad, type KeySpec } from '@/components/keypad';
import { Column, Row } from '@/components/layout';
import { corners } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';

interface Props {
  digits: number;
  onComplete: (pin: string) => Promise<void>;
  message?: string | null;
  disabled?: boolean;
  extra?: KeySpec;
}

export function PinEntry({ digits, onComplete, message, disabled = false, extra }: Props): ReactNode {
  const t = useTexts();
  const { accent } = usePalette();
  const task = useTask();
  // In a ref, so that taps faster than a render lose no digit.
  const pin = useRef('');
  const [count, setCount] = useState(0);

  function type(next: string): void {
    if (next.length > digits) return;
    pin.current = next;
    setCount(next.length);
    if (next.length === digits) task.run(() => onComplete(next).finally(() => type('')));
  }

  return (
    <Column gap="sm">
      <Row accessible role="img" aria-label={t.lock.typed(count, digits)} style={styles.dots}>
        {Array.from({ length: digits }, (_, index) => (
          <View
            key={index}
            style={[styles.dot, { borderColor: accent }, index < count && { backgroundColor: accent }]}
          />
        ))}
      </Row>
      <ErrorLine centred style={styles.message}>
        {task.problem ? t.common.problems[task.problem] : message}
      </ErrorLine>
      <Keypad
        disabled={disabled || task.busy}
        extra={extra}
        onDigit={(digit) => type(pin.current + digit)}
        onErase={() => type(pin.current.slice(0, -1))}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  dots: { justifyContent: 'center', height: 24 },
  dot: { width: 16, height: 16, borderWidth: 2, borderRadius: corners.round },
  message: { minHeight: 20 },
});

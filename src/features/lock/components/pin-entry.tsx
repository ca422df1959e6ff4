import { useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { ErrorLine } from '@/components/error-line';
import { Keypad, type KeySpec } from '@/components/keypad';
import { Column } from '@/components/layout';
import { corners, gaps } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';

import { useShake } from '../use-shake';

interface Props {
  digits: number;
  /** Says whether the digits were accepted. */
  onComplete: (pin: string) => Promise<boolean>;
  message?: string | null;
  disabled?: boolean;
  extra?: KeySpec;
}

export function PinEntry({ digits, onComplete, message, disabled = false, extra }: Props): ReactNode {
  const t = useTexts();
  const { accent } = usePalette();
  const task = useTask();
  // Greying the keys must not hold up what the PIN allows.
  const stillBusy = useDeferredValue(task.busy);
  const [shaking, shake] = useShake();
  // In a ref, so that taps faster than a render lose no digit.
  const pin = useRef('');
  const [count, setCount] = useState(0);

  function hold(next: string): void {
    pin.current = next;
    setCount(next.length);
  }

  function type(next: string): void {
    if (next.length > digits) return;
    hold(next);
    if (next.length === digits)
      task.run(() =>
        onComplete(next)
          .then((accepted) => accepted || shake())
          .finally(() => hold('')),
      );
  }

  return (
    <Column gap="sm" style={styles.pad}>
      <Animated.View
        accessible
        role="img"
        aria-label={t.lock.typed(count, digits)}
        style={[styles.dots, shaking]}
      >
        {Array.from({ length: digits }, (_, index) => (
          <View
            key={index}
            style={[styles.dot, { borderColor: accent }, index < count && { backgroundColor: accent }]}
          />
        ))}
      </Animated.View>
      <ErrorLine centred style={styles.message}>
        {task.problem ? t.common.problems[task.problem] : message}
      </ErrorLine>
      <Keypad
        disabled={disabled || (task.busy && stillBusy)}
        extra={extra}
        onDigit={(digit) => type(pin.current + digit)}
        onErase={() => type(pin.current.slice(0, -1))}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  pad: { alignSelf: 'center', width: '100%', maxWidth: 420 },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: gaps.md },
  dot: { width: 20, height: 20, borderWidth: 2, borderRadius: corners.round },
  message: { minHeight: 20 },
});

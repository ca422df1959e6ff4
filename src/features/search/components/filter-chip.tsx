import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Options, type Option } from '@/components/options';
import { Sheet } from '@/components/sheet';
import { Touchable } from '@/components/touchable';
import { corners, gaps } from '@/constants/tokens';

interface Props<Value> {
  name: string;
  /** The first filters nothing. */
  options: Option<Value>[];
  chosen: Value;
  onChoose: (value: Value) => void;
}

export function FilterChip<Value>({ name, options, chosen, onChoose }: Props<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const active = options.slice(1).find(({ value }) => value === chosen);
  const ink = active ? 'accent' : 'text';
  return (
    <>
      <Touchable
        aria-label={`${name}: ${(active ?? options[0])?.label}`}
        says={active?.label ?? name}
        fill={active ? 'hero' : 'card'}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={styles.chip}
      >
        {active?.emblem && <Icon name={active.emblem.icon} ink={ink} size={20} />}
        <AppText kind="smallStrong" ink={ink}>
          {active?.label ?? name}
        </AppText>
        <Icon name="down" ink={ink} size={18} />
      </Touchable>
      {open && (
        <Sheet title={name} onDismiss={() => setOpen(false)}>
          <Options
            name={name}
            options={options}
            chosen={chosen}
            onChoose={(value) => {
              setOpen(false);
              onChoose(value);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.xs,
    maxWidth: '100%',
    paddingLeft: gaps.md,
    paddingRight: gaps.sm,
    borderRadius: corners.round,
  },
});

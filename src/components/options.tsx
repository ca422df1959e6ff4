import type { ReactNode } from 'react';

import type { Emblem } from '@/constants/icons';

import { AppText } from './app-text';
import { Choice } from './choice';
import { Icon } from './icon';
import { Row } from './layout';

export interface Option<Value> {
  value: Value;
  label: string;
  emblem?: Emblem;
}

interface Props<Value> {
  name: string;
  options: Option<Value>[];
  chosen: Value;
  onChoose: (value: Value) => void;
}

/** Choices that need only a label, in as many rows as they take. */
export function Options<Value>({ name, options, chosen, onChoose }: Props<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={name} gap="sm" wrap>
      {options.map(({ value, label, emblem }) => (
        <Choice key={label} label={label} chosen={value === chosen} onPress={() => onChoose(value)}>
          {emblem && <Icon name={emblem.icon} ink={emblem.ink} />}
          <AppText kind="smallStrong">{label}</AppText>
        </Choice>
      ))}
    </Row>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Emblem } from '@/constants/icons';
import { corners, gaps, type Ink } from '@/constants/tokens';

import { AppText } from './app-text';
import { Choice } from './choice';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { ListItem } from './list-item';
import { Section } from './section';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  emblem?: Emblem;
}

interface Props<Value> {
  name: string;
  options: Option<Value>[];
  chosen: Value;
  onChoose: (value: Value) => void;
}

interface RowProps<Value> extends Props<Value> {
  /** They share the row's whole width. */
  stretched?: boolean;
  fill?: Ink;
}

/** Choices that need only a label, in as many rows as they take. */
export function Options<Value>({
  name,
  options,
  chosen,
  onChoose,
  stretched,
  fill,
}: RowProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={name} gap="sm" wrap>
      {options.map(({ value, label, emblem }) => (
        <Choice
          key={label}
          label={label}
          chosen={value === chosen}
          fill={fill}
          onPress={() => onChoose(value)}
          style={stretched && styles.stretched}
        >
          {emblem && <Icon name={emblem.icon} ink={emblem.ink} />}
          <AppText kind="smallStrong" ink={value === chosen ? 'accent' : 'text'}>
            {label}
          </AppText>
        </Choice>
      ))}
    </Row>
  );
}

/** Choices with a line each, under `name` as their heading. */
export function OptionList<Value>({ name, options, chosen, onChoose }: Props<Value>): ReactNode {
  return (
    <Section title={name}>
      <Column role="radiogroup" aria-label={name} gap="sm">
        {options.map(({ value, label, detail }) => (
          <Choice
            key={label}
            label={detail ? `${label}. ${detail}` : label}
            chosen={value === chosen}
            onPress={() => onChoose(value)}
            style={styles.line}
          >
            <Column grow>
              <ListItem
                title={label}
                detail={detail}
                trailing={value === chosen && <Icon name="check" ink="accent" />}
              />
            </Column>
          </Choice>
        ))}
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({
  stretched: { flexGrow: 1, paddingHorizontal: gaps.xs },
  line: { borderRadius: corners.row, paddingVertical: gaps.sm },
});

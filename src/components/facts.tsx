import type { ReactNode } from 'react';

import { AppText } from './app-text';
import { Panel, Row } from './layout';

export type Fact = readonly [label: string, value: string | false | null | undefined];

/** Labelled values. One with no value is left out. */
export function Facts({ facts }: { facts: Fact[] }): ReactNode {
  return (
    <Panel>
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Row key={label} accessible spread>
            <AppText ink="quiet">{label}</AppText>
            <AppText selectable kind="strong" style={{ maxWidth: '100%' }}>
              {value}
            </AppText>
          </Row>
        ))}
    </Panel>
  );
}

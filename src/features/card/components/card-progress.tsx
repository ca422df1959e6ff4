import type { Card } from '@pataca/domain';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Panel, Row } from '@/components/layout';
import { Meter } from '@/components/meter';
import { useTexts } from '@/i18n/use-texts';

const STEPS: readonly Card['state'][] = ['requested', 'issued', 'active'];

/** Shown until the card has been activated. */
export function CardProgress({ state }: { state: Card['state'] }): ReactNode {
  const names = useTexts().card.state;
  const reached = STEPS.indexOf(state) + 1;
  if (reached === 0 || reached === STEPS.length) return null;
  return (
    <Panel gap="sm">
      <Meter label={names[state]} share={reached / STEPS.length} />
      <Row spread>
        {STEPS.map((step, index) => (
          <AppText
            key={step}
            kind={index < reached ? 'smallStrong' : 'small'}
            ink={index < reached ? 'accent' : 'quiet'}
          >
            {names[step]}
          </AppText>
        ))}
      </Row>
    </Panel>
  );
}

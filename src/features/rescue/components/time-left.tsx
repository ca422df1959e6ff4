import { PASS_MINUTES } from '@pataca/domain';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Drawing } from '@/components/drawing';
import { Column, Row } from '@/components/layout';
import { Meter } from '@/components/meter';
import { useTexts } from '@/i18n/use-texts';

export function TimeLeft({ minutes }: { minutes: number }): ReactNode {
  const label = useTexts().till.minutesLeft(minutes);
  return (
    <Row>
      <Drawing name="waiting" size={36} />
      <Column grow gap="xs">
        <AppText kind="strong">{label}</AppText>
        <Meter label={label} share={minutes / PASS_MINUTES} height={10} />
      </Column>
    </Row>
  );
}

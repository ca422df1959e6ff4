import type { Child } from '@pataca/domain';
import type { ReactNode } from 'react';

import { Panel } from '@/components/layout';
import { ListAction } from '@/components/list-item';
import { useTexts } from '@/i18n/use-texts';

import { limitsOn } from '../describe-limit';
import { openLimits } from '../open-limits';

import { LimitGauge } from './limit-gauge';

export function OverallLimits({ child }: { child: Child }): ReactNode {
  const words = useTexts().limits;
  const limits = limitsOn(child, null);
  return (
    <Panel gap="lg">
      {limits.map((limit) => (
        <LimitGauge
          key={limit.period}
          limit={limit}
          onPress={() => openLimits(child.id, null, limit.period)}
        />
      ))}
      {limits.length === 0 && (
        <ListAction
          emblem={{ icon: 'gauge', ink: 'accent' }}
          title={words.setOverall}
          detail={words.anyPeriod}
          onPress={() => openLimits(child.id, null)}
        />
      )}
    </Panel>
  );
}

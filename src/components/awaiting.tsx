import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ProblemCode } from '@/api/problem';
import { corners } from '@/constants/tokens';
import { useAppStatus } from '@/hooks/use-app-status';
import { usePalette } from '@/hooks/use-palette';
import { useTexts } from '@/i18n/use-texts';

import { Button } from './button';
import { Column } from './layout';
import { ProblemNotice } from './notice';
import { Spotlight } from './spotlight';

interface Props {
  problem?: ProblemCode | null;
  onRetry: () => void;
  /** Of the skeleton's blocks. */
  heights?: number[];
}

/** Stands where data has not come: a skeleton while it loads, and the reason with Retry when it failed. */
export function Awaiting({ problem, onRetry, heights = [68, 68, 68] }: Props): ReactNode {
  const t = useTexts();
  const backgroundColor = usePalette().track;
  const fillsChildsScreen = useAppStatus().forChild && heights.length > 1;
  if (problem) {
    return (
      <Column gap="sm">
        {fillsChildsScreen ? (
          <Spotlight
            icon="trouble"
            ink="waiting"
            title={t.pictures.names.trouble}
            detail={t.common.problems[problem]}
          />
        ) : (
          <ProblemNotice problem={problem} />
        )}
        <Button look="tonal" icon="retry" label={t.common.retry} onPress={onRetry} />
      </Column>
    );
  }
  return (
    <Column role="progressbar" aria-label={t.common.loading} gap="sm">
      {heights.map((height, index) => (
        <View key={index} style={{ height, backgroundColor, borderRadius: corners.card }} />
      ))}
    </Column>
  );
}

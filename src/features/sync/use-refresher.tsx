import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { usePalette } from '@/hooks/use-palette';
import { useTask } from '@/hooks/use-task';
import { usePhoneDispatch } from '@/store/hooks';

import { catchUp } from './catch-up';

export function useRefresher(): ReactElement<RefreshControlProps> {
  const dispatch = usePhoneDispatch();
  const { accent } = usePalette();
  const task = useTask();
  return (
    <RefreshControl
      refreshing={task.busy}
      onRefresh={() => task.run(() => dispatch(catchUp()))}
      tintColor={accent}
      colors={[accent]}
    />
  );
}

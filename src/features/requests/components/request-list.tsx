import type { MoneyRequest } from '@pataca/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Awaiting } from '@/components/awaiting';
import { gaps } from '@/constants/tokens';
import { AwaitingSync } from '@/features/sync/components/awaiting-sync';
import { useRefresher } from '@/features/sync/use-refresher';
import { useOnReconnect } from '@/hooks/use-on-reconnect';
import { useTask } from '@/hooks/use-task';
import { selectReachable } from '@/store/connection.slice';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import type { QueuedItem } from '@/store/outbox.slice';

import { loadOlderRequests } from '../request.service';

import { QueuedRequestCard } from './queued-request-card';
import { RequestCard } from './request-card';

interface Props {
  items: (MoneyRequest | QueuedItem)[];
  empty: ReactElement;
  /** Loads older requests on scroll. */
  withHistory: boolean;
}

/** Not a recycling list, because each card owns an audio player. */
export function RequestList({ items, empty, withHistory }: Props): ReactNode {
  const dispatch = usePhoneDispatch();
  const refresher = useRefresher();
  const reachable = usePhoneState(selectReachable);
  const everSynced = usePhoneState(({ connection }) => connection.syncedAt !== null);
  const task = useTask();
  const [nextBefore, setNextBefore] = useState<number | null>();

  function loadOlder(): void {
    if (withHistory && nextBefore !== null)
      task.run(() => dispatch(loadOlderRequests(nextBefore)).then(setNextBefore));
  }
  useOnReconnect(() => task.problem && loadOlder());

  return (
    <FlatList
      data={items}
      tabIndex={0}
      renderItem={({ item }) =>
        'message' in item ? <QueuedRequestCard item={item} /> : <RequestCard request={item} />
      }
      windowSize={5}
      refreshControl={refresher}
      onEndReached={reachable ? loadOlder : null}
      ListEmptyComponent={everSynced ? empty : <AwaitingSync heights={[160, 160]} />}
      ListFooterComponent={task.problem && <Awaiting problem={task.problem} onRetry={loadOlder} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: gaps.md, paddingHorizontal: gaps.lg, paddingBottom: gaps.lg },
});

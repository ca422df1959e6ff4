import { useCallback, useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { FlatList, StyleSheet, type ViewToken } from 'react-native';

import { Awaiting } from '@/components/awaiting';
import { gaps } from '@/constants/tokens';
import { AwaitingSync } from '@/features/sync/components/awaiting-sync';
import { useRefresher } from '@/features/sync/use-refresher';
import { useOnReconnect } from '@/hooks/use-on-reconnect';
import { useTask } from '@/hooks/use-task';
import { selectReachable } from '@/store/connection.slice';
import { selectFeedStarts } from '@/store/family.selectors';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';

import { loadOlderRequests } from '../request.service';

/** Wholly in view, or filling most of the list, for long enough to be taken in. */
const ON_SCREEN = { viewAreaCoveragePercentThreshold: 80, minimumViewTime: 800 };

interface Props<Item> {
  items: Item[];
  children: (item: Item, onScreen: boolean) => ReactElement;
  empty: ReactElement;
  /** Loads older requests on scroll. */
  withHistory: boolean;
  /** How far it is scrolled. The screen holds this, so that it outlasts the lock. */
  offsetRef: RefObject<number>;
}

/** Not a recycling list, because each card owns an audio player. */
export function RequestList<Item extends { id: string }>({
  items,
  children,
  empty,
  withHistory,
  offsetRef,
}: Props<Item>): ReactNode {
  const dispatch = usePhoneDispatch();
  const refresher = useRefresher();
  const reachable = usePhoneState(selectReachable);
  const everSynced = usePhoneState(({ connection }) => connection.syncedAt !== null);
  const task = useTask();
  // A phone that starts afresh drops its older requests, so paging starts over too.
  const starts = usePhoneState(selectFeedStarts);
  const [paging, setPaging] = useState<{ starts: number; nextBefore: number | null }>();
  const nextBefore = paging?.starts === starts ? paging.nextBefore : undefined;
  const [onScreen, setOnScreen] = useState<string[]>([]);
  const noteOnScreen = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) => setOnScreen(viewableItems.map(({ key }) => key)),
    [],
  );

  function loadOlder(): void {
    if (withHistory && nextBefore !== null)
      task.run(() =>
        dispatch(loadOlderRequests(nextBefore)).then((next) => setPaging({ starts, nextBefore: next })),
      );
  }
  useOnReconnect(() => task.problem && loadOlder());

  // The list grows a few cards at a time, so it may take several steps to get back to its place.
  const list = useRef<FlatList<Item>>(null);
  const placed = useRef(false);
  function noteOffset(offset: number): void {
    placed.current ||= offset >= Math.floor(offsetRef.current);
    if (placed.current) offsetRef.current = offset;
  }

  return (
    <FlatList
      ref={list}
      onScroll={({ nativeEvent }) => noteOffset(nativeEvent.contentOffset.y)}
      onScrollBeginDrag={() => (placed.current = true)}
      onContentSizeChange={() =>
        placed.current || list.current?.scrollToOffset({ offset: offsetRef.current, animated: false })
      }
      data={items}
      tabIndex={0}
      renderItem={({ item }) => children(item, onScreen.includes(item.id))}
      viewabilityConfig={ON_SCREEN}
      onViewableItemsChanged={noteOnScreen}
      initialNumToRender={6}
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

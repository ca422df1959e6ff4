import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';

import type { StatementLine } from './day-lines';

export interface ReadingPlace extends Pick<FlashListProps<StatementLine>, 'onScroll' | 'onLoad'> {
  ref: RefObject<FlashListRef<StatementLine> | null>;
}

/**
 * Props that return the statement to the line being read, whatever arrived above it meanwhile.
 * Call it outside the Page, since the lock takes away all that is inside.
 */
export function useReadingPlace(childId: string | undefined): ReadingPlace {
  const ref = useRef<FlashListRef<StatementLine>>(null);
  const place = useRef<{ childId?: string; lineId?: string; viewOffset: number }>(null);
  const away = useRef(false);
  const focused = useIsFocused();

  function remember(): void {
    const list = ref.current;
    if (!list || away.current) return;
    const index = Math.max(0, list.getFirstVisibleIndex());
    place.current = {
      childId,
      lineId: list.props.data?.[index]?.id,
      viewOffset: list.getAbsoluteLastScrollOffset() - (list.getLayout(index)?.y ?? 0),
    };
  }

  async function restore(): Promise<void> {
    const [list, last] = [ref.current, place.current];
    const index = list?.props.data?.findIndex(({ id }) => id === last?.lineId) ?? -1;
    if (last && last.childId === childId && index >= 0)
      await list?.scrollToIndex({ index, viewOffset: last.viewOffset, animated: false });
    away.current = false;
  }

  // A list that was hidden behind another screen has to lay itself out again first.
  const onReturn = useEffectEvent(() => away.current && void restore());
  useEffect(() => {
    if (!focused) return;
    const frame = requestAnimationFrame(onReturn);
    return () => {
      cancelAnimationFrame(frame);
      away.current = true;
    };
  }, [focused]);

  return { ref, onScroll: remember, onLoad: () => void restore() };
}

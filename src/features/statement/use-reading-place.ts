import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type RefObject } from 'react';

import type { StatementLine } from './day-lines';

export interface ReadingPlace extends Pick<
  FlashListProps<StatementLine>,
  'onScroll' | 'onLoad' | 'onCommitLayoutEffect'
> {
  ref: RefObject<FlashListRef<StatementLine> | null>;
}

/**
 * Props that return the statement to the line being read, whatever arrived above it meanwhile.
 * A new `subject` starts at the top. Call it outside the Page, since the lock takes away all that is inside.
 */
export function useReadingPlace(subject: string | undefined): ReadingPlace {
  const ref = useRef<FlashListRef<StatementLine>>(null);
  const place = useRef<{ subject?: string; lineId?: string; viewOffset: number }>(null);
  const reader = useRef<'here' | 'away' | 'returning'>('here');
  const focused = useIsFocused();

  useEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);

  function remember(): void {
    const list = ref.current;
    if (!list || !focused || reader.current !== 'here') return;
    const index = Math.max(0, list.getFirstVisibleIndex());
    place.current = {
      subject,
      lineId: list.props.data?.[index]?.id,
      viewOffset: list.getAbsoluteLastScrollOffset() - (list.getLayout(index)?.y ?? 0),
    };
  }

  async function restore(list: FlashListRef<StatementLine>): Promise<void> {
    const last = place.current;
    const index = list.props.data?.findIndex(({ id }) => id === last?.lineId) ?? -1;
    reader.current = 'returning';
    if (last && last.subject === subject && index >= 0)
      await list.scrollToIndex({ index, viewOffset: last.viewOffset, animated: false });
    if (reader.current === 'returning') reader.current = 'here';
  }

  /** A list hidden behind another screen may have no size, and is laid out again on its return. */
  function onLaidOut(): void {
    const list = ref.current;
    if (!focused || !list?.getWindowSize().height) reader.current = 'away';
    else if (reader.current === 'away') void restore(list);
  }

  return {
    ref,
    onScroll: remember,
    onCommitLayoutEffect: onLaidOut,
    onLoad() {
      reader.current = 'away';
      onLaidOut();
    },
  };
}

import { addEventListener, getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { usePhoneState } from '@/store/hooks';
import { selectSession } from '@/store/session.slice';

const requestIdIn = (url: string | null): string | undefined => url?.match(/\/request\/([\da-f-]{36})$/)?.[1];

/** The router follows a mail's link only for whoever is in. On a shared device this keeps it until a guardian is. */
export function useMailedLink(): void {
  const { role, hasPin, locked } = usePhoneState(selectSession);
  const guardianIsIn = role === 'guardian' && hasPin;
  const [openedWith] = useState(getLinkingURL);
  const waiting = useRef<string>(undefined);
  const keep = useEffectEvent((url: string | null) => {
    if (!guardianIsIn) waiting.current = requestIdIn(url) ?? waiting.current;
  });

  useEffect(() => {
    keep(openedWith);
    const subscription = addEventListener('url', ({ url }) => keep(url));
    return () => subscription.remove();
  }, [openedWith]);
  useEffect(() => {
    if (!guardianIsIn || locked || !waiting.current) return;
    router.navigate(`/request/${waiting.current}`);
    waiting.current = undefined;
  }, [guardianIsIn, locked]);
}

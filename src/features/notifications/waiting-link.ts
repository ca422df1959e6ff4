import { addEventListener, getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { pushTopicSchema, type PushTopic } from '@/device/push.adapter';
import { usePhone } from '@/device/use-phone';
import { selectEntry } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';
import type { PhoneState } from '@/store/root-reducer';
import { selectIsUnlocked } from '@/store/session.slice';
import { useIsSharedDevice } from '@/store/use-household';

import { screenAbout } from './news';

interface Link {
  topic: PushTopic;
  /** Only guardians get mail. A notification doesn't say whose it is. */
  from: 'mail' | 'push';
}

function linkIn(url: string | null): Link | null {
  const [, about, id] = /\/(request|entry)\/([^/?#]+)/.exec(url ?? '') ?? [];
  const topic = pushTopicSchema.safeParse({ about, requestId: id, entryId: id }).data;
  return topic ? { topic, from: 'mail' } : null;
}

function isForWhoIsIn({ topic, from }: Link, state: PhoneState): boolean {
  const { role } = state.session;
  if (!selectIsUnlocked(state)) return false;
  if (role === 'guardian' || from === 'mail') return role === 'guardian';
  return topic.about === 'entry'
    ? selectEntry(state, topic.entryId) !== undefined
    : state.family.requests.some(({ id }) => id === topic.requestId);
}

/** Keeps a link or a notification that opened the app while its person was not in, and follows it once they are. */
export function WaitingLink(): null {
  const { alerts } = usePhone();
  const shared = useIsSharedDevice();
  // The router then follows a mail's link by itself.
  const guardianIsIn = usePhoneState(({ session }) => session.role === 'guardian' && session.hasPin);
  const [link, setLink] = useState(() => (guardianIsIn ? null : linkIn(getLinkingURL())));
  const due = usePhoneState((state) => (link && isForWhoIsIn(link, state) ? link : null));
  const followed = useRef<Link>(null);

  const onUrl = useEffectEvent((url: string) => {
    if (!guardianIsIn) setLink((earlier) => linkIn(url) ?? earlier);
  });
  useEffect(() => {
    const subscription = addEventListener('url', ({ url }) => onUrl(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!shared) return;
    const gateway = alerts.openGateway(() => Promise.resolve());
    return gateway.onMessage(({ topic, tapped }) => tapped && setLink({ topic, from: 'push' }));
  }, [alerts, shared]);

  useEffect(() => {
    if (!due || due === followed.current) return;
    followed.current = due;
    router.navigate(screenAbout(due.topic));
  }, [due]);
  return null;
}

import type { Changes } from '@pataca/domain';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { showToast } from '@/components/toasts';
import type { PushMessage } from '@/device/push.adapter';
import type { StopWatching } from '@/device/signals.adapter';
import { usePhone } from '@/device/use-phone';
import { selectUnexplainedCount } from '@/features/explanations/explanation.selectors';
import { catchUp } from '@/features/sync/catch-up';
import { useTexts } from '@/i18n/use-texts';
import { selectOwnAccount, selectPendingCount } from '@/store/family.selectors';
import { changesReceived } from '@/store/family.slice';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import { itemMarked, selectQueue, type QueuedItem } from '@/store/outbox.slice';
import type { Thunk } from '@/store/phone-store';
import type { PhoneState } from '@/store/root-reducer';
import { selectIsGuardian, selectSession } from '@/store/session.slice';
import { useIsSharedDevice } from '@/store/use-household';

import { newsIn, screenAbout, type News } from './news';

function watchChanges(listener: (changes: Changes, before: PhoneState) => void): Thunk<StopWatching> {
  return (_dispatch, _getState, { listeners }) =>
    listeners.startListening({
      actionCreator: changesReceived,
      effect: ({ payload }, store) => listener(payload, store.getOriginalState()),
    });
}

function watchRefusals(listener: (item: QueuedItem) => void): Thunk<StopWatching> {
  return (_dispatch, getState, { listeners }) =>
    listeners.startListening({
      actionCreator: itemMarked,
      effect: ({ payload }) =>
        selectQueue(getState())
          .filter(({ id }) => payload.refusal && id === payload.id)
          .forEach(listener),
    });
}

function watchPushes(channelName: string, listener: (message: PushMessage) => void): Thunk<StopWatching> {
  return (_dispatch, _getState, { api, phone: { alerts } }) => {
    const gateway = alerts.openGateway(api.savePushToken);
    alerts
      .pushToken(channelName)
      .then((token) => (token === null ? undefined : gateway.register(token)))
      // Without a token the in-app badges do the job, and the next launch tries again.
      .catch(() => undefined);
    return gateway.onMessage(listener);
  };
}

/** Toasts what arrives, keeps the icon's count, and follows a tapped notification. */
export function useNews(): void {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const { alerts, reportCrash } = usePhone();
  const { locked } = usePhoneState(selectSession);
  // The icon and the system's notifications belong to the whole device, so they can be no one person's.
  const shared = useIsSharedDevice();
  const count = usePhoneState((state) =>
    selectIsGuardian(state)
      ? selectPendingCount(state)
      : selectUnexplainedCount(state, selectOwnAccount(state)),
  );

  function tell(news: News | null): void {
    if (news && !locked) showToast({ ...news, onPress: () => router.navigate(news.href) });
  }
  const onChanges = useEffectEvent((changes: Changes, before: PhoneState) =>
    tell(newsIn(changes, before, t)),
  );
  const onPush = useEffectEvent(({ topic, tapped }: PushMessage) => {
    const href = screenAbout(topic);
    void dispatch(catchUp());
    if (tapped) router.navigate(href);
    else tell({ icon: 'info', title: t.notifications.news[topic.about], href });
  });
  const onRefusal = useEffectEvent(({ id, message }: QueuedItem) =>
    tell({
      icon: 'alert',
      title: t.outbox.refused.item,
      href: message.kind === 'request' ? `/request/${id}` : `/entry/${message.entryId}`,
    }),
  );

  useEffect(() => dispatch(watchRefusals((item) => onRefusal(item))), [dispatch]);
  useEffect(() => dispatch(watchChanges((changes, before) => onChanges(changes, before))), [dispatch]);
  useEffect(
    () => (shared ? undefined : dispatch(watchPushes(t.notifications.channel, (message) => onPush(message)))),
    [dispatch, shared, t.notifications.channel],
  );
  useEffect(
    () => void alerts.setIconBadge(shared ? 0 : count).catch(reportCrash),
    [alerts, count, shared, reportCrash],
  );
  useEffect(() => () => void alerts.setIconBadge(0).catch(reportCrash), [alerts, reportCrash]);
}

import { router, useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { shallowEqual } from 'react-redux';

import { showToast } from '@/components/toasts';
import { useAppStatus } from '@/hooks/use-app-status';
import { useIsInFront } from '@/hooks/use-is-in-front';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import { newsSeen } from '@/store/seen.slice';

import { selectTillNews, type TillNews } from '../till-news';

/** Here a child may be recording, aiming the camera, counting coins or typing a PIN with no draft kept. */
const FORMS = ['ask', 'wish', 'explain', 'task', 'save', 'withdraw', 'change-pin'];

/** Brings the till screen up by itself. Over a form it shows a banner, and waits until the form is left. */
export function TillWatch(): null {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const segments: string[] = useSegments();
  const [inFront, { concealed }] = [useIsInFront(), useAppStatus()];
  const news = usePhoneState(
    (state) => (inFront && !concealed ? selectTillNews(state, new Date()) : null),
    shallowEqual,
  );
  const hasDraft = usePhoneState(({ drafts }) => Object.keys(drafts).length > 0);
  const inAForm = FORMS.some((form) => segments.includes(form)) || (hasDraft && segments[0] !== '(tabs)');

  const open = useEffectEvent(({ key, entryId }: TillNews) => {
    dispatch(newsSeen([key]));
    if (segments.includes('till')) router.setParams({ entryId });
    else router.push(`/till/${entryId}`);
  });
  const tell = useEffectEvent(({ canRetry, entryId }: TillNews) =>
    showToast({
      ...(canRetry
        ? { icon: 'card', title: t.till.tryAgain }
        : { icon: 'no', title: t.statement.notThisTime, detail: t.statement.moneyIsSafe }),
      onPress: () => router.push(`/till/${entryId}`),
    }),
  );
  const waits = inAForm && !segments.includes('till');
  useEffect(() => {
    if (news && waits) tell(news);
    else if (news) open(news);
  }, [news, waits]);
  return null;
}

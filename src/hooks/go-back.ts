import { router, useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** A screen opened by a link has nothing behind it, so it leads Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** For moving on after a reply, which may come when the user is already somewhere else. */
export function useLeave<Given extends unknown[] = []>(
  navigate: (...given: Given) => void = goBack,
): (...given: Given) => void {
  const navigation = useNavigation();
  return (...given) => {
    if (navigation.isFocused()) navigate(...given);
  };
}

/** Leaves a screen whose job is over: at once, or when whatever covers it has gone. */
export function useLeaveWhen(isOver: boolean, navigate: () => void = goBack): void {
  const due = useIsFocused() && isOver;
  const leave = useEffectEvent(navigate);
  useEffect(() => {
    if (due) leave();
  }, [due]);
}

import { router, useNavigation } from 'expo-router';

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

import { useIsFocused } from 'expo-router';

import { useAppStatus } from './use-app-status';
import { useIsInFront } from './use-is-in-front';

/** Whether this screen is before the user's eyes: on top, in an open app, and unlocked. */
export function useIsLookedAt(): boolean {
  const [focused, inFront, { concealed }] = [useIsFocused(), useIsInFront(), useAppStatus()];
  return focused && inFront && !concealed;
}

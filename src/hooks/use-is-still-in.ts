import { useStore } from 'react-redux';

import type { PhoneState } from '@/store/root-reducer';
import { selectIsUnlocked } from '@/store/session.slice';

/**
 * Whether the person who opened this screen still has the app unlocked. Ask before telling of work that may
 * outlast the screen, since the device may be in someone else's hands by then.
 */
export function useIsStillIn(): () => boolean {
  const store = useStore<PhoneState>();
  return () => selectIsUnlocked(store.getState());
}

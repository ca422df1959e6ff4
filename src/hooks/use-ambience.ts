import { createContext, use } from 'react';

/** What shared components need to know of the app's state, without knowing any feature. */
interface Ambience {
  forChild: boolean;
  /** The app is locked, so pages draw nothing. */
  concealed: boolean;
  offlineNotice: string | null;
}

export const OPEN_AMBIENCE: Ambience = { forChild: true, concealed: false, offlineNotice: null };
export const AmbienceContext = createContext(OPEN_AMBIENCE);

export function useAmbience(): Ambience {
  return use(AmbienceContext);
}

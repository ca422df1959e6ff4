import { createContext, use } from 'react';

/** What shared components need to know of the app's state, without knowing any feature. */
interface AppStatus {
  forChild: boolean;
  /** The child may not read yet, so screens can speak and money is also drawn. */
  earlyReader?: boolean;
  /** The app is locked, so pages draw nothing. */
  concealed: boolean;
  offlineNotice: string | null;
}

export const UNLOCKED_STATUS: AppStatus = { forChild: true, concealed: false, offlineNotice: null };
export const AppStatusContext = createContext(UNLOCKED_STATUS);

export function useAppStatus(): AppStatus {
  return use(AppStatusContext);
}

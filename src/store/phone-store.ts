import {
  configureStore,
  createListenerMiddleware,
  isAnyOf,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { PatacaApi } from '@/api/pataca-api';
import type { Phone } from '@/device/phone';

import { removeErasedFiles } from './erased-files';
import { childForgotten } from './family.slice';
import type { Household } from './household';
import { loadState, removeAsides, stateSaver, type SaveState } from './persistence';
import { rootReducer, type PhoneState } from './root-reducer';
import { sessionEnded } from './session.slice';
import { sharedRuns, type SharedRuns } from './shared-runs';

/** Gathers a burst of changes into one write, after the screen has shown them. */
const SAVE_DELAY_MS = 200;

interface ThunkTools {
  api: PatacaApi;
  phone: Phone;
  /** The device's other seats. Only signing in and out has business with them. */
  household: Household;
  save: SaveState;
  catchUps: SharedRuns<boolean>;
  listeners: ReturnType<typeof createListenerMiddleware<PhoneState>>;
}

export type Thunk<Result = Promise<void>> = ThunkAction<Result, PhoneState, ThunkTools, UnknownAction>;
export type PhoneDispatch = ThunkDispatch<PhoneState, ThunkTools, UnknownAction>;
export type PhoneStore = Store<PhoneState> & { dispatch: PhoneDispatch };

export async function createPhoneStore(
  phone: Phone,
  api: PatacaApi,
  household: Household,
): Promise<PhoneStore> {
  const listeners = createListenerMiddleware<PhoneState>();
  const save = stateSaver(phone.storage, () => store.getState());
  const store: PhoneStore = configureStore({
    reducer: rootReducer,
    preloadedState: await loadState(phone),
    devTools: false,
    middleware: (defaults) =>
      // The two checks walk a whole statement on every action.
      defaults({
        thunk: { extraArgument: { api, phone, household, save, listeners, catchUps: sharedRuns<boolean>() } },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(listeners.middleware),
  });

  listeners.startListening({
    matcher: isAnyOf(sessionEnded, childForgotten),
    effect: () => removeAsides(phone.storage).catch(phone.reportCrash),
  });
  listeners.startListening({
    predicate: (_action, after, before) => after.family.erasures > before.family.erasures,
    effect: () => store.dispatch(removeErasedFiles()).catch(phone.reportCrash),
  });

  let saveIsDue = false;
  store.subscribe(() => {
    if (saveIsDue) return;
    saveIsDue = true;
    setTimeout(() => {
      saveIsDue = false;
      save().catch(phone.reportCrash);
    }, SAVE_DELAY_MS);
  });
  return store;
}

import { LANGUAGES } from '@pataca/domain';
import { isAnyOf } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { z } from 'zod';

import { problemOf } from '@/api/problem';
import type { StopWatching } from '@/device/signals.adapter';
import { synced } from '@/store/connection.slice';
import { languageChanged, selectLanguage } from '@/store/language.slice';
import type { Thunk } from '@/store/phone-store';
import { selectIsGuardian } from '@/store/session.slice';
import { storedValue } from '@/store/stored-value';

/** The choice in Settings that the server last acknowledged, or `unsure` while another may have reached it. */
const storedToldChoice = storedValue('mail-language', z.enum([...LANGUAGES, 'unsure']).nullable());

function tellChoice(): Thunk {
  return async (_dispatch, getState, { api, phone, save }) => {
    const state = getState();
    const { chosen } = state.language;
    if (!selectIsGuardian(state) || chosen === (await storedToldChoice.read(phone.storage))) return;
    await save('language');
    await storedToldChoice.write(phone.storage, 'unsure');
    await api.setLanguage(selectLanguage(state));
    await storedToldChoice.write(phone.storage, chosen);
  };
}

/** Tells the server of each choice of language, at once or at the next sync, so that mail follows it. */
export function keepMailLanguage(): Thunk<StopWatching> {
  return (dispatch, _getState, { listeners, phone }) => {
    const inTurn = pLimit(1);
    return listeners.startListening({
      matcher: isAnyOf(languageChanged, synced),
      effect: () =>
        inTurn(() => dispatch(tellChoice())).catch((error: unknown) => {
          if (problemOf(error) === 'on_phone') phone.reportCrash(error);
        }),
    });
  };
}

import { combineSlices } from '@reduxjs/toolkit';

import { commandsSlice } from './commands.slice';
import { connectionSlice } from './connection.slice';
import { draftsSlice } from './drafts.slice';
import { familySlice } from './family.slice';
import { languageSlice } from './language.slice';
import { outboxSlice } from './outbox.slice';
import { preferencesSlice } from './preferences.slice';
import { seenSlice } from './seen.slice';
import { sessionSlice } from './session.slice';
import { signInsSlice } from './sign-ins.slice';
import { transfersSlice } from './transfers.slice';
import { unreadableSlice } from './unreadable.slice';

export const rootReducer = combineSlices(
  sessionSlice,
  languageSlice,
  preferencesSlice,
  connectionSlice,
  familySlice,
  signInsSlice,
  outboxSlice,
  draftsSlice,
  seenSlice,
  transfersSlice,
  commandsSlice,
  unreadableSlice,
);
export type PhoneState = ReturnType<typeof rootReducer>;

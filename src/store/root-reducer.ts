import { combineSlices } from '@reduxjs/toolkit';

import { connectionSlice } from './connection.slice';
import { familySlice } from './family.slice';
import { languageSlice } from './language.slice';
import { outboxSlice } from './outbox.slice';
import { sessionSlice } from './session.slice';
import { transfersSlice } from './transfers.slice';
import { unreadableSlice } from './unreadable.slice';

export const rootReducer = combineSlices(
  sessionSlice,
  languageSlice,
  connectionSlice,
  familySlice,
  outboxSlice,
  transfersSlice,
  unreadableSlice,
);
export type PhoneState = ReturnType<typeof rootReducer>;

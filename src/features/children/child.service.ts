import type { Child, ChildEditInput, NewChildInput } from '@pataca/domain';

import type { PatacaApi } from '@/api/pataca-api';
import { received } from '@/store/family.slice';
import type { Thunk } from '@/store/phone-store';

function changingChild(call: (api: PatacaApi) => Promise<{ child: Child }>): Thunk {
  return async (dispatch, _getState, { api }) => {
    dispatch(received({ children: [(await call(api)).child] }));
  };
}

export const addChild = (input: NewChildInput): Thunk => changingChild((api) => api.addChild(input));
export const editChild = (id: string, edits: ChildEditInput): Thunk =>
  changingChild((api) => api.editChild(id, edits));
export const closeChild = (id: string, pinHash: string): Thunk =>
  changingChild((api) => api.closeChild(id, pinHash));

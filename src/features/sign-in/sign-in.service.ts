import { keepQueueOnlyFor } from '@/features/outbox/outbox.service';
import { beginSession } from '@/features/session/session.service';
import type { Thunk } from '@/store/phone-store';

export function mailSignInCode(email: string): Thunk {
  return (_dispatch, _getState, { api }) => api.mailCode(email);
}

export function signIn(email: string, proof: { password: string } | { code: string }): Thunk {
  return async (dispatch, _getState, { api }) => {
    const { token } = await ('password' in proof
      ? api.login(email, proof.password)
      : api.verifyCode(email, proof.code));
    await dispatch(keepQueueOnlyFor(null));
    await dispatch(beginSession('guardian', token));
  };
}

export function changePassword(password: string, pinHash: string): Thunk {
  return (_dispatch, _getState, { api }) => api.setPassword(password, pinHash);
}

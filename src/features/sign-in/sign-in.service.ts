import { SIGN_IN_CODE_MINUTES, SIGN_IN_CODE_TRIES } from '@pataca/domain';

import { mayHaveArrived, problemOf, type ProblemCode } from '@/api/problem';
import type { Thunk } from '@/store/phone-store';
import { sessionChanged, type MailedCode } from '@/store/session.slice';

import { admit } from './admit';

const newCode = (email: string, mailing: MailedCode['mailing']): MailedCode => ({
  email,
  mailing,
  askedAt: Date.now(),
  wrongTries: 0,
});

/** Never repeats the call by itself, since a second code would void one that is already on its way. */
export function mailSignInCode(email: string): Thunk<Promise<MailedCode['mailing']>> {
  return async (dispatch, _getState, { api }) => {
    const mailing = await api.mailCode(email).then(
      () => 'sent' as const,
      (error: unknown) => {
        if (!mayHaveArrived(problemOf(error))) throw error;
        return 'unconfirmed' as const;
      },
    );
    dispatch(sessionChanged({ mailedCode: newCode(email, mailing) }));
    return mailing;
  };
}

function afterFailedTry(known: MailedCode, code: string, problem: ProblemCode): MailedCode {
  if (mayHaveArrived(problem)) return { ...known, unanswered: code };
  if (problem !== 'code_invalid' && problem !== 'code_expired') return known;
  if (problem === 'code_expired' || Date.now() - known.askedAt >= SIGN_IN_CODE_MINUTES * 60_000)
    return { ...known, spentBy: 'time' };
  const wrongTries = known.wrongTries + 1;
  if (wrongTries >= SIGN_IN_CODE_TRIES) return { ...known, wrongTries, spentBy: 'tries' };
  return { ...known, wrongTries, spentBy: code === known.unanswered ? 'lostReply' : undefined };
}

export function signInWithPassword(email: string, password: string): Thunk {
  return async (dispatch, _getState, { api, phone }) =>
    dispatch(admit(await api.login(email, password, phone.modelName)));
}

export function signInWithCode(email: string, code: string): Thunk {
  return async (dispatch, getState, { api, phone }) => {
    const signIn = await api.verifyCode(email, code, phone.modelName).catch((error: unknown) => {
      const { mailedCode } = getState().session;
      const known = mailedCode?.email === email ? mailedCode : newCode(email, 'earlier');
      dispatch(sessionChanged({ mailedCode: afterFailedTry(known, code, problemOf(error)) }));
      throw error;
    });
    await dispatch(admit(signIn));
  };
}

import pLimit from 'p-limit';

import { PatacaApi } from '@/api/pataca-api';
import { isFinalRefusal, problemOf } from '@/api/problem';
import { createTransport } from '@/api/transport';
import type { Phone } from '@/device/phone';
import type { StopWatching } from '@/device/signals.adapter';
import { selectLanguage } from '@/store/language.slice';
import type { Thunk } from '@/store/phone-store';

import { storedRetiredTokens } from './credentials';

const RETRY_MS = 60_000;
const inTurn = pLimit(1);

function amendRetired({ secrets }: Phone, amend: (tokens: string[]) => string[]): Promise<void> {
  return inTurn(async () => {
    const tokens = amend((await storedRetiredTokens.read(secrets)) ?? []);
    await (tokens.length > 0
      ? storedRetiredTokens.write(secrets, tokens)
      : storedRetiredTokens.remove(secrets));
  });
}

/** Says whether that is settled. It has a transport of its own, since someone else may have signed in by now. */
function endOnServer(token: string): Thunk<Promise<boolean>> {
  return (_dispatch, getState, { phone }) => {
    const transport = createTransport(phone.apiUrl, {
      language: () => selectLanguage(getState()),
      onReachable: () => undefined,
      onDeadToken: () => undefined,
    });
    transport.setToken(token);
    return new PatacaApi(transport).logout().then(
      () => true,
      (error: unknown) => problemOf(error) === 'unauthenticated' || isFinalRefusal(problemOf(error)),
    );
  };
}

function endRetired(): Thunk {
  return async (dispatch, _getState, { phone }) => {
    for (const token of (await storedRetiredTokens.read(phone.secrets)) ?? [])
      if (await dispatch(endOnServer(token)))
        await amendRetired(phone, (tokens) => tokens.filter((other) => other !== token));
  };
}

/** Resolves once it is noted on the phone. The server is told now if it is in reach, and otherwise later. */
export function retireToken(token: string): Thunk {
  return async (dispatch, _getState, { phone }) => {
    await amendRetired(phone, (tokens) => [...tokens, token]);
    dispatch(endRetired()).catch(phone.reportCrash);
  };
}

export function keepEndingRetired(): Thunk<StopWatching> {
  return (dispatch, _getState, { phone }) => {
    // iOS keeps the secure store shut while the phone is locked, and a later turn then does the work.
    const end = (): void => void dispatch(endRetired()).catch(() => undefined);
    end();
    const timer = setInterval(end, RETRY_MS);
    const watchers = [
      phone.signals.onNetwork((online) => online && end()),
      phone.signals.onForeground((inFront) => inFront && end()),
    ];
    return () => {
      clearInterval(timer);
      watchers.forEach((stop) => stop());
    };
  };
}

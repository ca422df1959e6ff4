import type { Language } from '@pataca/domain';
import { create, type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { failureIn } from './failure-in-reply';
import { CallFailure, mayHaveArrived } from './problem';
import { readReply } from './read-reply';

export const PATIENCE_MS = 10_000;
const HEALTH_PATIENCE_MS = 5_000;

interface TransportHooks {
  language: () => Language;
  onReachable: (reachable: boolean) => void;
  onDeadToken: () => void;
}

export interface Transport {
  call: <Reply = void>(request: AxiosRequestConfig) => Promise<Reply>;
  token: () => string | null;
  setToken: (token: string | null) => void;
}

type Outcome = AxiosResponse<unknown> | CallFailure;

const showsServerWorks = (outcome: Outcome): boolean =>
  !(outcome instanceof CallFailure && mayHaveArrived(outcome.code));

export function createTransport(baseURL: string, hooks: TransportHooks): Transport {
  let http: AxiosInstance | undefined;
  let token: string | null = null;
  let healthCheck: Promise<Outcome> | null = null;

  /** Left until the first call, so that the lock does not wait for axios to load. */
  function createClient(): AxiosInstance {
    const client = create({ baseURL, timeout: PATIENCE_MS, validateStatus: null });
    client.interceptors.request.use((request) => {
      if (token) request.headers.setAuthorization(`Bearer ${token}`);
      request.headers.set('Accept-Language', hooks.language());
      return request;
    });
    return client;
  }

  const attempt = (request: AxiosRequestConfig): Promise<Outcome> =>
    (http ??= createClient()).request<unknown>(request).then(
      (response) => failureIn(response) ?? response,
      () => new CallFailure('no_answer'),
    );

  function learnReachable(reachable: boolean): void {
    healthCheck = null;
    hooks.onReachable(reachable);
  }

  /** One call's failure may be that route's or that file's alone, so the server is asked about itself. */
  async function checkHealth(): Promise<void> {
    if (healthCheck) return;
    const check = (healthCheck = attempt({ url: '/health', timeout: HEALTH_PATIENCE_MS }));
    const outcome = await check;
    // A call that was answered meanwhile is newer evidence.
    if (healthCheck === check) learnReachable(showsServerWorks(outcome));
  }

  return {
    async call<Reply>(request: AxiosRequestConfig): Promise<Reply> {
      const sentWith = token;
      // Asking midway brings the verdict by the time that the call gives up. A file is slow by nature.
      const doubt = request.timeout
        ? undefined
        : setTimeout(() => void checkHealth(), PATIENCE_MS - HEALTH_PATIENCE_MS);
      const outcome = await attempt(request);
      clearTimeout(doubt);
      // A reply that outlived its sign-in must not reach the next one.
      if (token !== sentWith) throw new CallFailure('no_answer');

      if (showsServerWorks(outcome)) learnReachable(true);
      else void checkHealth();

      if (outcome instanceof CallFailure) {
        if (outcome.code === 'unauthenticated') hooks.onDeadToken();
        throw outcome;
      }
      const isJson = request.responseType === undefined && Boolean(outcome.data);
      return isJson ? readReply(outcome.data) : (outcome.data as Reply);
    },
    token: () => token,
    setToken(next) {
      token = next;
    },
  };
}

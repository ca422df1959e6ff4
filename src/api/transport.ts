import { errorReplySchema, type Language } from '@pataca/domain';
import { create, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { CallFailure } from './problem';

export const PATIENCE_MS = 10_000;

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

/** A reply that is not ours came from something in between, such as a proxy or a Wi-Fi portal. */
function failureIn({ status, headers, data, config }: AxiosResponse<unknown>): CallFailure['code'] | null {
  if (String(headers['content-type']).startsWith('text/html')) return 'no_answer';
  if (status < 300) return null;
  if (status === 404 && config.responseType === 'arraybuffer') return 'not_found';
  return errorReplySchema.safeParse(data).data?.error.code ?? 'no_answer';
}

export function createTransport(baseURL: string, hooks: TransportHooks): Transport {
  const http = create({ baseURL, timeout: PATIENCE_MS, validateStatus: null });
  let token: string | null = null;

  http.interceptors.request.use((request) => {
    if (token) request.headers.setAuthorization(`Bearer ${token}`);
    request.headers.set('Accept-Language', hooks.language());
    return request;
  });

  return {
    async call<Reply>(request: AxiosRequestConfig): Promise<Reply> {
      const sentWith = token;
      const response = await http.request<Reply>(request).catch(() => undefined);
      // A reply that outlived its sign-in must not reach the next one.
      if (token !== sentWith) throw new CallFailure('no_answer');

      const failure = response ? failureIn(response) : 'no_answer';
      hooks.onReachable(failure !== 'no_answer' && failure !== 'unavailable');
      if (failure === 'unauthenticated') hooks.onDeadToken();
      if (failure || !response) throw new CallFailure(failure ?? 'no_answer');
      return response.data;
    },
    token: () => token,
    setToken(next) {
      token = next;
    },
  };
}

import { errorReplySchema } from '@pataca/domain';
import type { AxiosResponse } from 'axios';
import { z } from 'zod';

import { CallFailure, refusalCodeSchema, type RefusalCode } from './problem';

const refusalSchema = z.object({ error: errorReplySchema.shape.error.extend({ code: refusalCodeSchema }) });

function generalCode(status: number): RefusalCode {
  if (status >= 500) return 'internal';
  return status === 429 ? 'rate_limited' : 'refused';
}

/** A reply that is not ours came from something in between, such as a proxy or a Wi-Fi portal. */
export function failureIn({ status, headers, data, config }: AxiosResponse<unknown>): CallFailure | null {
  if (String(headers['content-type']).startsWith('text/html')) return new CallFailure('no_answer');
  if (status < 300) return null;

  const retryAfterSeconds = Number(headers['retry-after']) || undefined;
  // The refusal of a download arrives as bytes, so its status speaks for it.
  if (config.responseType === 'arraybuffer')
    return new CallFailure(status === 404 ? 'not_found' : generalCode(status), {}, retryAfterSeconds);

  const refusal = refusalSchema.safeParse(data).data?.error;
  if (!refusal) return new CallFailure('no_answer');
  const code = refusal.code === 'refused' ? generalCode(status) : refusal.code;
  return new CallFailure(code, refusal.fields, retryAfterSeconds);
}

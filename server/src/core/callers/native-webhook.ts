import { createHmac, createSecretKey, type KeyObject } from 'node:crypto';

import { Webhook } from 'standardwebhooks';

/** The library's own HMAC is written in JavaScript, and took a twentieth of each card decision. */
export class NativeWebhook extends Webhook {
  private readonly secretKey: KeyObject;

  constructor(secret: string) {
    super(secret);
    this.secretKey = createSecretKey(secret.replace('whsec_', ''), 'base64');
  }

  override sign(id: string, sentAt: Date, payload: string | Uint8Array): string {
    const hmac = createHmac('sha256', this.secretKey).update(`${id}.${Math.floor(sentAt.getTime() / 1000)}.`);
    return `v1,${hmac.update(payload).digest('base64')}`;
  }
}

import { randomBytes, randomUUID } from 'node:crypto';

import type { PartnerSecrets } from '@pataca/server/core/callers/guards';
import { Webhook } from 'standardwebhooks';

export function newPartnerSecrets(): PartnerSecrets {
  const newSecret = (): string => `whsec_${randomBytes(24).toString('base64')}`;
  return { bank: newSecret(), issuer: newSecret() };
}

export function signatureHeaders(secret: string, body: string, sentAt = new Date()): Record<string, string> {
  const id = randomUUID();
  return {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, sentAt, body),
  };
}

export interface Partners {
  bank: (event: object) => Promise<Response>;
  issuer: (event: object) => Promise<Response>;
  cardOrders: () => Promise<Response>;
  notices: () => Promise<Response>;
}

/** The bank and the card issuer, calling the real signed routes. An event with no id gets a new one. */
export function simulatePartners(apiUrl: string, secrets: PartnerSecrets): Partners {
  function send(partner: keyof PartnerSecrets, event: object): Promise<Response> {
    const body = JSON.stringify({ id: randomUUID(), ...event });
    return fetch(`${apiUrl}/${partner}/events`, {
      method: 'POST',
      body,
      headers: signatureHeaders(secrets[partner], body),
    });
  }
  const issuersList = (name: string): Promise<Response> =>
    fetch(`${apiUrl}/issuer/${name}`, { headers: signatureHeaders(secrets.issuer, '') });
  return {
    bank: (event) => send('bank', event),
    issuer: (event) => send('issuer', event),
    cardOrders: () => issuersList('card-orders'),
    notices: () => issuersList('notices'),
  };
}

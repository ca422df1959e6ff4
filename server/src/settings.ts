import { z } from 'zod';

function expecting(what: string): { error: (issue: { input?: unknown }) => string } {
  return {
    error: ({ input }): string => (input === undefined ? `is missing: set it to ${what}` : `must be ${what}`),
  };
}

const A_SECRET = expecting('a Standard Webhooks secret: whsec_ and at least 16 bytes in base64');
const partnerSecret = z.string(A_SECRET).regex(/^whsec_[A-Za-z0-9+/]{22,}={0,2}$/, A_SECRET);

export const databaseSettings = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    ...expecting("PostgreSQL's address, postgres://user@host/database"),
  }),
});

export const serverSettings = databaseSettings.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, ...expecting("the mail server's address, smtp://host:port") }),
  MAIL_FROM: z.string(expecting('the sender of mail, such as Pataca <no-reply@example.com>')).includes('@'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, ...expecting('the address that phones use, https://host') })
    .optional(),
  BANK_CONTACT: z.string().trim().max(500, expecting('at most 500 characters')).optional(),
  BANK_SECRET: partnerSecret,
  ISSUER_SECRET: partnerSecret,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(expecting('a port number')).int().min(0).max(65535).default(3000),
  TRUST_PROXY: z.coerce.number(expecting('the number of proxies in front')).int().min(0).optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], expecting('debug, info, warn or error'))
    .default('info'),
});

export function readSettings<Settings>(schema: z.ZodType<Settings>): Settings {
  const given = Object.entries(process.env).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new Error(result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('\n'));
}

import { resolve } from 'node:path';
import * as z from 'zod';
import { socialSettingsSchema } from './auth/social/settings.js';
import { listSchema } from './settingFields.js';
import { storeSettingsSchema } from './subscription/settings.js';

function addressSchema(pattern, example) {
  const advice = `Give an address such as ${example}.`;
  return z.string(advice).regex(pattern, advice);
}

// PostgreSQL's address may leave out its host, to name a socket instead.
const connectionSchema = (pattern, example) =>
  addressSchema(pattern, example).refine(
    (url) => !pattern.test(url) || URL.canParse(url.replace('@/', '@host/')),
    'This can’t be read. In a password, write # as %23, / as %2F and ? as %3F.',
  );

const proxySchema = z.union(
  [z.enum(['loopback', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'List your proxies’ IP addresses or ranges, or "loopback".',
);

const coreSchema = z
  .object({
    DATABASE_URL: connectionSchema(
      /^postgres(ql)?:\/\//,
      'postgres://user:password@host/plumbline',
    ),
    SMTP_URL: connectionSchema(/^smtps?:\/\/./, 'smtps://user:password@host'),
    MAIL_FROM: addressSchema(/\S@\S/, 'Plumbline <hello@example.com>'),
    TOKEN_SECRET: z.string('Give at least 32 random characters: openssl rand -base64 32').min(32),
    MEDIA_DIR: z.string('Name the folder that holds class videos.'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('Give a port from 0 to 65535.').int().min(0).max(65535).default(3000),
    TRUST_PROXY: listSchema(proxySchema).optional(),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  })
  .transform((env) => ({
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    tokenSecret: env.TOKEN_SECRET,
    mediaDir: resolve(env.MEDIA_DIR),
    host: env.HOST,
    port: env.PORT,
    trustProxy: env.TRUST_PROXY,
    logLevel: env.LOG_LEVEL,
  }));

const settingsSchema = z
  .object({ core: coreSchema, social: socialSettingsSchema, stores: storeSettingsSchema })
  .transform(({ core, ...parts }) => ({ ...core, ...parts }));

/** Checks the environment, and throws one error that names every setting to fix. */
export function readSettings(env) {
  const given = Object.fromEntries(
    Object.entries(env)
      .map(([name, value]) => [name, String(value ?? '').trim()])
      .filter(([, value]) => value !== ''),
  );
  const { data, error } = settingsSchema.safeParse({ core: given, social: given, stores: given });
  if (!error) return data;
  const lines = error.issues.map(({ path: [, name], message }) => `  ${name}: ${message}`);
  throw new Error(['Fix these settings (see .env.example):', ...lines].join('\n'));
}

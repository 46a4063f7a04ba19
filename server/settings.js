import { resolve } from 'node:path';
import * as z from 'zod';

const required = (advice) => z.string(advice);
const urlWith = (protocol, example) =>
  required(`Give an address such as ${example}.`).regex(
    protocol,
    `Give an address such as ${example}.`,
  );

const secretAdvice = 'Give at least 32 random characters, as from `openssl rand -base64 32`.';
const portAdvice = 'Give a port from 0 to 65535.';

const coreSchema = z
  .object({
    DATABASE_URL: urlWith(/^postgres(ql)?:\/\//, 'postgres://user:password@host/plumbline'),
    SMTP_URL: urlWith(/^smtps?:\/\/./, 'smtps://user:password@host'),
    MAIL_FROM: urlWith(/\S@\S/, 'Plumbline <hello@example.com>'),
    TOKEN_SECRET: required(secretAdvice).min(32, secretAdvice),
    MEDIA_DIR: required('Name the folder that holds class videos.'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce
      .number(portAdvice)
      .int(portAdvice)
      .min(0, portAdvice)
      .max(65535, portAdvice)
      .default(3000),
    TRUST_PROXY: z.string().optional(),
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

/** Checks the environment, and throws one error that names every setting to fix. */
export function readSettings(env) {
  const given = Object.entries(env)
    .map(([name, value]) => [name, String(value ?? '').trim()])
    .filter(([, value]) => value !== '');
  const { data, error } = coreSchema.safeParse(Object.fromEntries(given));
  if (!error) return data;
  const lines = error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new Error(['Fix these settings (see .env.example):', ...lines].join('\n'));
}

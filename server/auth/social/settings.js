import * as z from 'zod';
import { allOrNone, listSchema, privateKeySchema, secureUrlSchema } from '../../settingFields.js';

const text = z.string().optional();
const provider = (...names) => allOrNone(names, ['PUBLIC_URL']);

const redirectUrlSchema = z
  .string()
  .regex(
    /^[a-z][a-z\d+.-]*:\/\/[^?#]+$/,
    'List addresses such as plumbline://sign-in, without a query.',
  );

export const socialSettingsSchema = z
  .object({
    PUBLIC_URL: secureUrlSchema.optional(),
    APP_REDIRECT_URLS: listSchema(redirectUrlSchema).prefault('plumbline://sign-in'),
    APPLE_CLIENT_ID: text,
    APPLE_TEAM_ID: text,
    APPLE_KEY_ID: text,
    APPLE_PRIVATE_KEY: privateKeySchema(
      'ec',
      'Give the whole text of the .p8 key file.',
    ).optional(),
    GOOGLE_CLIENT_ID: text,
    GOOGLE_CLIENT_SECRET: text,
    OIDC_NAME: text,
    OIDC_ISSUER: secureUrlSchema.optional(),
    OIDC_CLIENT_ID: text,
    OIDC_CLIENT_SECRET: text,
  })
  .superRefine(provider('APPLE_CLIENT_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'))
  .superRefine(provider('GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET'))
  .superRefine(provider('OIDC_NAME', 'OIDC_ISSUER', 'OIDC_CLIENT_ID', 'OIDC_CLIENT_SECRET'))
  .transform((env) => ({
    publicUrl: env.PUBLIC_URL?.replace(/\/$/, ''),
    redirectUrls: env.APP_REDIRECT_URLS,
    providers: [
      {
        id: 'apple',
        clientId: env.APPLE_CLIENT_ID,
        teamId: env.APPLE_TEAM_ID,
        keyId: env.APPLE_KEY_ID,
        privateKey: env.APPLE_PRIVATE_KEY,
      },
      { id: 'google', clientId: env.GOOGLE_CLIENT_ID, clientSecret: env.GOOGLE_CLIENT_SECRET },
      {
        id: 'oidc',
        name: env.OIDC_NAME,
        issuer: env.OIDC_ISSUER,
        clientId: env.OIDC_CLIENT_ID,
        clientSecret: env.OIDC_CLIENT_SECRET,
      },
    ].filter(({ clientId }) => clientId),
  }));

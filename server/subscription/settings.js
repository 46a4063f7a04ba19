import { createPrivateKey } from 'node:crypto';
import * as z from 'zod';

const CREDENTIALS = [
  ['APP_STORE_ISSUER_ID', 'APP_STORE_KEY_ID', 'APP_STORE_PRIVATE_KEY'],
  ['PLAY_CLIENT_EMAIL', 'PLAY_PRIVATE_KEY'],
];

// A store's replies are believed because of where they come from, so they must come over TLS.
const addressSchema = z
  .string()
  .trim()
  .regex(/^(https:\/\/\S+|http:\/\/127\.0\.0\.1:\d+(\/\S*)?)$/, 'Give an https:// address.')
  .transform((address) => address.replace(/\/$/, ''));

const keySchema = (type, advice) =>
  z.string().transform((pem, context) => {
    try {
      // Google's key file, and many hosts' settings pages, write line breaks as \n.
      const key = createPrivateKey(pem.replaceAll('\\n', '\n'));
      if (key.asymmetricKeyType === type) return key;
    } catch {}
    context.addIssue(advice);
    return z.NEVER;
  });

function requireWholeCredentials(env, context) {
  for (const names of CREDENTIALS) {
    const given = names.find((name) => env[name]);
    for (const missing of names.filter((name) => given && !env[name])) {
      context.addIssue({ code: 'custom', path: [missing], message: `Needed along with ${given}.` });
    }
  }
}

/** Reads the environment into `{ apple, google }`. A store without credentials is undefined. */
export const storeSettingsSchema = z
  .object({
    STORE_APP_ID: z.string().default('app.plumbline.coach'),
    APP_STORE_ISSUER_ID: z.string().optional(),
    APP_STORE_KEY_ID: z.string().optional(),
    APP_STORE_PRIVATE_KEY: keySchema('ec', 'Give the whole text of the .p8 key file.').optional(),
    APP_STORE_API_URLS: z
      .string()
      .default('https://api.storekit.apple.com,https://api.storekit-sandbox.apple.com')
      .transform((list) => list.split(','))
      .pipe(z.array(addressSchema)),
    PLAY_CLIENT_EMAIL: z.string().optional(),
    PLAY_PRIVATE_KEY: keySchema('rsa', 'Give the private_key of the JSON key file.').optional(),
    PLAY_API_URL: addressSchema.default('https://androidpublisher.googleapis.com'),
    PLAY_TOKEN_URL: addressSchema.default('https://oauth2.googleapis.com/token'),
  })
  .superRefine(requireWholeCredentials)
  .transform((env) => ({
    apple: env.APP_STORE_PRIVATE_KEY && {
      bundleId: env.STORE_APP_ID,
      issuerId: env.APP_STORE_ISSUER_ID,
      keyId: env.APP_STORE_KEY_ID,
      privateKey: env.APP_STORE_PRIVATE_KEY,
      apiUrls: env.APP_STORE_API_URLS,
    },
    google: env.PLAY_PRIVATE_KEY && {
      packageName: env.STORE_APP_ID,
      clientEmail: env.PLAY_CLIENT_EMAIL,
      privateKey: env.PLAY_PRIVATE_KEY,
      apiUrl: env.PLAY_API_URL,
      tokenUrl: env.PLAY_TOKEN_URL,
    },
  }));

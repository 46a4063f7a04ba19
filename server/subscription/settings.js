import * as z from 'zod';
import { allOrNone, listSchema, privateKeySchema, secureUrlSchema } from '../settingFields.js';

// A store's replies are believed because of where they come from, so they must come over TLS.
const addressSchema = secureUrlSchema.transform((address) => address.replace(/\/$/, ''));

/** Reads the environment into `{ apple, google }`. A store without credentials is undefined. */
export const storeSettingsSchema = z
  .object({
    STORE_APP_ID: z.string().default('app.plumbline.coach'),
    APP_STORE_ISSUER_ID: z.string().optional(),
    APP_STORE_KEY_ID: z.string().optional(),
    APP_STORE_PRIVATE_KEY: privateKeySchema(
      'ec',
      'Give the whole text of the .p8 key file.',
    ).optional(),
    APP_STORE_API_URLS: listSchema(addressSchema).default([
      'https://api.storekit.apple.com',
      'https://api.storekit-sandbox.apple.com',
    ]),
    PLAY_CLIENT_EMAIL: z.string().optional(),
    PLAY_PRIVATE_KEY: privateKeySchema(
      'rsa',
      'Give the private_key of the JSON key file.',
    ).optional(),
    PLAY_API_URL: addressSchema.default('https://androidpublisher.googleapis.com'),
    PLAY_TOKEN_URL: addressSchema.default('https://oauth2.googleapis.com/token'),
  })
  .superRefine(allOrNone(['APP_STORE_ISSUER_ID', 'APP_STORE_KEY_ID', 'APP_STORE_PRIVATE_KEY']))
  .superRefine(allOrNone(['PLAY_CLIENT_EMAIL', 'PLAY_PRIVATE_KEY']))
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

import * as z from 'zod';
import { userSchema } from '../schema/user.js';

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

const codeSentSchema = z.object({ requestId: z.string() });
const providersSchema = z.object({
  providers: z.array(z.object({ id: z.string(), name: z.string() })),
});

/** The calls that are made without an open account. */
export function createSignInApi(send) {
  const askForTokens = (path, body) => send('POST', path, { body, replySchema: tokensSchema });
  return {
    providers: async () =>
      (await send('GET', '/auth/providers', { replySchema: providersSchema })).providers,
    requestCode: (body) => send('POST', '/auth/email-code', { body, replySchema: codeSentSchema }),
    verifyCode: (body) => askForTokens('/auth/verify', body),
    redeemTicket: (body) => askForTokens('/auth/social', body),
    refresh: (refreshToken) => askForTokens('/auth/refresh', { refreshToken }),
    revoke: (refreshToken) => send('POST', '/auth/sign-out', { body: { refreshToken } }),
    ownerOf: (accessToken) => send('GET', '/profile', { accessToken, replySchema: userSchema }),
  };
}

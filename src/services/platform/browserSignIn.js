import { fromByteArray } from 'base64-js';
import * as Crypto from 'expo-crypto';
import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

const urlSafe = (base64) => base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');

// PKCE (RFC 7636): another app that catches the redirect can't redeem its ticket.
async function createProof() {
  const codeVerifier = urlSafe(fromByteArray(await Crypto.getRandomBytesAsync(32)));
  const digest = await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: Crypto.CryptoEncoding.BASE64,
  });
  return { codeVerifier, codeChallenge: urlSafe(digest) };
}

export const browserSignIn = {
  /** Runs a provider's sign-in in the system browser: `{ ticket, codeVerifier }` or `{ error }`. */
  async open(startUrl) {
    const { codeVerifier, codeChallenge } = await createProof();
    const redirectUri = Linking.createURL('sign-in');
    const query = new URLSearchParams({ codeChallenge, redirectUri });
    const result = await openAuthSessionAsync(`${startUrl}?${query}`, redirectUri);
    if (result.type !== 'success') return { error: 'cancelled' };
    const { ticket, error } = Linking.parse(result.url).queryParams;
    return { ticket, error, codeVerifier };
  },
};

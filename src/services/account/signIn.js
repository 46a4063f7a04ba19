import { checkInput } from '../../api/checkInput.js';
import { createSignInApi } from '../../api/signInApi.js';
import { codeRequestSchema, verificationSchema } from '../../schema/auth.js';
import { Problem } from '../../utils/Problem.js';

const socialProblem = (error) =>
  error === 'useEmail'
    ? new Problem('useEmail', 'Please sign in with a code sent to your e-mail address instead.')
    : new Problem('signInFailed', 'That sign-in didn’t finish. Try again, or use your e-mail.');

/** The ways to prove who you are. Each runs `prepare()` first and ends in `enter(user, tokens)`. */
export function createSignIn({ apiUrl, send, browserSignIn, prepare, enter }) {
  const api = createSignInApi(send);
  // A code works once, so a retry after a later step has failed reuses what the code earned.
  let earned = null;

  const enterWith = async (tokens) => enter(await api.ownerOf(tokens.accessToken), tokens);

  return {
    providers: api.providers,

    async requestCode(email) {
      const request = checkInput(codeRequestSchema, { email });
      await prepare();
      return api.requestCode(request);
    },

    async verifyCode(input) {
      const verification = checkInput(verificationSchema, input);
      const proof = JSON.stringify(verification);
      await prepare();
      if (earned?.proof !== proof) earned = { proof, tokens: await api.verifyCode(verification) };
      await enterWith(earned.tokens);
      earned = null;
    },

    /** Resolves without signing in when the user cancels. */
    async signInWith(providerId) {
      await prepare();
      const { ticket, error, codeVerifier } = await browserSignIn.open(
        `${apiUrl}/auth/social/${encodeURIComponent(providerId)}/start`,
      );
      if (error === 'cancelled') return;
      if (!ticket) throw socialProblem(error);
      await enterWith(await api.redeemTicket({ ticket, codeVerifier }));
    },
  };
}

import { isTemporary, noContent } from '../../api/http.js';
import { Problem } from '../../utils/Problem.js';

const UNCONFIRMED =
  'We couldn’t confirm that your account was deleted. Check your connection and try again.';

/** Resolves once the server has said that the account is gone. */
export async function deleteOnServer(api) {
  const ask = () =>
    api.request('DELETE', '/account', null, noContent).catch((error) => {
      if (error.code !== 'accountDeleted') throw error;
    });
  try {
    // Asking again finds out whether only the reply was lost.
    await ask().catch((error) => (isTemporary(error) ? ask() : Promise.reject(error)));
  } catch (error) {
    throw error.code === 'offline' ? new Problem('offline', UNCONFIRMED) : error;
  }
}

// A look-up takes up to two calls, and the app gives up after 10 s.
const TIMEOUT_MS = 4000;

/** A store's JSON reply. A refusal rejects with its `status`, and with a `code` for the log. */
export async function callStore(url, { bearer, ...request }) {
  const response = await fetch(url, {
    ...request,
    headers: bearer && { authorization: `Bearer ${bearer}` },
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const text = await response.text();
  const { ok, status } = response;
  if (!ok) throw Object.assign(new Error('The store refused'), { status, code: `HTTP_${status}` });
  return text && JSON.parse(text);
}

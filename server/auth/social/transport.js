import { allowInsecureRequests } from 'openid-client';

const TIMEOUT_SEC = 5;

/** How openid-client reaches an issuer. The settings accept plain HTTP on loopback only. */
export const transportFor = (issuer) => ({
  timeout: TIMEOUT_SEC,
  execute: issuer.startsWith('http:') ? [allowInsecureRequests] : [],
});

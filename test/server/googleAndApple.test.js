import assert from 'node:assert/strict';
import { generateKeyPairSync, hash, randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { generateKeyPair, jwtVerify } from 'jose';
import { newEmail, startTestServer } from '../support/testServer.js';
import { assertRefused } from './support/replies.js';
import {
  accountAfter,
  locationOf,
  PUBLIC_URL,
  queryOf,
  startSocialSignIn,
} from './support/socialFlow.js';
import { isStored } from './support/tables.js';
import { standInForVendors } from './support/vendors.js';

const ISSUERS = { google: 'https://accounts.google.com', apple: 'https://appleid.apple.com' };

const vendors = await standInForVendors();
const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const server = await startTestServer({
  PUBLIC_URL: `${PUBLIC_URL}/`,
  GOOGLE_CLIENT_ID: 'google-client',
  GOOGLE_CLIENT_SECRET: 'google-secret',
  APPLE_CLIENT_ID: 'apple-client',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
  APPLE_PRIVATE_KEY: appleKeys.privateKey
    .export({ type: 'pkcs8', format: 'pem' })
    .replaceAll('\n', '\\n'),
});
after(server.close);

const postAppleForm = (answer) =>
  fetch(`${server.url}/auth/social/apple/callback`, {
    method: 'POST',
    body: new URLSearchParams(answer),
    redirect: 'manual',
  });

async function visit(vendor, claims, signingKey) {
  const flow = await startSocialSignIn(server, vendor);
  const asked = queryOf(flow.reply);
  const { code, grant } = await vendors.issueCode(
    {
      iss: ISSUERS[vendor],
      aud: `${vendor}-client`,
      sub: randomUUID(),
      nonce: asked.nonce,
      ...claims,
    },
    signingKey,
  );
  const callBack = vendor === 'apple' ? postAppleForm : flow.callBack;
  return { ...flow, asked, grant, outcome: queryOf(await callBack({ code, state: asked.state })) };
}

async function assertAppleSecret(form) {
  const { protectedHeader } = await jwtVerify(form.client_secret, appleKeys.publicKey, {
    issuer: 'TEAM',
    subject: 'apple-client',
    audience: ISSUERS.apple,
    requiredClaims: ['iat', 'exp'],
  });
  assert.deepEqual(protectedHeader, { alg: 'ES256', kid: 'KEY' });
  assert.equal(form.client_id, 'apple-client');
}

test('Google is asked with PKCE and the client secret', async () => {
  const { reply, asked, outcome } = await visit('google', { email: 'someone@gmail.com' });
  assert.ok(locationOf(reply).href.startsWith('https://accounts.google.com/o/oauth2/v2/auth?'));
  assert.equal(asked.redirect_uri, `${PUBLIC_URL}/auth/social/google/callback`);
  const form = vendors.exchanges.at(-1);
  assert.equal(hash('sha256', form.code_verifier, 'base64url'), asked.code_challenge);
  assert.deepEqual([form.client_secret, form.redirect_uri], ['google-secret', asked.redirect_uri]);
  assert.ok(outcome.ticket);
});

test('Apple is asked for a form, without PKCE, and with a signed client secret', async () => {
  const { reply, asked, outcome } = await visit('apple');
  assert.ok(locationOf(reply).href.startsWith('https://appleid.apple.com/auth/authorize?'));
  assert.deepEqual([asked.response_mode, asked.code_challenge], ['form_post', undefined]);
  await assertAppleSecret(vendors.exchanges.at(-1));
  assert.ok(outcome.ticket);
});

test('Apple’s own word for cancelling is understood', async () => {
  const { state } = queryOf((await startSocialSignIn(server, 'apple')).reply);
  const back = await postAppleForm({ state, error: 'user_cancelled_authorize' });
  assert.deepEqual(queryOf(back), { error: 'cancelled' });
});

test('each vouches for an address by its own rule', async () => {
  for (const [vendor, claims, vouches] of [
    ['google', { email: 'another@gmail.com' }, true],
    ['google', { email_verified: true, hd: 'example.com' }, true],
    ['google', { email_verified: true }, false],
    ['google', { email_verified: false, hd: 'example.com' }, false],
    ['google', { email: 'a@gmail.com.example', email_verified: true }, false],
    ['apple', { email_verified: true }, true],
    ['apple', { email_verified: 'true', is_private_email: 'true' }, true],
    ['apple', { email_verified: 'false' }, false],
    ['apple', {}, false],
  ]) {
    const { outcome } = await visit(vendor, { email: newEmail(), ...claims });
    assert.equal(outcome.error, vouches ? undefined : 'useEmail', JSON.stringify(claims));
  }
});

test('the same subject at two providers is two people', async () => {
  const [one, another] = [await visit('google', { sub: '1' }), await visit('apple', { sub: '1' })];
  assert.notEqual((await accountAfter(server, one)).id, (await accountAfter(server, another)).id);
});

test('an ID token with the wrong issuer, audience, nonce, age or key signs nobody in', async () => {
  const { privateKey } = await generateKeyPair('RS256');
  for (const vendor of Object.keys(ISSUERS)) {
    for (const [claims, key] of [
      [{ iss: 'https://issuer.example' }],
      [{ aud: 'another-app' }],
      [{ nonce: 'another-visit' }],
      [{ exp: 1 }],
      [{}, privateKey],
    ]) {
      assert.deepEqual((await visit(vendor, claims, key)).outcome, { error: 'failed' });
    }
  }
});

test('Apple’s grant is kept encrypted, and revoked with the account', async () => {
  const flow = await visit('apple');
  const account = await accountAfter(server, flow);
  assert.ok(!(await isStored(server.db, flow.grant)));
  assert.equal((await server.request('DELETE', '/account', account)).status, 204);
  const form = vendors.revocations.at(-1);
  assert.deepEqual([form.token, form.token_type_hint], [flow.grant, 'refresh_token']);
  await assertAppleSecret(form);
});

test('an account is deleted even while Apple is away', async (t) => {
  const account = await accountAfter(server, await visit('apple'));
  vendors.isDown = true;
  t.after(() => (vendors.isDown = false));
  assert.equal((await server.request('DELETE', '/account', account)).status, 204);
  assertRefused(await server.request('GET', '/profile', account), 401, 'accountDeleted');
});

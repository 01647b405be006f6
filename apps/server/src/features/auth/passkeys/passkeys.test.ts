import { MINUTE_MS } from '@kinrelay/shared/common/dates';
import { expect, it } from 'vitest';
import {
  createAccountFixture,
  generateKeyBackup,
  postSecondFactor,
} from '../../../../test/authFixtures';
import { createTestServer } from '../../../../test/createTestServer';
import { listNotificationKinds } from '../../../../test/fixtures';
import { SoftwareAuthenticator } from '../../../../test/SoftwareAuthenticator';

const ENCRYPTED_PRIVATE_KEY = `v1.${'A'.repeat(96)}`;

const server = await createTestServer();

async function addPasskey(account, authenticator) {
  const options = (await account.post('/me/passkeys/options')).json();
  return account.post('/me/passkeys', {
    credential: authenticator.createAttestation(options),
    deviceName: 'iPhone',
    encryptedPrivateKey: ENCRYPTED_PRIVATE_KEY,
  });
}

async function createPasskeyAccount() {
  const account = await createAccountFixture(server);
  const authenticator = new SoftwareAuthenticator();
  await addPasskey(account, authenticator);
  const [passkey] = (await account.get('/me/security')).json().passkeys;
  return { account, authenticator, passkeyId: passkey.id };
}

async function createPasskeyFactor(authenticator) {
  const options = (await server.createClient().post('/auth/passkey-options')).json();
  return { method: 'passkey', credential: authenticator.createAssertion(options) };
}

async function signInWithPasskey(authenticator) {
  return postSecondFactor(server, await createPasskeyFactor(authenticator));
}

it('signs in with a passkey alone and returns its copy of the private key', async () => {
  const { account, authenticator } = await createPasskeyAccount();

  const response = await signInWithPasskey(authenticator);

  expect(response.json()).toMatchObject({
    user: { id: account.id },
    encryptedPrivateKey: ENCRYPTED_PRIVATE_KEY,
  });
});

it('accepts two sign-ins with counter 0', async () => {
  const { authenticator } = await createPasskeyAccount();

  const firstResponse = await signInWithPasskey(authenticator);
  const secondResponse = await signInWithPasskey(authenticator);

  expect([firstResponse.statusCode, secondResponse.statusCode]).toEqual([200, 200]);
});

it('accepts a challenge only once', async () => {
  const { authenticator } = await createPasskeyAccount();
  const factor = await createPasskeyFactor(authenticator);

  const responses = await Promise.all([
    postSecondFactor(server, factor),
    postSecondFactor(server, factor),
  ]);

  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 400]);
});

it('refuses a challenge after 10 minutes', async () => {
  const { authenticator } = await createPasskeyAccount();
  const factor = await createPasskeyFactor(authenticator);
  await server.advanceClock(10 * MINUTE_MS);

  const response = await postSecondFactor(server, factor);

  expect(response.json().code).toBe('passkey_invalid');
});

it.each([
  ['without user verification', { isUserVerified: false }],
  ['from another origin', { origin: 'https://other.example' }],
  ['signed by another key', { keyPair: new SoftwareAuthenticator().keyPair }],
])('refuses an assertion %s', async (_description, overrides) => {
  const { authenticator } = await createPasskeyAccount();

  const response = await signInWithPasskey(Object.assign(authenticator, overrides));

  expect(response.json().code).toBe('passkey_invalid');
});

it.each(['clientDataJSON', 'authenticatorData', 'signature'])(
  'returns 400 for a malformed %s',
  async (field) => {
    const { authenticator } = await createPasskeyAccount();
    const factor = await createPasskeyFactor(authenticator);
    factor.credential.response[field] = 'AAAA';

    const response = await postSecondFactor(server, factor);

    expect(response.statusCode).toBe(400);
  }
);

it('does not re-verify a session with the passkey of another user', async () => {
  const account = await createAccountFixture(server);
  const { authenticator } = await createPasskeyAccount();

  const response = await account.post('/auth/reverify', await createPasskeyFactor(authenticator));

  expect(response.json().code).toBe('passkey_invalid');
});

it('notifies the user of a new passkey', async () => {
  const { account } = await createPasskeyAccount();

  expect(await listNotificationKinds(server, account)).toEqual(['passkey_added']);
});

it('refuses a credential that is already registered', async () => {
  const { authenticator } = await createPasskeyAccount();

  const response = await addPasskey(await createAccountFixture(server), authenticator);

  expect(response.json().code).toBe('passkey_exists');
});

it('refuses a removed passkey', async () => {
  const { account, authenticator, passkeyId } = await createPasskeyAccount();
  await account.delete(`/me/passkeys/${passkeyId}`);

  const response = await signInWithPasskey(authenticator);

  expect(response.json().code).toBe('passkey_invalid');
});

it('refuses to remove the only second factor', async () => {
  const { account, passkeyId } = await createPasskeyAccount();
  await account.delete('/me/addresses/second');

  const response = await account.delete(`/me/passkeys/${passkeyId}`);

  expect(response.json().code).toBe('second_factor_required');
});

it('drops the copy of a replaced private key', async () => {
  const { account, authenticator } = await createPasskeyAccount();

  await account.put('/me/key-pair', await generateKeyBackup());

  expect((await signInWithPasskey(authenticator)).json().encryptedPrivateKey).toBeNull();
});

it('stores a later copy of the private key', async () => {
  const { account, authenticator } = await createPasskeyAccount();
  const credentialId = authenticator.credentialId.toString('base64url');
  const encryptedPrivateKey = `v1.${'B'.repeat(96)}`;

  await account.put('/me/passkeys/private-key', { credentialId, encryptedPrivateKey });

  expect((await signInWithPasskey(authenticator)).json()).toMatchObject({ encryptedPrivateKey });
});

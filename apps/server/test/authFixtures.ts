import { randomUUID } from 'node:crypto';
import { createKeyBackup } from '@kinrelay/shared/auth/privateKeyBackup';
import {
  deriveRecoverySecret,
  generateRecoveryKey,
  parseRecoveryKey,
} from '@kinrelay/shared/auth/recoveryKey';
import { generateUserKeyPair } from '@kinrelay/shared/keys/userKeyPair';
import { createEnrolledUser } from '../dev/createEnrolledUser';
import { createSessionFixture } from './fixtures';

export function generateEmail() {
  return `${randomUUID()}@example.org`;
}

export async function generateKeyBackup() {
  const { privateKey } = await generateUserKeyPair();
  return createKeyBackup(privateKey, generateRecoveryKey());
}

/** Like `createUserFixture`, with a real key pair. Adds `privateKey` and `recoveryKey`. */
export async function createAccountFixture(server, overrides = {}) {
  const user = await createEnrolledUser(server.dependencies, {
    email: generateEmail(),
    secondEmail: generateEmail(),
    displayName: 'Maria Alvarez',
    ...overrides,
  });
  return createSessionFixture(server, user);
}

/** Returns the `codeToken` of `response` with the latest code that `address` received. */
export function readCodeSubmission(server, response, address) {
  return { ...response.json(), code: server.mailbox.getMessages(address).at(-1).code };
}

export async function requestFirstCode(server, email) {
  const response = await server.createClient().post('/auth/start', { email });
  return readCodeSubmission(server, response, email.trim().toLowerCase());
}

export function postFirstCode(server, submission) {
  return server.createClient().post('/auth/verify', { ...submission, deviceName: 'iPhone' });
}

/** Returns the body of `POST /auth/verify`. */
export async function passFirstCode(server, email) {
  return (await postFirstCode(server, await requestFirstCode(server, email))).json();
}

export function postSecondFactor(server, factor, signInToken) {
  return server
    .createClient()
    .post('/auth/mfa/verify', { factor, signInToken, deviceName: 'Pixel 9' });
}

export function buildRecoveryFactor(recoveryKey) {
  return {
    method: 'recovery_key',
    recoverySecret: deriveRecoverySecret(parseRecoveryKey(recoveryKey)),
  };
}

export async function setAddress(server, client, kind, email) {
  const response = await client.post(`/me/addresses/${kind}/code`, { email });
  return client.put(`/me/addresses/${kind}`, readCodeSubmission(server, response, email));
}

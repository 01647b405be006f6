import { randomUUID } from 'node:crypto';
import { STORE_PRODUCT_IDS } from '@kinrelay/shared/billing/plans';
import { createKeyBackupColumns } from '../../src/features/auth/createKeyBackupColumns';
import { recordHeartbeat } from '../../src/features/handoff/heartbeats';
import {
  generateEmail,
  generateKeyBackup,
  passFirstCode,
  readCodeSubmission,
  requestFirstCode,
} from '../authFixtures';
import {
  createMemberFixture,
  createOwnerFixture,
  createUserFixture,
  setSubscriptionFixture,
} from '../fixtures';
import { SoftwareAuthenticator } from '../SoftwareAuthenticator';

const KEY_BACKUP = await generateKeyBackup();
const NEW_KEY_BACKUP = await generateKeyBackup();
const RECOVERY_FACTOR = { method: 'recovery_key', recoverySecret: KEY_BACKUP.recoverySecret };

/** Creates the user whom `ACCOUNT_REQUESTS` concern. */
export async function createSubscriberFixture(server) {
  const keyColumns = createKeyBackupColumns(KEY_BACKUP, server.clock.now());
  const user = await createUserFixture(server, keyColumns);
  await setSubscriptionFixture(server, user);
  return user;
}

async function createSignInRequest(user, server, fields) {
  const { signInToken } = await passFirstCode(server, user.email);
  return { body: { signInToken, ...fields } };
}

async function createPasskeyRequest(user) {
  const options = (await user.post('/me/passkeys/options')).json();
  const credential = new SoftwareAuthenticator().createAttestation(options);
  return { body: { credential, deviceName: 'iPhone', encryptedPrivateKey: null } };
}

async function addPasskey(user) {
  const { body } = await createPasskeyRequest(user);
  await user.post('/me/passkeys', body);
  return body.credential.id;
}

async function fetchSecurityOverview(user) {
  return (await user.get('/me/security')).json();
}

/** Valid requests to the routes that concern no circle. `client` replaces `user` as the sender. */
export const ACCOUNT_REQUESTS = {
  'GET /health': () => ({}),
  'GET /ready': () => ({}),
  'GET /health/handoff': (_user, server) => recordHeartbeat(server.dependencies, 'worker'),
  'GET /openapi.json': () => ({}),
  'GET /open/*': () => ({ params: { '*': 'check-in' } }),
  'HEAD /open/*': () => ({ params: { '*': 'check-in' } }),
  'GET /push': () => ({}),
  'POST /auth/start': (user) => ({ body: { email: user.email } }),
  'POST /auth/verify': async (user, server) => ({
    body: { ...(await requestFirstCode(server, user.email)), deviceName: 'iPhone' },
  }),
  'POST /auth/mfa/code': createSignInRequest,
  'POST /auth/mfa/verify': (user, server) =>
    createSignInRequest(user, server, { factor: RECOVERY_FACTOR, deviceName: 'iPhone' }),
  'POST /auth/mfa/enrol': async (_user, server) => ({
    client: await createUserFixture(server, { mfaEnrolled: false }),
    body: KEY_BACKUP,
  }),
  'POST /auth/passkey-options': () => ({}),
  'POST /auth/reverify/code': () => ({}),
  'POST /auth/reverify': () => ({ body: RECOVERY_FACTOR }),
  'POST /auth/resets': createSignInRequest,
  'GET /auth/resets': () => ({}),
  'POST /auth/sign-out': () => ({}),
  'GET /me': () => ({}),
  'PATCH /me': () => ({ body: { displayName: 'Maria', theme: 'dark', timeZone: 'Asia/Seoul' } }),
  'GET /me/security': () => ({}),
  'DELETE /me/sessions/:id': async (user) => ({
    params: { id: (await fetchSecurityOverview(user)).sessions[0].id },
  }),
  'POST /me/addresses/:kind/code': () => ({
    params: { kind: 'second' },
    body: { email: generateEmail() },
  }),
  'PUT /me/addresses/:kind': async (user, server) => {
    const email = generateEmail();
    const response = await user.post('/me/addresses/sign-in/code', { email });
    return { params: { kind: 'sign-in' }, body: readCodeSubmission(server, response, email) };
  },
  'DELETE /me/addresses/second': async (user) => {
    await addPasskey(user);
  },
  'PUT /me/recovery-key': () => ({ body: { ...NEW_KEY_BACKUP, publicKey: KEY_BACKUP.publicKey } }),
  'PUT /me/key-pair': () => ({ body: NEW_KEY_BACKUP }),
  'POST /me/passkeys/options': () => ({}),
  'POST /me/passkeys': createPasskeyRequest,
  'PUT /me/passkeys/private-key': async (user) => ({
    body: {
      credentialId: await addPasskey(user),
      encryptedPrivateKey: KEY_BACKUP.encryptedPrivateKey,
    },
  }),
  'DELETE /me/passkeys/:id': async (user) => {
    await addPasskey(user);
    return { params: { id: (await fetchSecurityOverview(user)).passkeys[0].id } };
  },
  'POST /me/deletion': () => ({}),
  'DELETE /me/deletion': async (user) => {
    await user.post('/me/deletion');
  },
  'GET /records': () => ({}),
  'POST /records': () => ({ body: { id: randomUUID(), name: 'Daniel', timeZone: 'Asia/Seoul' } }),
  'POST /record-views': async (_user, server) => {
    const { recordId } = await createOwnerFixture(server);
    const client = await createMemberFixture(server, recordId, { grants: ['diet:read'] });
    await client.get(`/records/${recordId}`);
    const view = { id: randomUUID(), recordId, viewedAt: '2027-02-28T12:00:00.000Z' };
    return { client, body: { views: [view] } };
  },
  'GET /invitations': () => ({}),
  'GET /check-in': () => ({}),
  'POST /check-in': () => ({}),
  'PUT /check-in/pause': () => ({ body: { days: 14 } }),
  'DELETE /check-in/pause': () => ({}),
  'GET /notifications': () => ({ query: { cursor: 1_000_000 } }),
  'GET /notifications/unread-count': () => ({}),
  'POST /notifications/read': () => ({ body: { throughSequence: 1 } }),
  'GET /billing/plan': () => ({}),
  'POST /billing/receipts': ({ id, createdAt }) => {
    const purchase = {
      productId: STORE_PRODUCT_IDS.family,
      accountToken: id,
      purchasedAt: createdAt,
    };
    return { body: { receipt: JSON.stringify(purchase) } };
  },
  'POST /billing/app-store-notifications': () => ({ body: { signedPayload: 'a.b.c' } }),
  'POST /support-requests': () => ({ body: { message: 'How do I print the sheet?' } }),
};

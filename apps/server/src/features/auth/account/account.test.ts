import { createKeyBackup } from '@kinrelay/shared/auth/privateKeyBackup';
import { generateRecoveryKey } from '@kinrelay/shared/auth/recoveryKey';
import { MINUTE_MS } from '@kinrelay/shared/common/dates';
import { describe, expect, it } from 'vitest';
import {
  buildRecoveryFactor,
  createAccountFixture,
  generateEmail,
  generateKeyBackup,
  passFirstCode,
  readCodeSubmission,
  setAddress,
} from '../../../../test/authFixtures';
import { createTestServer } from '../../../../test/createTestServer';
import {
  createRecordFixture,
  createSessionFixture,
  listAuditActions,
} from '../../../../test/fixtures';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const server = await createTestServer();

async function startEnrolment(email = generateEmail()) {
  const client = server.createClient((await passFirstCode(server, email)).token);
  await client.patch('/me', { displayName: 'Maria Alvarez' });
  return client;
}

async function getSessionId(client) {
  return (await client.get('/me/security')).json().sessions.find((session) => session.isCurrent).id;
}

describe('enrolment', () => {
  it('returns 403 for data until it is complete', async () => {
    const client = await startEnrolment();
    await setAddress(server, client, 'second', generateEmail());

    const response = await client.get('/records');

    expect(response.statusCode).toBe(403);
    expect(response.json().code).toBe('mfa_enrolment_required');
  });

  it('opens data after a second address and a recovery key', async () => {
    const client = await startEnrolment();
    await setAddress(server, client, 'second', generateEmail());

    await client.post('/auth/mfa/enrol', await generateKeyBackup());

    expect((await client.get('/records')).statusCode).toBe(200);
  });

  it('is refused without a second factor', async () => {
    const client = await startEnrolment();

    const response = await client.post('/auth/mfa/enrol', await generateKeyBackup());

    expect(response.json().code).toBe('second_factor_required');
  });

  it('succeeds again when the phone repeats the request', async () => {
    const client = await startEnrolment();
    await setAddress(server, client, 'second', generateEmail());
    const backup = await generateKeyBackup();
    await client.post('/auth/mfa/enrol', backup);

    const response = await client.post('/auth/mfa/enrol', backup);

    expect(response.json().mfaEnrolled).toBe(true);
  });

  it('does not replace the keys of an enrolled account', async () => {
    const account = await createAccountFixture(server);

    const response = await account.post('/auth/mfa/enrol', await generateKeyBackup());

    expect(response.json().code).toBe('already_enrolled');
  });

  it('refuses a +tag alias as the second address', async () => {
    const client = await startEnrolment('maria@example.org');

    const response = await client.post('/me/addresses/second/code', {
      email: 'Maria+care@example.org',
    });

    expect(response.json().code).toBe('same_mailbox');
  });

  it('discards the session and factor of an unfinished enrolment at the next sign-in', async () => {
    const email = generateEmail();
    const earlierClient = await startEnrolment(email);
    await setAddress(server, earlierClient, 'second', generateEmail());

    const { user } = await passFirstCode(server, email);

    expect(user.secondEmail).toBeNull();
    expect((await earlierClient.get('/me')).statusCode).toBe(401);
  });
});

describe('PATCH /me', () => {
  it('changes only the fields in the request', async () => {
    const account = await createAccountFixture(server);

    const response = await account.patch('/me', { theme: 'dark' });

    expect(response.json()).toMatchObject({ theme: 'dark', displayName: 'Maria Alvarez' });
  });

  it.each([
    ['displayName', '  '],
    ['timeZone', 'Mars/Olympus'],
  ])('returns 400 for %s "%s"', async (field, value) => {
    const account = await createAccountFixture(server);

    const response = await account.patch('/me', { [field]: value });

    expect(response.json()).toMatchObject({ code: 'validation_failed', details: { field } });
  });

  it('changes the ETag of a record that shows the name', async () => {
    const account = await createAccountFixture(server);
    const recordId = await createRecordFixture(account);
    const { etag } = (await account.get(`/records/${recordId}`)).headers;

    await account.patch('/me', { displayName: 'Maria Lopez' });

    expect((await account.get(`/records/${recordId}`)).headers.etag).not.toBe(etag);
  });
});

it.each([
  ['POST', '/me/addresses/sign-in/code'],
  ['POST', '/me/addresses/second/code'],
  ['DELETE', '/me/addresses/second'],
  ['POST', '/me/passkeys/options'],
  ['PUT', '/me/passkeys/private-key'],
  ['DELETE', `/me/passkeys/${UNKNOWN_ID}`],
  ['DELETE', `/me/sessions/${UNKNOWN_ID}`],
  ['PUT', '/me/recovery-key'],
  ['PUT', '/me/key-pair'],
  ['POST', `/auth/resets/${UNKNOWN_ID}/approve`],
])('%s %s needs a second factor within 5 minutes', async (method, url) => {
  const account = await createAccountFixture(server);
  await server.advanceClock(5 * MINUTE_MS + 1);

  const response = await account.sendRequest(method, url, { email: generateEmail() });

  expect(response.json().code).toBe('reverification_required');
});

describe('addresses', () => {
  it('moves the account to a new sign-in address', async () => {
    const account = await createAccountFixture(server);
    const email = generateEmail();

    await setAddress(server, account, 'sign-in', email);

    expect((await passFirstCode(server, email)).status).toBe('second_factor_required');
  });

  it('tells the previous address of the change', async () => {
    const account = await createAccountFixture(server);

    await setAddress(server, account, 'sign-in', generateEmail());
    await server.runJobs();

    expect(server.mailbox.getMessages(account.email)).toMatchObject([
      { subject: 'Your sign-in address was changed' },
    ]);
  });

  it('refuses the sign-in address of another account', async () => {
    const account = await createAccountFixture(server);
    const otherAccount = await createAccountFixture(server);

    const response = await setAddress(server, account, 'sign-in', otherAccount.email);

    expect(response.json().code).toBe('email_taken');
  });

  it('refuses the second address as the sign-in address', async () => {
    const account = await createAccountFixture(server);

    const response = await account.post('/me/addresses/sign-in/code', {
      email: account.secondEmail,
    });

    expect(response.json().code).toBe('same_mailbox');
  });

  it('keeps the code usable when re-verification lapses before it is entered', async () => {
    const account = await createAccountFixture(server);
    const email = generateEmail();
    const codeResponse = await account.post('/me/addresses/second/code', { email });
    const submission = readCodeSubmission(server, codeResponse, email);
    await server.advanceClock(6 * MINUTE_MS);

    const firstResponse = await account.put('/me/addresses/second', submission);
    await account.post('/auth/reverify', buildRecoveryFactor(account.recoveryKey));
    const secondResponse = await account.put('/me/addresses/second', submission);

    expect([firstResponse.statusCode, secondResponse.statusCode]).toEqual([403, 200]);
  });

  it('refuses to remove the second address of an account with no passkey', async () => {
    const account = await createAccountFixture(server);

    const response = await account.delete('/me/addresses/second');

    expect(response.json().code).toBe('second_factor_required');
  });
});

describe('keys', () => {
  it('accepts only the new recovery key after a replacement', async () => {
    const account = await createAccountFixture(server);
    const newRecoveryKey = generateRecoveryKey();

    await account.put('/me/recovery-key', createKeyBackup(account.privateKey, newRecoveryKey));

    const oldKeyResponse = await account.post(
      '/auth/reverify',
      buildRecoveryFactor(account.recoveryKey)
    );
    const newKeyResponse = await account.post(
      '/auth/reverify',
      buildRecoveryFactor(newRecoveryKey)
    );
    expect([oldKeyResponse.statusCode, newKeyResponse.statusCode]).toEqual([400, 200]);
  });

  it('refuses a recovery key that backs up another key pair', async () => {
    const account = await createAccountFixture(server);

    const response = await account.put('/me/recovery-key', await generateKeyBackup());

    expect(response.json().code).toBe('public_key_mismatch');
  });

  it('audits a replaced key pair in the records of the user', async () => {
    const account = await createAccountFixture(server);
    const recordId = await createRecordFixture(account);

    await account.put('/me/key-pair', await generateKeyBackup());

    expect(await listAuditActions(server, recordId)).toContain('key_pair.replaced');
  });
});

describe('device list', () => {
  it('lists the current session first', async () => {
    const account = await createAccountFixture(server);
    const secondSession = await createSessionFixture(server, account);

    const response = await secondSession.get('/me/security');

    expect(response.json().sessions).toMatchObject([{ isCurrent: true }, { isCurrent: false }]);
  });

  it('tells a revoked session that it was revoked', async () => {
    const account = await createAccountFixture(server);
    const lostSession = await createSessionFixture(server, account);

    await account.delete(`/me/sessions/${await getSessionId(lostSession)}`);

    expect((await lostSession.get('/me')).json()).toMatchObject({
      code: 'session_invalid',
      details: { isRevoked: true },
    });
  });

  it('returns 404 for the session of another user', async () => {
    const account = await createAccountFixture(server);
    const otherAccount = await createAccountFixture(server);

    const response = await account.delete(`/me/sessions/${await getSessionId(otherAccount)}`);

    expect(response.statusCode).toBe(404);
  });
});

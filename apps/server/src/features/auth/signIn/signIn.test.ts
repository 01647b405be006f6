import { generateRecoveryKey } from '@kinrelay/shared/auth/recoveryKey';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kinrelay/shared/common/dates';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  buildRecoveryFactor,
  createAccountFixture,
  generateEmail,
  passFirstCode,
  postFirstCode,
  postSecondFactor,
  readCodeSubmission,
  requestFirstCode,
  setAddress,
} from '../../../../test/authFixtures';
import { createTestServer } from '../../../../test/createTestServer';
import { listNotificationKinds } from '../../../../test/fixtures';
import { hashCode } from '../codes/hashCode';
import { oneTimeCodes } from '../tables';

const server = await createTestServer();
const anonymous = server.createClient();

function postWrongCodes(submission, attemptCount) {
  const code = submission.code === '000000' ? '111111' : '000000';
  return Promise.all(
    Array.from({ length: attemptCount }, () => postFirstCode(server, { ...submission, code }))
  );
}

async function exhaustThreeCodes(email) {
  for (let index = 0; index < 3; index += 1) {
    await postWrongCodes(await requestFirstCode(server, email), 5);
  }
}

async function requestSecondCode(account) {
  const { signInToken } = await passFirstCode(server, account.email);
  const response = await anonymous.post('/auth/mfa/code', { signInToken });
  const submission = readCodeSubmission(server, response, account.secondEmail);
  return { signInToken, factor: { method: 'second_code', ...submission } };
}

describe('POST /auth/start', () => {
  it('responds the same whether or not the address has an account', async () => {
    const account = await createAccountFixture(server);

    const knownResponse = await anonymous.post('/auth/start', { email: account.email });
    const unknownResponse = await anonymous.post('/auth/start', { email: generateEmail() });

    expect(knownResponse.json()).toEqual({ codeToken: expect.any(String) });
    expect(unknownResponse.json()).toEqual({ codeToken: expect.any(String) });
  });

  it('stores neither the code nor the key of its hash', async () => {
    const email = generateEmail();

    const { code, codeToken } = await requestFirstCode(server, email);

    const [row] = await server.database
      .select()
      .from(oneTimeCodes)
      .where(eq(oneTimeCodes.email, email));
    expect(Object.values(row)).not.toContain(code);
    expect(Object.values(row)).not.toContain(codeToken);
  });

  it('returns 400 naming the field for a malformed address', async () => {
    const response = await anonymous.post('/auth/start', { email: 'maria@' });

    expect(response.json()).toMatchObject({
      code: 'validation_failed',
      details: { field: 'email' },
    });
  });

  it.each([
    [550, 'mail_refused'],
    [451, 'mail_unavailable'],
  ])('maps SMTP %i to %s', async (smtpCode, expectedCode) => {
    const email = generateEmail();
    server.mailbox.refusalCodes.set(email, smtpCode);

    const response = await anonymous.post('/auth/start', { email });

    expect(response.json().code).toBe(expectedCode);
  });

  it('sends at most 10 codes an hour to one address', async () => {
    const email = generateEmail();

    const responses = await Promise.all(
      Array.from({ length: 11 }, () => anonymous.post('/auth/start', { email }))
    );

    expect(responses.filter((response) => response.statusCode === 429)).toHaveLength(1);
  });
});

describe('POST /auth/verify', () => {
  it.each(['047 193', '047193\n', ' 047193 '])('accepts %j for the code 047193', async (code) => {
    const email = generateEmail();
    const { codeToken } = await requestFirstCode(server, email);
    await server.database
      .update(oneTimeCodes)
      .set({ codeHash: hashCode({ codeToken, code: '047193' }) })
      .where(eq(oneTimeCodes.email, email));

    const response = await postFirstCode(server, { codeToken, code });

    expect(response.statusCode).toBe(200);
  });

  it('accepts the code on the fifth attempt', async () => {
    const submission = await requestFirstCode(server, generateEmail());
    await postWrongCodes(submission, 4);

    const response = await postFirstCode(server, submission);

    expect(response.statusCode).toBe(200);
  });

  it('refuses the code on the sixth attempt', async () => {
    const submission = await requestFirstCode(server, generateEmail());
    await postWrongCodes(submission, 5);

    const response = await postFirstCode(server, submission);

    expect(response.json().code).toBe('code_expired');
  });

  it('evaluates only five of many concurrent attempts', async () => {
    const submission = await requestFirstCode(server, generateEmail());

    const responses = await postWrongCodes(submission, 12);

    expect(responses.filter((response) => response.json().code === 'code_incorrect')).toHaveLength(
      5
    );
  });

  it('refuses a correct code after 15 wrong ones across resends', async () => {
    const email = generateEmail();
    const submission = await requestFirstCode(server, email);
    await exhaustThreeCodes(email);

    const response = await postFirstCode(server, submission);

    expect(response.json().code).toBe('code_attempt_limit_reached');
  });

  it('lifts the attempt limit after an hour', async () => {
    const email = generateEmail();
    await exhaustThreeCodes(email);
    await server.advanceClock(HOUR_MS);

    const result = await passFirstCode(server, email);

    expect(result.status).toBe('signed_in');
  });

  it.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 400],
  ])('answers a code aged %i ms with %i', async (ageMs, expectedStatus) => {
    const submission = await requestFirstCode(server, generateEmail());
    await server.advanceClock(ageMs);

    const response = await postFirstCode(server, submission);

    expect(response.statusCode).toBe(expectedStatus);
  });

  it('refuses a used code', async () => {
    const submission = await requestFirstCode(server, generateEmail());
    await postFirstCode(server, submission);

    const response = await postFirstCode(server, submission);

    expect(response.json().code).toBe('code_expired');
  });

  it('gives an enrolled account no session, whatever the case of its address', async () => {
    await createAccountFixture(server, {
      email: 'second.parent@example.org',
      secondEmail: 'sam@example.net',
    });

    const result = await passFirstCode(server, ' Second.Parent@Example.org ');

    expect(result).toEqual({
      status: 'second_factor_required',
      signInToken: expect.any(String),
      hasPasskey: false,
      maskedSecondEmail: 's•••@example.net',
      reset: null,
    });
  });

  it('returns a signInToken that is not a bearer token', async () => {
    const account = await createAccountFixture(server);
    const { signInToken } = await passFirstCode(server, account.email);

    const response = await server.createClient(signInToken).get('/me');

    expect(response.statusCode).toBe(401);
  });
});

describe('POST /auth/mfa/verify', () => {
  it('signs in with the code from the second mailbox', async () => {
    const account = await createAccountFixture(server);
    const { factor, signInToken } = await requestSecondCode(account);

    const { token } = (await postSecondFactor(server, factor, signInToken)).json();

    expect((await server.createClient(token).get('/me')).json().id).toBe(account.id);
  });

  it('notifies the user of the sign-in', async () => {
    const account = await createAccountFixture(server);
    const { factor, signInToken } = await requestSecondCode(account);

    await postSecondFactor(server, factor, signInToken);

    expect(await listNotificationKinds(server, account)).toEqual(['signed_in']);
  });

  it('refuses another code from the first mailbox as the second code', async () => {
    const account = await createAccountFixture(server);
    const { signInToken } = await passFirstCode(server, account.email);
    const submission = await requestFirstCode(server, account.email);

    const response = await postSecondFactor(
      server,
      { method: 'second_code', ...submission },
      signInToken
    );

    expect(response.json().code).toBe('code_expired');
  });

  it('refuses the second code of another account', async () => {
    const { signInToken } = await requestSecondCode(await createAccountFixture(server));
    const { factor } = await requestSecondCode(await createAccountFixture(server));

    const response = await postSecondFactor(server, factor, signInToken);

    expect(response.json().code).toBe('code_expired');
  });

  it('refuses a code sent to a second address that has been replaced', async () => {
    const account = await createAccountFixture(server);
    const { factor, signInToken } = await requestSecondCode(account);
    await setAddress(server, account, 'second', generateEmail());

    const response = await postSecondFactor(server, factor, signInToken);

    expect(response.json().code).toBe('code_expired');
  });

  it('returns the encrypted private key for the recovery key', async () => {
    const account = await createAccountFixture(server);
    const { signInToken } = await passFirstCode(server, account.email);

    const response = await postSecondFactor(
      server,
      buildRecoveryFactor(account.recoveryKey),
      signInToken
    );

    expect(response.json().encryptedPrivateKey).toBe(account.encryptedPrivateKey);
  });

  it('refuses a wrong recovery key', async () => {
    const account = await createAccountFixture(server);
    const { signInToken } = await passFirstCode(server, account.email);

    const response = await postSecondFactor(
      server,
      buildRecoveryFactor(generateRecoveryKey()),
      signInToken
    );

    expect(response.json().code).toBe('recovery_key_incorrect');
  });

  it('refuses the recovery key without the first code', async () => {
    const account = await createAccountFixture(server);

    const response = await postSecondFactor(server, buildRecoveryFactor(account.recoveryKey));

    expect(response.statusCode).toBe(401);
  });

  it('refuses a signInToken after 30 minutes', async () => {
    const account = await createAccountFixture(server);
    const { signInToken } = await passFirstCode(server, account.email);
    await server.advanceClock(30 * MINUTE_MS);

    const response = await postSecondFactor(
      server,
      buildRecoveryFactor(account.recoveryKey),
      signInToken
    );

    expect(response.json().code).toBe('sign_in_expired');
  });
});

describe('sessions', () => {
  it('expires after 90 idle days', async () => {
    const account = await createAccountFixture(server);
    await server.advanceClock(90 * DAY_MS + 1);

    const response = await account.get('/me');

    expect(response.json().code).toBe('session_invalid');
  });

  it('is extended by use', async () => {
    const account = await createAccountFixture(server);
    await server.advanceClock(60 * DAY_MS);
    await account.get('/me');
    await server.advanceClock(60 * DAY_MS);
    await server.runJobs();

    const response = await account.get('/me');

    expect(response.statusCode).toBe(200);
  });

  it('ends at sign-out', async () => {
    const account = await createAccountFixture(server);

    await account.post('/auth/sign-out');

    expect((await account.get('/me')).statusCode).toBe(401);
  });

  it('is re-verified by a second code', async () => {
    const account = await createAccountFixture(server);
    await server.advanceClock(HOUR_MS);
    const codeResponse = await account.post('/auth/reverify/code');
    const submission = readCodeSubmission(server, codeResponse, account.secondEmail);

    await account.post('/auth/reverify', { method: 'second_code', ...submission });

    expect((await account.post('/me/passkeys/options')).statusCode).toBe(200);
  });
});

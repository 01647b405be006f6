import { HOUR_MS } from '@kinrelay/shared/common/dates';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  buildRecoveryFactor,
  createAccountFixture,
  passFirstCode,
} from '../../../../test/authFixtures';
import { createTestServer } from '../../../../test/createTestServer';
import {
  createMemberFixture,
  createOwnerFixture,
  createReleasedSuccessorFixture,
  listNotificationKinds,
} from '../../../../test/fixtures';
import { createHandoffFixture } from '../../../../test/handoffFixtures';
import { users } from '../tables';

const server = await createTestServer();

async function postReset(user) {
  const { signInToken } = await passFirstCode(server, user.email);
  return server.createClient().post('/auth/resets', { signInToken });
}

/** Starts a reset, delivers its warning and returns its id. */
async function startReset(user) {
  await postReset(user);
  await server.runJobs();
  return (await user.get('/auth/resets')).json().find((reset) => reset.isOwn).id;
}

async function runJobsAfter(durationMs) {
  await server.advanceClock(durationMs);
  await server.runJobs();
}

async function isEnrolled(user) {
  const [row] = await server.database.select().from(users).where(eq(users.id, user.id));
  return row.mfaEnrolled;
}

describe('waiting', () => {
  it('changes nothing before 72 hours', async () => {
    const account = await createAccountFixture(server);
    await startReset(account);

    await runJobsAfter(72 * HOUR_MS - 1);

    expect(await isEnrolled(account)).toBe(true);
  });

  it('returns the account to enrolment after 72 hours and keeps its public key', async () => {
    const account = await createAccountFixture(server);
    await startReset(account);

    await runJobsAfter(72 * HOUR_MS);

    expect((await passFirstCode(server, account.email)).user).toMatchObject({
      mfaEnrolled: false,
      secondEmail: null,
      publicKey: account.publicKey,
    });
  });

  it('ends sessions without having their phones erased', async () => {
    const account = await createAccountFixture(server);
    await startReset(account);

    await runJobsAfter(72 * HOUR_MS);

    const { code, details } = (await account.get('/me')).json();
    expect({ code, details }).toEqual({ code: 'session_invalid', details: {} });
  });

  it('keeps the first deadline when asked again', async () => {
    const account = await createAccountFixture(server);
    const firstResponse = await postReset(account);
    await server.advanceClock(HOUR_MS);

    const secondResponse = await postReset(account);

    expect(secondResponse.json()).toEqual(firstResponse.json());
  });

  it('leaves 24 hours after a warning that an outage delayed', async () => {
    const account = await createAccountFixture(server);
    await postReset(account);
    await runJobsAfter(80 * HOUR_MS);

    await runJobsAfter(24 * HOUR_MS - 1);

    expect(await isEnrolled(account)).toBe(true);
  });

  it('warns the second address', async () => {
    const account = await createAccountFixture(server);

    await startReset(account);

    expect(server.mailbox.getMessages(account.secondEmail)).toMatchObject([
      { subject: 'Someone asked to reset your sign-in' },
    ]);
  });

  it('tells the successors of an owner, and no other member', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    const successor = await createMemberFixture(server, recordId, { role: 'successor' });
    const viewer = await createMemberFixture(server, recordId);

    await postReset(owner);

    expect(await listNotificationKinds(server, successor)).toEqual(['reset_started']);
    expect(await listNotificationKinds(server, viewer)).toEqual([]);
  });

  it('tells the owner of a circle that the user is in', async () => {
    const { owner, recordId } = await createOwnerFixture(server);

    await postReset(await createMemberFixture(server, recordId));

    expect(await listNotificationKinds(server, owner)).toContain('reset_started');
  });
});

describe('cancelling', () => {
  it.each([
    ['owner', 'owner', 204],
    ['successor', 'owner', 204],
    ['owner', 'viewer', 204],
    ['viewer', 'owner', 404],
    ['successor', 'viewer', 404],
  ])(
    'by the %s, of the reset of the %s, returns %i',
    async (callerRole, subjectRole, expectedStatus) => {
      const { owner, recordId } = await createOwnerFixture(server);
      const successor = await createMemberFixture(server, recordId, { role: 'successor' });
      const circle = { owner, successor, viewer: await createMemberFixture(server, recordId) };
      const resetId = await startReset(circle[subjectRole]);

      const response = await circle[callerRole].post(`/auth/resets/${resetId}/cancel`);

      expect(response.statusCode).toBe(expectedStatus);
    }
  );

  it('keeps the second factors', async () => {
    const account = await createAccountFixture(server);
    await account.post(`/auth/resets/${await startReset(account)}/cancel`);

    await runJobsAfter(72 * HOUR_MS);

    expect(await isEnrolled(account)).toBe(true);
  });

  it('happens when the user passes a second factor', async () => {
    const account = await createAccountFixture(server);
    await startReset(account);

    await account.post('/auth/reverify', buildRecoveryFactor(account.recoveryKey));

    expect((await account.get('/auth/resets')).json()).toEqual([]);
  });
});

describe('during a hand-off', () => {
  it('does not complete without approval, even when the release follows the request', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    await startReset(owner);
    await createReleasedSuccessorFixture(server, recordId);

    await runJobsAfter(200 * HOUR_MS);

    expect(await isEnrolled(owner)).toBe(true);
  });

  it('does not complete without approval while an emergency request is open', async () => {
    const { owner, requestAccess } = await createHandoffFixture(server);
    await startReset(owner);
    await runJobsAfter(24 * HOUR_MS);
    await requestAccess();

    await runJobsAfter(48 * HOUR_MS);

    expect(await isEnrolled(owner)).toBe(true);
  });

  it('asks the successor for approval once', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    const successor = await createReleasedSuccessorFixture(server, recordId);
    await startReset(owner);

    await runJobsAfter(HOUR_MS);

    expect(await listNotificationKinds(server, successor)).toEqual([
      'reset_approval_requested',
      'reset_started',
    ]);
  });

  it.each([
    [71, true],
    [72, false],
  ])('after approval and %i hours, mfaEnrolled is %s', async (hours, expected) => {
    const { owner, recordId } = await createOwnerFixture(server);
    const successor = await createReleasedSuccessorFixture(server, recordId);
    await successor.post(`/auth/resets/${await startReset(owner)}/approve`);

    await runJobsAfter(hours * HOUR_MS);

    expect(await isEnrolled(owner)).toBe(expected);
  });

  it('returns 404 when the owner approves their own reset', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    await createReleasedSuccessorFixture(server, recordId);

    const response = await owner.post(`/auth/resets/${await startReset(owner)}/approve`);

    expect(response.statusCode).toBe(404);
  });
});

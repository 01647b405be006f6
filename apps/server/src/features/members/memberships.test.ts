import { addMilliseconds, DAY_MS } from '@kinrelay/shared/common/dates';
import { decryptKeyChallenge } from '@kinrelay/shared/keys/keyChallenge';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import {
  createMemberFixture,
  createOwnerFixture,
  createReleasedSuccessorFixture,
  createSessionFixture,
  listAuditActions,
  listNotificationKinds,
  setSubscriptionFixture,
} from '../../../test/fixtures';
import { addKeyPairFixture } from '../../../test/keyFixtures';
import { runInTransaction } from '../../database/runInTransaction';
import { handleEmailChanged } from './handleEmailChanged';
import { MEMBER_JOBS } from './jobs';

const server = await createTestServer();

async function createCircleFixture(memberOverrides) {
  const { owner, recordId } = await createOwnerFixture(server);
  const memberWithoutKeys = await createMemberFixture(server, recordId, memberOverrides);
  const member = await addKeyPairFixture(server, memberWithoutKeys);
  const recordUrl = `/records/${recordId}`;
  return {
    owner,
    member,
    recordId,
    recordUrl,
    memberUrl: `${recordUrl}/members/${member.memberId}`,
  };
}

/** Runs each job in two concurrent workers. */
async function runMemberJobsAfter(durationMs) {
  await server.advanceClock(durationMs);
  await Promise.all([...MEMBER_JOBS, ...MEMBER_JOBS].map((job) => job.run(server.dependencies)));
}

async function getChallengeSecret(successor, recordUrl) {
  const { challenge } = (await successor.post(`${recordUrl}/membership/challenge`)).json();
  return decryptKeyChallenge(challenge, successor.privateKey);
}

describe('updating a member', () => {
  it('filters the next read by the new grants', async () => {
    const { owner, member, recordUrl, memberUrl } = await createCircleFixture({
      grants: ['coverage:read'],
    });

    await owner.put(memberUrl, { role: 'viewer', grants: ['allergies:read'] });

    expect(Object.keys((await member.get(recordUrl)).json().lists)).toEqual(['allergies']);
  });

  it.each([
    { currentGrants: ['staffPlan'], grants: ['diet:read'], expected: ['diet:read', 'staffPlan'] },
    { currentGrants: [], grants: ['diet:read', 'staffPlan'], expected: ['diet:read'] },
  ])(
    'leaves the staffPlan grant as it is in $currentGrants',
    async ({ currentGrants, grants, expected }) => {
      const { owner, recordUrl, memberUrl } = await createCircleFixture({ grants: currentGrants });

      await owner.put(memberUrl, { role: 'viewer', grants });

      expect((await owner.get(recordUrl)).json().members[0].grants).toEqual(expected);
    }
  );

  it('audits a role change and notifies the owner and the member', async () => {
    const { owner, member, recordId, memberUrl } = await createCircleFixture();

    await owner.put(memberUrl, { role: 'contributor' });

    expect(await listAuditActions(server, recordId)).toEqual([
      'record.created',
      'member.role_changed',
    ]);
    expect(await listNotificationKinds(server, owner)).toEqual(['member_role_changed']);
    expect(await listNotificationKinds(server, member)).toEqual(['member_role_changed']);
  });

  it('does not restore a release when a former successor becomes one again', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    const successor = await createReleasedSuccessorFixture(server, recordId);
    const memberUrl = `/records/${recordId}/members/${successor.memberId}`;

    await owner.put(memberUrl, { role: 'viewer' });
    await owner.put(memberUrl, { role: 'successor' });

    expect((await successor.get(`/records/${recordId}`)).json()).toMatchObject({
      permissions: { isReleased: false },
      handoff: { rules: [{ trigger: 'emergency', state: 'armed' }] },
    });
  });

  it('returns 404 for a member of another record', async () => {
    const { member } = await createCircleFixture();
    const { owner, recordUrl } = await createCircleFixture();

    const response = await owner.put(`${recordUrl}/members/${member.memberId}`, {
      role: 'successor',
    });

    expect([response.statusCode, response.json().code]).toEqual([404, 'member_not_found']);
  });
});

describe('ending a membership', () => {
  it('revokes a member on a lapsed plan', async () => {
    const { owner, member, recordUrl, memberUrl } = await createCircleFixture();
    await setSubscriptionFixture(server, owner, { status: 'lapsed' });

    await owner.delete(memberUrl);

    expect((await member.get(recordUrl)).statusCode).toBe(404);
    expect(await listNotificationKinds(server, member)).toEqual(['member_revoked']);
  });

  it('lets a member leave on a lapsed plan', async () => {
    const { owner, member, recordUrl } = await createCircleFixture({ role: 'successor' });
    await setSubscriptionFixture(server, owner, { status: 'lapsed' });

    await member.delete(`${recordUrl}/membership`);

    expect((await member.get(recordUrl)).statusCode).toBe(404);
    expect(await listNotificationKinds(server, owner)).toEqual(['member_left']);
  });

  it('returns 403 when the owner tries to leave', async () => {
    const { owner, recordUrl } = await createCircleFixture();

    const response = await owner.delete(`${recordUrl}/membership`);

    expect(response.statusCode).toBe(403);
  });

  it('omits a member at the end date before any job has run', async () => {
    const endsAt = addMilliseconds(server.clock.now(), DAY_MS);
    const { owner, recordUrl } = await createCircleFixture({ endsAt });

    await server.advanceClock(DAY_MS);

    expect((await owner.get(recordUrl)).json().members).toEqual([]);
  });

  it('audits the end date and notifies the owner once', async () => {
    const endsAt = addMilliseconds(server.clock.now(), DAY_MS);
    const { owner, recordId } = await createCircleFixture({ endsAt });

    await runMemberJobsAfter(DAY_MS);

    expect(await listAuditActions(server, recordId)).toEqual(['record.created', 'member.expired']);
    expect(await listNotificationKinds(server, owner)).toEqual(['member_expired']);
  });
});

describe('handleEmailChanged', () => {
  it('moves the membership to the new address and closes an invitation to it', async () => {
    const { owner, member, recordUrl } = await createCircleFixture();
    await owner.post(`${recordUrl}/members`, { email: 'new@example.org', role: 'successor' });

    await runInTransaction(server.dependencies, (context) =>
      handleEmailChanged(context, member.id, 'new@example.org')
    );

    expect((await owner.get(recordUrl)).json().members).toMatchObject([
      { id: member.memberId, email: 'new@example.org', role: 'viewer' },
    ]);
  });
});

describe('successor confirmation', () => {
  it('asks the successor after 182 days', async () => {
    const { owner, member } = await createCircleFixture({ role: 'successor' });

    await runMemberJobsAfter(182 * DAY_MS);

    expect(await listNotificationKinds(server, member)).toEqual([
      'successor_confirmation_requested',
    ]);
    expect(await listNotificationKinds(server, owner)).toEqual([]);
  });

  it('tells the owner when the request is unanswered for 30 days', async () => {
    const { owner } = await createCircleFixture({ role: 'successor' });

    await runMemberJobsAfter(182 * DAY_MS);
    await runMemberJobsAfter(30 * DAY_MS);

    expect(await listNotificationKinds(server, owner)).toEqual(['successor_confirmation_overdue']);
  });

  it('closes the request when the successor decrypts the challenge', async () => {
    const { owner, member, recordUrl } = await createCircleFixture({ role: 'successor' });
    await runMemberJobsAfter(182 * DAY_MS);
    const successor = await createSessionFixture(server, member);
    const secret = await getChallengeSecret(successor, recordUrl);

    await successor.post(`${recordUrl}/membership/confirm`, { secret });
    await runMemberJobsAfter(30 * DAY_MS);

    expect(await listNotificationKinds(server, owner)).toEqual(['successor_confirmed']);
  });

  it('refuses a wrong secret', async () => {
    const { member, recordUrl } = await createCircleFixture({ role: 'successor' });
    await member.post(`${recordUrl}/membership/challenge`);

    const response = await member.post(`${recordUrl}/membership/confirm`, { secret: 'wrong' });

    expect(response.json().code).toBe('key_proof_invalid');
  });

  it('refuses a secret that was already used', async () => {
    const { member, recordUrl } = await createCircleFixture({ role: 'successor' });
    const secret = await getChallengeSecret(member, recordUrl);
    await member.post(`${recordUrl}/membership/confirm`, { secret });

    const response = await member.post(`${recordUrl}/membership/confirm`, { secret });

    expect(response.json().code).toBe('key_proof_invalid');
  });

  it('requires a recent second factor', async () => {
    const { member, recordUrl } = await createCircleFixture({ role: 'successor' });
    await server.advanceClock(DAY_MS);
    const secret = await getChallengeSecret(member, recordUrl);

    const response = await member.post(`${recordUrl}/membership/confirm`, { secret });

    expect(response.json().code).toBe('reverification_required');
  });
});

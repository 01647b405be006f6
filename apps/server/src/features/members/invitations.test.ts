import { DAY_MS } from '@kinrelay/shared/common/dates';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import {
  createMemberFixture,
  createOwnerFixture,
  createRecordFixture,
  createUserFixture,
  listAuditActions,
  listNotificationKinds,
  setSubscriptionFixture,
} from '../../../test/fixtures';
import { fetchRecord } from '../../../test/recordFixtures';
import { members } from './tables';

const server = await createTestServer();

function inviteMember(owner, recordId, email, overrides = {}) {
  return owner.post(`/records/${recordId}/members`, { email, role: 'viewer', ...overrides });
}

function inviteViewers(owner, recordId, viewerCount) {
  return Promise.all(
    Array.from({ length: viewerCount }, (_, index) =>
      inviteMember(owner, recordId, `viewer${index}@example.org`)
    )
  );
}

async function createInvitationFixture(overrides) {
  const { owner, recordId } = await createOwnerFixture(server);
  const invitee = await createUserFixture(server, { displayName: 'Sofia Alvarez' });
  const { id } = (await inviteMember(owner, recordId, invitee.email, overrides)).json();
  const memberUrl = `/records/${recordId}/members/${id}`;
  return { owner, recordId, invitee, memberUrl, invitationUrl: `/invitations/${id}` };
}

describe('inviting', () => {
  it('lists the invitation for its recipient and notifies them', async () => {
    const { invitee } = await createInvitationFixture();

    const response = await invitee.get('/invitations');

    expect(response.json()).toMatchObject([
      {
        recordName: 'Daniel Alvarez',
        ownerName: 'Maria Alvarez',
        role: 'viewer',
        isExpired: false,
      },
    ]);
    expect(await listNotificationKinds(server, invitee)).toEqual(['member_invited']);
  });

  it('does not reveal to the owner that the address has an account', async () => {
    const { owner, recordId } = await createInvitationFixture();

    const snapshot = await fetchRecord(owner, recordId);

    expect(snapshot.members).toMatchObject([{ state: 'invited', displayName: null }]);
  });

  it('arms the emergency rule of a successor', async () => {
    const { owner, recordId } = await createInvitationFixture({ role: 'successor' });

    const { handoff } = await fetchRecord(owner, recordId);

    expect(handoff.rules).toMatchObject([{ trigger: 'emergency', state: 'armed' }]);
  });

  it('activates someone at once who is active in another circle of the owner', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    const member = await createMemberFixture(server, recordId);
    const secondRecordId = await createRecordFixture(owner);

    await inviteMember(owner, secondRecordId, member.email);

    expect((await member.get(`/records/${secondRecordId}`)).statusCode).toBe(200);
  });

  it('does not activate a member of another owner’s circle', async () => {
    const member = await createMemberFixture(server, (await createOwnerFixture(server)).recordId);
    const { owner, recordId } = await createOwnerFixture(server);

    await inviteMember(owner, recordId, member.email);

    expect((await member.get(`/records/${recordId}`)).statusCode).toBe(404);
  });

  it('refuses the owner’s own address', async () => {
    const { owner, recordId } = await createOwnerFixture(server);

    const response = await inviteMember(owner, recordId, owner.email.toUpperCase());

    expect(response.json().code).toBe('cannot_invite_self');
  });

  it('refuses a duplicate invitation and changes nothing', async () => {
    const { owner, recordId, invitee } = await createInvitationFixture();
    const previousSnapshot = await fetchRecord(owner, recordId);

    const response = await inviteMember(owner, recordId, invitee.email, { role: 'successor' });

    expect(response.json().code).toBe('member_already_invited');
    expect(await fetchRecord(owner, recordId)).toEqual(previousSnapshot);
  });

  it.each([
    ['email', { email: 'sofia at example.org' }],
    ['role', { role: 'owner' }],
    ['grants', { grants: ['medications:write'] }],
    ['grants.0', { grants: ['everything'] }],
    ['endsAt', { endsAt: '2020-01-01T00:00:00Z' }],
  ])('returns 400 naming an invalid %s', async (field, overrides) => {
    const { owner, recordId } = await createOwnerFixture(server);

    const response = await inviteMember(owner, recordId, 'sofia@example.org', overrides);

    expect([response.statusCode, response.json().details.field]).toEqual([400, field]);
  });

  it('e-mails an address that has no account', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    await inviteMember(owner, recordId, 'newcomer@example.org');

    await server.runJobs();

    expect(server.mailbox.getMessages('newcomer@example.org')).toMatchObject([
      { subject: 'Maria Alvarez invited you to Daniel Alvarez’s care circle' },
    ]);
  });

  it('returns 429 after 200 invitations in a day, withdrawn ones included', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    const row = { recordId, email: 'sofia@example.org', role: 'viewer', state: 'revoked' };
    await server.database
      .insert(members)
      .values(Array(200).fill({ ...row, invitedAt: server.clock.now() }));

    const response = await inviteMember(owner, recordId, 'sofia@example.org');

    expect([response.statusCode, response.json().code]).toEqual([429, 'invitation_limit_reached']);
  });

  it('returns 429 for a resend within a minute', async () => {
    const { owner, memberUrl } = await createInvitationFixture();

    const response = await owner.post(`${memberUrl}/resend`);

    expect([response.statusCode, response.json().code]).toEqual([429, 'invitation_recently_sent']);
  });
});

describe('answering', () => {
  it('gives one membership to an address that was invited in mixed case', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    const { id } = (await inviteMember(owner, recordId, ' Second.Parent@Example.org ')).json();
    const invitee = await createUserFixture(server, { email: 'second.parent@example.org' });

    await invitee.post(`/invitations/${id}/accept`);

    expect((await fetchRecord(owner, recordId)).members).toMatchObject([
      { email: 'second.parent@example.org', state: 'active' },
    ]);
  });

  it('audits and notifies once when acceptance is repeated', async () => {
    const { owner, recordId, invitee, invitationUrl } = await createInvitationFixture();

    await Promise.all([1, 2].map(() => invitee.post(`${invitationUrl}/accept`)));

    expect(await listAuditActions(server, recordId)).toEqual([
      'record.created',
      'member.invited',
      'member.accepted',
    ]);
    expect(await listNotificationKinds(server, owner)).toEqual(['member_accepted']);
  });

  it('returns 404 to a user with another address', async () => {
    const { invitationUrl } = await createInvitationFixture();
    const stranger = await createUserFixture(server);

    const response = await stranger.post(`${invitationUrl}/accept`);

    expect([response.statusCode, response.json().code]).toEqual([404, 'invitation_not_found']);
  });

  it('refuses a withdrawn invitation', async () => {
    const { owner, invitee, memberUrl, invitationUrl } = await createInvitationFixture();
    await owner.delete(memberUrl);

    const response = await invitee.post(`${invitationUrl}/accept`);

    expect(response.json().code).toBe('invitation_not_found');
  });

  it('refuses an invitation after 14 days', async () => {
    const { invitee, invitationUrl } = await createInvitationFixture();
    await server.advanceClock(14 * DAY_MS);

    const response = await invitee.post(`${invitationUrl}/accept`);

    expect(response.json().code).toBe('invitation_expired');
  });

  it('accepts an expired invitation once it is resent', async () => {
    const { owner, invitee, memberUrl, invitationUrl } = await createInvitationFixture();
    await server.advanceClock(14 * DAY_MS);
    await owner.post(`${memberUrl}/resend`);

    const response = await invitee.post(`${invitationUrl}/accept`);

    expect(response.statusCode).toBe(204);
  });

  it('removes a declined invitation and notifies the owner', async () => {
    const { owner, recordId, invitee, invitationUrl } = await createInvitationFixture();

    await invitee.post(`${invitationUrl}/decline`);

    expect((await fetchRecord(owner, recordId)).members).toEqual([]);
    expect(await listNotificationKinds(server, owner)).toEqual(['member_declined']);
  });

  it.each(['accept', 'decline'])('lets the recipient %s on a lapsed plan', async (action) => {
    const { owner, invitee, invitationUrl } = await createInvitationFixture();
    await setSubscriptionFixture(server, owner, { status: 'lapsed' });

    const response = await invitee.post(`${invitationUrl}/${action}`);

    expect(response.statusCode).toBe(204);
  });
});

describe('the member limit', () => {
  it('admits exactly 10 of 14 concurrent invitations to two records', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    const recordIds = [recordId, await createRecordFixture(owner)];

    const responses = await Promise.all(
      Array.from({ length: 14 }, (_, index) =>
        inviteMember(owner, recordIds[index % 2], `viewer${index}@example.org`)
      )
    );

    const refusals = responses.filter((response) => response.statusCode !== 201);
    expect(refusals.map((response) => response.json().code)).toEqual(
      Array(4).fill('member_limit_reached')
    );
  });

  it('counts an address in two circles once', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    await inviteViewers(owner, recordId, 10);

    const response = await inviteMember(
      owner,
      await createRecordFixture(owner),
      'viewer0@example.org'
    );

    expect(response.statusCode).toBe(201);
  });

  it('does not count a withdrawn invitation', async () => {
    const { owner, recordId, memberUrl } = await createInvitationFixture();
    await owner.delete(memberUrl);

    const responses = await inviteViewers(owner, recordId, 10);

    expect(responses.map((response) => response.statusCode)).toEqual(Array(10).fill(201));
  });

  it('refuses to resend an expired invitation once 10 others are counted', async () => {
    const { owner, recordId, memberUrl } = await createInvitationFixture();
    await server.advanceClock(14 * DAY_MS);
    await inviteViewers(owner, recordId, 10);

    const response = await owner.post(`${memberUrl}/resend`);

    expect([response.statusCode, response.json().code]).toEqual([402, 'member_limit_reached']);
  });

  it('does not apply to the Guardian plan', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    await setSubscriptionFixture(server, owner, { plan: 'guardian' });

    await inviteViewers(owner, recordId, 11);

    expect((await fetchRecord(owner, recordId)).members).toHaveLength(11);
  });
});

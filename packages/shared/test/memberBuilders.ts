import { buildId, buildMemberPermissions, buildRecordSnapshot } from './buildRecordSnapshot';

/** Builds an active viewer with no grants. */
export function buildMember(overrides = {}) {
  return {
    id: buildId(),
    email: 'sofia@example.org',
    displayName: 'Sofia Alvarez',
    role: 'viewer',
    state: 'active',
    grants: [],
    canReadSensitive: false,
    endsAt: null,
    hasRecordKey: false,
    invitedAt: '2027-02-28T12:00:00.000Z',
    confirmedAt: '2027-02-28T12:00:00.000Z',
    ...overrides,
  };
}

export function buildInvitedMember(overrides = {}) {
  return buildMember({ state: 'invited', displayName: null, confirmedAt: null, ...overrides });
}

/** Builds a snapshot with the permissions of `member`. Its content is not filtered. */
export function buildMemberSnapshot(member, overrides = {}) {
  const { id: memberId, role, grants, canReadSensitive } = member;
  const permissions = buildMemberPermissions({ memberId, role, grants, canReadSensitive });
  return buildRecordSnapshot({ permissions, members: [member], ...overrides });
}

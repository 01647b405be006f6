import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@kinrelay/shared/common/dates';
import { generateUserKeyPair } from '@kinrelay/shared/keys/userKeyPair';
import { RECORD_SCOPES } from '@kinrelay/shared/records/scopes';
import { handoffRules } from '../../src/features/handoff/tables';
import { members } from '../../src/features/members/tables';
import { createRecordFixture, createUserFixture, setSubscriptionFixture } from '../fixtures';

export const CALLER_NAMES = [
  'stranger',
  'invited',
  'revoked',
  'expired',
  'unenrolled',
  'otherScopeContributor',
  'unreleased',
  'viewer',
  'released',
  'contributor',
  'owner',
];

/** Returns one user per caller name. They can be reused in any number of circles. */
export async function createCallersFixture(server) {
  const { publicKey, privateKey } = await generateUserKeyPair();
  const callers = {};
  for (const name of CALLER_NAMES) {
    const user = await createUserFixture(server, { publicKey, mfaEnrolled: name !== 'unenrolled' });
    callers[name] = { ...user, privateKey };
  }
  return callers;
}

function buildMemberships(scope, now) {
  const writeGrants = RECORD_SCOPES.map((name) => `${name}:write`);
  // These callers hold every right, so that only the state under test can refuse them.
  const fullAccess = { role: 'successor', grants: writeGrants, ruleState: 'released' };
  return {
    viewer: { role: 'viewer', grants: [`${scope}:read`] },
    contributor: { role: 'contributor', grants: [`${scope}:write`] },
    otherScopeContributor: {
      role: 'contributor',
      grants: [...writeGrants.filter((grant) => grant !== `${scope}:write`), 'emergencySheet'],
      canReadSensitive: true,
    },
    unreleased: { role: 'successor', ruleState: 'armed' },
    released: { role: 'successor', ruleState: 'released' },
    invited: { ...fullAccess, state: 'invited', userId: null },
    revoked: { ...fullAccess, state: 'revoked' },
    expired: { ...fullAccess, endsAt: now },
    unenrolled: fullAccess,
  };
}

/** Creates an empty record on a Guardian plan, with a membership for each of `callers`. */
export async function createCircleFixture(server, callers, scope) {
  const now = server.clock.now();
  await setSubscriptionFixture(server, callers.owner, { plan: 'guardian' });
  const recordId = await createRecordFixture(callers.owner);
  const rows = Object.entries(buildMemberships(scope, now)).map(([name, columns]) => ({
    name,
    id: randomUUID(),
    recordId,
    userId: callers[name].id,
    email: callers[name].email,
    state: 'active',
    invitedAt: addMilliseconds(now, -2 * DAY_MS),
    ...columns,
  }));
  const rules = rows
    .filter((row) => row.ruleState)
    .map((row) => ({ memberId: row.id, trigger: 'emergency', state: row.ruleState }));
  await server.database.insert(members).values(rows);
  await server.database.insert(handoffRules).values(rules);

  const memberIds = Object.fromEntries(rows.map((row) => [row.name, row.id]));
  return { ...callers, server, scope, recordId, recordPath: `/records/${recordId}`, memberIds };
}

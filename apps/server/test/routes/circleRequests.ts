import { randomUUID } from 'node:crypto';
import { decryptKeyChallenge } from '@kinrelay/shared/keys/keyChallenge';
import { factorResets } from '../../src/features/auth/tables';
import { generateEmail } from '../authFixtures';
import { createMemberFixture } from '../fixtures';
import { addKeyPairFixture } from '../keyFixtures';

const SUCCESSOR_PATH = '/records/:recordId/successors/:memberId';
const REQUEST_PATH = '/records/:recordId/emergency-requests';
const FUTURE_TIMESTAMP = '2030-01-01T00:00:00.000Z';
const REQUEST_BODY = { reason: 'Mom is in the hospital.' };
const MEMBER_ACCESS = {
  role: 'contributor',
  grants: ['diet:write'],
  canReadSensitive: false,
  endsAt: FUTURE_TIMESTAMP,
};

function defineMemberRequest(callerName, body) {
  return ({ memberIds }) => ({ params: { memberId: memberIds[callerName] }, body });
}

function createInvitationRequest({ memberIds }) {
  return { params: { invitationId: memberIds.invited } };
}

function buildKeyBody({ publicKey }) {
  return { keyVersion: 1, publicKey, wrappedKey: 'A'.repeat(107) };
}

async function createDecisionRequest({ unreleased, recordPath }) {
  await unreleased.post(`${recordPath}/emergency-requests`, REQUEST_BODY);
  const { handoff } = (await unreleased.get(recordPath)).json();
  return { params: { requestId: handoff.requests[0].id } };
}

async function allowTransfer({ owner, recordPath, memberIds }) {
  const path = `${recordPath}/successors/${memberIds.released}/transfer-permission`;
  await owner.put(path, { isAllowed: true });
}

async function claimOwnership(circle) {
  await allowTransfer(circle);
  await circle.released.post(`${circle.recordPath}/ownership-claim`);
}

/** The drill is the unreleased successor's, and is open. */
async function createDrillRequest({ owner, unreleased, recordPath, memberIds }) {
  await owner.post(`${recordPath}/drills`, { memberId: memberIds.unreleased });
  const [drill] = (await owner.get(`${recordPath}/drills`)).json();
  await unreleased.post(`${recordPath}/drills/${drill.id}/preview`);
  return { params: { drillId: drill.id } };
}

/** The reset is of the owner's sign-in. */
async function createResetRequest({ server, owner }) {
  const id = randomUUID();
  const completesAt = new Date(FUTURE_TIMESTAMP);
  await server.database.delete(factorResets);
  await server.database
    .insert(factorResets)
    .values({ id, userId: owner.id, completesAt, warningId: randomUUID() });
  return { params: { id } };
}

/** Valid requests to the routes of members, keys, hand-off, drills and resets, given a circle. */
export const CIRCLE_REQUESTS = {
  'POST /records/:recordId/members': () => ({ body: { ...MEMBER_ACCESS, email: generateEmail() } }),
  'PUT /records/:recordId/members/:memberId': defineMemberRequest('viewer', MEMBER_ACCESS),
  'DELETE /records/:recordId/members/:memberId': defineMemberRequest('viewer'),
  'POST /records/:recordId/members/:memberId/resend': defineMemberRequest('invited'),
  'POST /invitations/:invitationId/accept': createInvitationRequest,
  'POST /invitations/:invitationId/decline': createInvitationRequest,
  'DELETE /records/:recordId/membership': () => ({}),
  'POST /records/:recordId/membership/challenge': () => ({}),
  'POST /records/:recordId/membership/confirm': async ({ unreleased, recordPath }) => {
    const { challenge } = (await unreleased.post(`${recordPath}/membership/challenge`)).json();
    return { body: { secret: await decryptKeyChallenge(challenge, unreleased.privateKey) } };
  },
  'POST /records/:recordId/key': ({ owner }) => ({ body: buildKeyBody(owner) }),
  'PUT /records/:recordId/key/copies/:userId': async ({ server, owner, recordId, recordPath }) => {
    await owner.post(`${recordPath}/key`, buildKeyBody(owner));
    const successor = await createMemberFixture(server, recordId, { role: 'successor' });
    const keyBody = buildKeyBody(await addKeyPairFixture(server, successor));
    return { params: { userId: successor.id }, body: { ...keyBody, isConfirmed: false } };
  },
  [`POST ${SUCCESSOR_PATH}/rules`]: defineMemberRequest('unreleased', {
    trigger: 'scheduled',
    releaseAt: FUTURE_TIMESTAMP,
  }),
  [`DELETE ${SUCCESSOR_PATH}/rules/:trigger`]: ({ memberIds }) => ({
    params: { memberId: memberIds.unreleased, trigger: 'scheduled' },
  }),
  [`PUT ${SUCCESSOR_PATH}/deny-by-default`]: defineMemberRequest('unreleased', {
    isDeniedByDefault: true,
  }),
  [`POST ${SUCCESSOR_PATH}/test`]: defineMemberRequest('unreleased'),
  [`POST ${SUCCESSOR_PATH}/end-access`]: defineMemberRequest('released'),
  [`POST ${REQUEST_PATH}`]: () => ({ body: REQUEST_BODY }),
  [`POST ${REQUEST_PATH}/:requestId/approve`]: createDecisionRequest,
  [`POST ${REQUEST_PATH}/:requestId/deny`]: createDecisionRequest,
  [`POST ${REQUEST_PATH}/:requestId/cancel`]: createDecisionRequest,
  [`PUT ${SUCCESSOR_PATH}/transfer-permission`]: defineMemberRequest('released', {
    isAllowed: true,
  }),
  'POST /records/:recordId/ownership-claim': allowTransfer,
  'DELETE /records/:recordId/ownership-claim': claimOwnership,
  [`DELETE ${SUCCESSOR_PATH}/ownership-claim`]: async (circle) => {
    await claimOwnership(circle);
    return { params: { memberId: circle.memberIds.released } };
  },
  'GET /records/:recordId/drills': () => ({}),
  'POST /records/:recordId/drills': ({ memberIds }) => ({
    body: { memberId: memberIds.unreleased },
  }),
  'POST /records/:recordId/drills/:drillId/preview': createDrillRequest,
  'POST /records/:recordId/drills/:drillId/result': async (circle) => ({
    ...(await createDrillRequest(circle)),
    body: { foundItems: ['rescuePlan'] },
  }),
  'POST /auth/resets/:id/cancel': createResetRequest,
  'POST /auth/resets/:id/approve': createResetRequest,
};

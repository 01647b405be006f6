import { DAY_MS } from '@kinrelay/shared/common/dates';
import { recordHeartbeat } from '../src/features/handoff/heartbeats';
import { createMemberFixture, createOwnerFixture, createSessionFixture } from './fixtures';

export const CHECK_IN_RULE = { trigger: 'missed_checkin', intervalDays: 7, graceDays: 2 };

/** Adds a successor, and returns the requests and reads that concern them. */
export async function addSuccessorFixture(server, { owner, recordId }, overrides = {}) {
  const successor = await createMemberFixture(server, recordId, {
    role: 'successor',
    ...overrides,
  });
  const recordPath = `/records/${recordId}`;
  const successorPath = `${recordPath}/successors/${successor.memberId}`;
  const getSnapshot = async (user) => (await user.get(recordPath)).json();
  const listRows = async (name) =>
    (await getSnapshot(owner)).handoff[name].filter((row) => row.memberId === successor.memberId);
  const getRequest = async () => (await listRows('requests'))[0];
  const postReverified = async (path, body) =>
    (await createSessionFixture(server, successor)).post(`${recordPath}/${path}`, body);

  return {
    owner,
    successor,
    recordId,
    recordPath,
    successorPath,
    getSnapshot,
    getRequest,
    getRule: async (trigger) => (await listRows('rules')).find((rule) => rule.trigger === trigger),
    isReleased: async () => (await getSnapshot(successor)).permissions.isReleased,
    armRule: (body = CHECK_IN_RULE) => owner.post(`${successorPath}/rules`, body),
    requestAccess: (reason = 'Mom is in the hospital.') =>
      postReverified('emergency-requests', { reason }),
    decideRequest: async (decision) =>
      owner.post(`${recordPath}/emergency-requests/${(await getRequest()).id}/${decision}`),
    allowTransfer: (isAllowed = true) =>
      owner.put(`${successorPath}/transfer-permission`, { isAllowed }),
    claimOwnership: () => postReverified('ownership-claim'),
  };
}

/** Creates an owner on the trial, with one record and one active successor. */
export async function createHandoffFixture(server, overrides = {}) {
  return addSuccessorFixture(server, await createOwnerFixture(server), overrides);
}

export function getFutureTimestamp(server, durationMs) {
  return new Date(server.clock.now().getTime() + durationMs).toISOString();
}

/** Sends the waiting e-mails, advances the clock and runs the jobs. */
export async function runJobsAfter(server, durationMs) {
  await server.runJobs();
  await server.advanceClock(durationMs);
  await server.runJobs();
}

/** Advances the clock with no heartbeats, then restarts the API. */
export async function simulateOutage(server, durationMs) {
  server.clock.offsetMs += durationMs;
  await recordHeartbeat(server.dependencies, 'api');
}

export function refuseMail(server, user, smtpCode) {
  server.mailbox.refusalCodes.set(user.email, smtpCode).set(user.secondEmail, smtpCode);
}

export async function createArmedRuleFixture(server) {
  const fixture = await createHandoffFixture(server);
  await fixture.armRule();
  return fixture;
}

export async function createPendingRuleFixture(server) {
  const fixture = await createArmedRuleFixture(server);
  await runJobsAfter(server, 9 * DAY_MS);
  return fixture;
}

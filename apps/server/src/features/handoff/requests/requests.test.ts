import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kinrelay/shared/common/dates';
import { afterEach, expect, it } from 'vitest';
import { createTestServer } from '../../../../test/createTestServer';
import {
  listAuditActions,
  listNotificationKinds,
  setSubscriptionFixture,
} from '../../../../test/fixtures';
import {
  addSuccessorFixture,
  createHandoffFixture,
  getFutureTimestamp,
  runJobsAfter,
  simulateOutage,
} from '../../../../test/handoffFixtures';
import { careRecords } from '../../records/tables';
import { processDueHandoffs } from '../processDueHandoffs';

const server = await createTestServer();

afterEach(() => server.database.delete(careRecords));

/** The plan has lapsed, as it usually has at a hand-off. */
async function createRequestFixture(memberOverrides) {
  const fixture = await createHandoffFixture(server, memberOverrides);
  await setSubscriptionFixture(server, fixture.owner, { status: 'lapsed' });
  await fixture.requestAccess('Mom had a stroke.');
  return fixture;
}

it('e-mails both addresses of the owner, without the reason', async () => {
  const { owner } = await createRequestFixture();

  await server.runJobs();

  const [message] = server.mailbox.getMessages(owner.secondEmail);
  expect(server.mailbox.getMessages(owner.email)).toHaveLength(1);
  expect(message.subject).toBe('Sofia Alvarez is asking for emergency access');
  expect(message.text).not.toContain('stroke');
});

it('shows the owner the reason in the record', async () => {
  const { getRequest } = await createRequestFixture();

  const request = await getRequest();

  expect(request).toMatchObject({ reason: 'Mom had a stroke.', state: 'open' });
});

it('returns 403 when the second factor is older than 5 minutes', async () => {
  const { successor, recordPath } = await createHandoffFixture(server);
  await server.advanceClock(6 * MINUTE_MS);

  const response = await successor.post(`${recordPath}/emergency-requests`, { reason: 'Help' });

  expect(response.json().code).toBe('reverification_required');
});

it('returns 400 for a blank reason', async () => {
  const { requestAccess } = await createHandoffFixture(server);

  const response = await requestAccess(' \n');

  expect(response.json().details).toEqual({ field: 'reason', reason: 'Say why you need access.' });
});

it('returns 409 for a second open request', async () => {
  const { requestAccess } = await createRequestFixture();

  const response = await requestAccess();

  expect(response.json().code).toBe('request_already_open');
});

it('releases on approval and notifies the successor', async () => {
  const { decideRequest, isReleased, successor } = await createRequestFixture();

  await decideRequest('approve');

  expect(await isReleased()).toBe(true);
  expect(await listNotificationKinds(server, successor)).toEqual(['emergency_request_approved']);
});

it('never releases after a denial', async () => {
  const { decideRequest, isReleased } = await createRequestFixture();

  await decideRequest('deny');
  await runJobsAfter(server, 10 * DAY_MS);

  expect(await isReleased()).toBe(false);
});

it('does not apply a stale approval to a newer request', async () => {
  const { owner, recordPath, getRequest, decideRequest, requestAccess } =
    await createRequestFixture();
  const { id } = await getRequest();
  await decideRequest('deny');
  await requestAccess();

  const response = await owner.post(`${recordPath}/emergency-requests/${id}/approve`);

  expect(response.json().code).toBe('request_not_open');
});

it.each([
  [72 * HOUR_MS - 1, 'open'],
  [72 * HOUR_MS, 'auto_released'],
])('has, after %i ms without a reply, state %s', async (elapsedMs, expectedState) => {
  const { getRequest } = await createRequestFixture();

  await runJobsAfter(server, elapsedMs);

  expect((await getRequest()).state).toBe(expectedState);
});

it('denies an unanswered request with deny by default', async () => {
  const { owner, successor, successorPath, getRequest, isReleased } = await createRequestFixture();

  await owner.put(`${successorPath}/deny-by-default`, { isDeniedByDefault: true });
  await runJobsAfter(server, 72 * HOUR_MS);

  expect((await getRequest()).state).toBe('denied');
  expect(await isReleased()).toBe(false);
  expect(await listNotificationKinds(server, successor)).toContain('emergency_request_auto_denied');
});

it('stays open after a check-in', async () => {
  const { owner, getRequest } = await createRequestFixture();

  await owner.post('/check-in');

  expect((await getRequest()).state).toBe('open');
});

it('is extended by an outage', async () => {
  const { getRequest } = await createRequestFixture();
  await server.runJobs();

  await simulateOutage(server, 4 * DAY_MS);
  await server.runJobs();

  expect(await getRequest()).toMatchObject({
    state: 'open',
    decideBy: getFutureTimestamp(server, DAY_MS),
  });
});

it('gives a full window when the worker was down since the request', async () => {
  const { getRequest } = await createRequestFixture();

  await simulateOutage(server, 10 * DAY_MS);
  await runJobsAfter(server, 0);

  expect(await getRequest()).toMatchObject({
    state: 'open',
    decideBy: getFutureTimestamp(server, 72 * HOUR_MS),
  });
});

it('does not release to a member past their end date', async () => {
  const { recordId } = await createRequestFixture({
    endsAt: new Date(getFutureTimestamp(server, DAY_MS)),
  });
  await server.runJobs();
  await server.advanceClock(72 * HOUR_MS);

  await processDueHandoffs(server.dependencies);

  expect((await listAuditActions(server, recordId)).at(-1)).toBe('emergency_request.cancelled');
});

it('can be withdrawn by its successor', async () => {
  const { successor, recordPath, getRequest } = await createRequestFixture();
  const { id } = await getRequest();

  await successor.post(`${recordPath}/emergency-requests/${id}/cancel`);

  expect((await getRequest()).state).toBe('cancelled');
});

it('returns 404 when another successor withdraws it', async () => {
  const fixture = await createRequestFixture();
  const { successor } = await addSuccessorFixture(server, fixture);
  const { id } = await fixture.getRequest();

  const response = await successor.post(`${fixture.recordPath}/emergency-requests/${id}/cancel`);

  expect(response.statusCode).toBe(404);
});

it("returns 404 when another record's owner approves it", async () => {
  const { getRequest } = await createRequestFixture();
  const { owner, recordPath } = await createHandoffFixture(server);
  const { id } = await getRequest();

  const response = await owner.post(`${recordPath}/emergency-requests/${id}/approve`);

  expect(response.statusCode).toBe(404);
});

it(
  'has one outcome when two workers reach the deadline while the owner denies',
  { repeats: 5 },
  async () => {
    const { owner, successor, recordId, recordPath, getRequest, isReleased } =
      await createRequestFixture();
    const { id } = await getRequest();
    await server.runJobs();
    await server.advanceClock(72 * HOUR_MS);

    const [response] = await Promise.all([
      owner.post(`${recordPath}/emergency-requests/${id}/deny`),
      processDueHandoffs(server.dependencies),
      processDueHandoffs(server.dependencies),
    ]);

    const outcome = { 204: 'denied', 409: 'auto_released' }[response.statusCode];
    expect(await listAuditActions(server, recordId)).toEqual([
      'record.created',
      'emergency_request.created',
      `emergency_request.${outcome}`,
    ]);
    expect(await listNotificationKinds(server, owner)).toEqual([
      'emergency_request_created',
      `emergency_request_${outcome}`,
    ]);
    expect(await listNotificationKinds(server, successor)).toEqual([
      `emergency_request_${outcome}`,
    ]);
    expect(await isReleased()).toBe(outcome === 'auto_released');
  }
);

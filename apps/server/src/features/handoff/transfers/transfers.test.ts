import { DAY_MS } from '@kinrelay/shared/common/dates';
import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, it } from 'vitest';
import { createTestServer } from '../../../../test/createTestServer';
import {
  createMemberFixture,
  listNotificationKinds,
  setSubscriptionFixture,
} from '../../../../test/fixtures';
import {
  addSuccessorFixture,
  CHECK_IN_RULE,
  createHandoffFixture,
  getFutureTimestamp,
  runJobsAfter,
} from '../../../../test/handoffFixtures';
import { users } from '../../auth/tables';
import { letterArchives } from '../../exports/tables';
import { wrappedKeys } from '../../keys/tables';
import { careRecords } from '../../records/tables';
import { processDueHandoffs } from '../processDueHandoffs';

const server = await createTestServer();

afterEach(() => server.database.delete(careRecords));

async function releaseAndAllowTransfer(fixture) {
  await fixture.allowTransfer();
  await fixture.requestAccess();
  await fixture.decideRequest('approve');
  return fixture;
}

async function createClaimFixture() {
  const fixture = await releaseAndAllowTransfer(await createHandoffFixture(server));
  await fixture.claimOwnership();
  return fixture;
}

async function getSuccessorRole({ getSnapshot, successor }) {
  return (await getSnapshot(successor)).permissions.role;
}

describe('a claim', () => {
  it('is refused before release', async () => {
    const { allowTransfer, claimOwnership } = await createHandoffFixture(server);
    await allowTransfer();

    const response = await claimOwnership();

    expect(response.json().code).toBe('successor_not_released');
  });

  it("is refused without the owner's permission", async () => {
    const fixture = await releaseAndAllowTransfer(await createHandoffFixture(server));
    await fixture.allowTransfer(false);

    const response = await fixture.claimOwnership();

    expect(response.json().code).toBe('transfer_not_allowed');
  });

  it('is refused while another is open', async () => {
    const second = await addSuccessorFixture(server, await createClaimFixture());
    await releaseAndAllowTransfer(second);

    const response = await second.claimOwnership();

    expect(response.json().code).toBe('transfer_already_claimed');
  });

  it('notifies the owner and the circle', async () => {
    const fixture = await releaseAndAllowTransfer(await createHandoffFixture(server));
    const viewer = await createMemberFixture(server, fixture.recordId);

    await fixture.claimOwnership();

    expect(await listNotificationKinds(server, fixture.owner)).toContain(
      'ownership_transfer_claimed'
    );
    expect(await listNotificationKinds(server, viewer)).toEqual(['ownership_transfer_claimed']);
  });

  it('does not complete before 7 days', async () => {
    const fixture = await createClaimFixture();

    await runJobsAfter(server, 7 * DAY_MS - 1);

    expect(await getSuccessorRole(fixture)).toBe('successor');
  });

  it.each([
    [
      'an objection',
      ({ owner, successorPath }) => owner.delete(`${successorPath}/ownership-claim`),
    ],
    [
      'a withdrawal',
      ({ successor, recordPath }) => successor.delete(`${recordPath}/ownership-claim`),
    ],
    ['ending access', ({ owner, successorPath }) => owner.post(`${successorPath}/end-access`)],
    ['removing the permission', ({ allowTransfer }) => allowTransfer(false)],
    [
      "the claimant's account deletion",
      ({ successor }) =>
        server.database
          .update(users)
          .set({ deletionDueAt: new Date(getFutureTimestamp(server, 30 * DAY_MS)) })
          .where(eq(users.id, successor.id)),
    ],
  ])('is cancelled by %s', async (_title, cancelClaim) => {
    const fixture = await createClaimFixture();

    await cancelClaim(fixture);
    await runJobsAfter(server, 7 * DAY_MS);

    expect(await getSuccessorRole(fixture)).toBe('successor');
    expect(await listNotificationKinds(server, fixture.successor)).toContain(
      'ownership_transfer_cancelled'
    );
  });
});

describe('a completed transfer', () => {
  it("puts the record under the successor's own trial", async () => {
    const { owner, successor, getSnapshot } = await createClaimFixture();
    await setSubscriptionFixture(server, owner, { status: 'lapsed' });

    await runJobsAfter(server, 7 * DAY_MS);

    expect(await getSnapshot(successor)).toMatchObject({
      permissions: { role: 'owner', isPlanLapsed: false },
      members: [],
      handoff: { rules: [], requests: [], transfers: [{ state: 'completed' }] },
    });
  });

  it("ends the previous owner's access", async () => {
    const { owner, recordPath } = await createClaimFixture();

    await runJobsAfter(server, 7 * DAY_MS);

    expect((await owner.get(recordPath)).statusCode).toBe(404);
    expect(await listNotificationKinds(server, owner)).toContain('ownership_transfer_completed');
  });

  it("deletes only the previous owner's wrapped key", async () => {
    const { owner, successor, recordId } = await createClaimFixture();
    await server.database
      .insert(wrappedKeys)
      .values([owner, successor].map(({ id }) => ({ recordId, userId: id, wrappedKey: 'key' })));

    await runJobsAfter(server, 7 * DAY_MS);

    expect(await server.database.select().from(wrappedKeys)).toMatchObject([
      { userId: successor.id },
    ]);
  });

  it("archives the letter under the previous owner's name", async () => {
    await createClaimFixture();
    await server.runJobs();
    await server.advanceClock(7 * DAY_MS);

    await processDueHandoffs(server.dependencies);

    const [archive] = await server.database.select().from(letterArchives);
    expect(server.keyRing.decrypt(archive).ownerName).toBe('Maria Alvarez');
  });

  it("cancels other successors' rules that ran on the previous owner's clock", async () => {
    const second = await addSuccessorFixture(server, await createClaimFixture());
    await second.armRule({ ...CHECK_IN_RULE, intervalDays: 4 });
    await second.armRule({
      trigger: 'scheduled',
      releaseAt: getFutureTimestamp(server, 8 * DAY_MS),
    });
    await runJobsAfter(server, 6 * DAY_MS);

    await runJobsAfter(server, DAY_MS);
    await runJobsAfter(server, 5 * DAY_MS);

    const { handoff } = await second.getSnapshot(second.successor);
    expect(handoff.rules).toMatchObject([{ trigger: 'emergency', state: 'armed' }]);
  });

  it('gives the new owner a full window for an open request', async () => {
    const first = await createClaimFixture();
    const second = await addSuccessorFixture(server, first);
    await runJobsAfter(server, 5 * DAY_MS);
    await second.requestAccess();

    await runJobsAfter(server, 2 * DAY_MS);

    const { handoff } = await first.getSnapshot(first.successor);
    expect(handoff.requests).toMatchObject([
      { state: 'open', decideBy: getFutureTimestamp(server, 3 * DAY_MS) },
    ]);
    expect(await listNotificationKinds(server, first.successor)).toContain(
      'emergency_request_restarted'
    );
  });
});

import { DAY_MS, MINUTE_MS } from '@kinrelay/shared/common/dates';
import { eq, sql } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import {
  createMemberFixture,
  createOwnerFixture,
  createReleasedSuccessorFixture,
  createUserFixture,
  listNotificationKinds,
} from '../../../test/fixtures';
import {
  createHandoffFixture,
  getFutureTimestamp,
  runJobsAfter,
} from '../../../test/handoffFixtures';
import { runInTransaction } from '../../database/runInTransaction';
import { users } from '../auth/tables';
import { handoffRules } from '../handoff/tables';
import { markRecordChanged } from '../records/markRecordChanged';
import { deleteDueAccounts } from './deleteDueAccounts';

const server = await createTestServer();

async function hasAccountAfterDays(user, dayCount) {
  await server.advanceClock(dayCount * DAY_MS);
  await server.runJobs();
  return (await server.database.$count(users, eq(users.id, user.id))) === 1;
}

async function waitForBlockedQuery() {
  const query = sql`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => (await server.database.execute(query)).rowCount > 0, 10_000);
}

it('requires a second factor within 5 minutes', async () => {
  const user = await createUserFixture(server);
  await server.advanceClock(6 * MINUTE_MS);

  const response = await user.post('/me/deletion');

  expect(response.json().code).toBe('reverification_required');
});

it('notifies the successors', async () => {
  const { owner, recordId } = await createOwnerFixture(server);
  const successor = await createMemberFixture(server, recordId, { role: 'successor' });

  await owner.post('/me/deletion');

  expect(await listNotificationKinds(server, successor)).toEqual(['owner_deletion_requested']);
});

it.each([
  [29, true],
  [30, false],
])('after %i days, the account exists: %s', async (dayCount, expectedToExist) => {
  const { owner } = await createOwnerFixture(server);

  await owner.post('/me/deletion');

  expect(await hasAccountAfterDays(owner, dayCount)).toBe(expectedToExist);
});

it('keeps the account when the deletion is cancelled', async () => {
  const { owner } = await createOwnerFixture(server);
  await owner.post('/me/deletion');

  await owner.delete('/me/deletion');

  expect(await hasAccountAfterDays(owner, 31)).toBe(true);
});

it('suspends the deletion after an emergency release', async () => {
  const { owner, recordId } = await createOwnerFixture(server);
  await owner.post('/me/deletion');

  await createReleasedSuccessorFixture(server, recordId);

  expect(await hasAccountAfterDays(owner, 31)).toBe(true);
});

it('notifies the owner when a successor’s account is deleted', async () => {
  const { owner, recordId } = await createOwnerFixture(server);
  const successor = await createMemberFixture(server, recordId, { role: 'successor' });
  await successor.post('/me/deletion');

  await server.advanceClock(30 * DAY_MS);
  await server.runJobs();

  expect(await listNotificationKinds(server, owner)).toContain('member_account_deleted');
});

it('suspends the deletion while a scheduled rule is released', async () => {
  const { owner, armRule } = await createHandoffFixture(server);
  await armRule({ trigger: 'scheduled', releaseAt: getFutureTimestamp(server, MINUTE_MS) });
  await runJobsAfter(server, MINUTE_MS);

  await owner.post('/me/deletion');

  expect(await hasAccountAfterDays(owner, 31)).toBe(true);
});

it('resumes the deletion when the owner ends the access', async () => {
  const { owner, recordId } = await createOwnerFixture(server);
  const { memberId } = await createReleasedSuccessorFixture(server, recordId);
  await owner.post('/me/deletion');

  await owner.post(`/records/${recordId}/successors/${memberId}/end-access`);

  expect(await hasAccountAfterDays(owner, 30)).toBe(false);
});

it('keeps a record whose release commits while the deletion is running', async () => {
  const { owner, successor, recordId, recordPath } = await createHandoffFixture(server);
  await owner.post('/me/deletion');
  await server.advanceClock(30 * DAY_MS);
  let deletion;

  await runInTransaction(server.dependencies, async (context) => {
    await markRecordChanged(context, recordId);
    await context.database
      .update(handoffRules)
      .set({ state: 'released' })
      .where(eq(handoffRules.memberId, successor.memberId));
    deletion = deleteDueAccounts(server.dependencies);
    await waitForBlockedQuery();
  });
  await deletion;

  expect((await successor.get(recordPath)).statusCode).toBe(200);
});

it('asks for no check-in while the deletion is scheduled', async () => {
  const { owner, armRule } = await createHandoffFixture(server);
  await armRule();

  await owner.post('/me/deletion');

  expect((await owner.get('/check-in')).json()).toEqual({ checkIn: null });
});

it('asks for no check-in once the only successor’s account is deleted', async () => {
  const { owner, successor, armRule } = await createHandoffFixture(server);
  await armRule({ trigger: 'missed_checkin', intervalDays: 90, graceDays: 2 });
  await successor.post('/me/deletion');

  await runJobsAfter(server, 30 * DAY_MS);

  expect((await owner.get('/check-in')).json()).toEqual({ checkIn: null });
});

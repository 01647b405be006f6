import { DAY_MS, MINUTE_MS } from '@kinrelay/shared/common/dates';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import {
  createMemberFixture,
  createOwnerFixture,
  createReleasedSuccessorFixture,
  createUserFixture,
  listNotificationKinds,
} from '../../../test/fixtures';
import { users } from '../auth/tables';

const server = await createTestServer();

async function hasAccountAfterDays(user, dayCount) {
  await server.advanceClock(dayCount * DAY_MS);
  await server.runJobs();
  return (await server.database.$count(users, eq(users.id, user.id))) === 1;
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

import { addMilliseconds, DAY_MS } from '@kinrelay/shared/common/dates';
import { expect, it } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import {
  createMemberFixture,
  createOwnerFixture,
  createRecordFixture,
  listNotificationKinds,
} from '../../../test/fixtures';
import { grantPlan } from './grantPlan';

const server = await createTestServer();

function grantGuardian({ email }, dayCount) {
  return grantPlan(server.dependencies, {
    email,
    plan: 'guardian',
    until: addMilliseconds(server.clock.now(), dayCount * DAY_MS),
  });
}

async function getOverview(user) {
  return (await user.get('/billing/plan')).json();
}

it('starts a Family trial with the first record', async () => {
  const { owner } = await createOwnerFixture(server);

  expect((await getOverview(owner)).subscription).toMatchObject({
    plan: 'family',
    status: 'trial',
  });
});

it('reports no subscription for an invited member', async () => {
  const { recordId } = await createOwnerFixture(server);

  const member = await createMemberFixture(server, recordId);

  expect((await getOverview(member)).subscription).toBeNull();
});

it('counts one address in two circles as one member', async () => {
  const { owner, recordId } = await createOwnerFixture(server);
  const member = await createMemberFixture(server, recordId);

  await createMemberFixture(server, await createRecordFixture(owner), {
    userId: member.id,
    email: member.email,
  });

  expect((await getOverview(owner)).usage).toEqual({
    recordCount: 2,
    memberCount: 1,
    storageBytes: 0,
  });
});

it('activates a plan that the operator grants', async () => {
  const { owner } = await createOwnerFixture(server);

  await grantGuardian(owner, 365);

  expect((await getOverview(owner)).subscription).toMatchObject({
    plan: 'guardian',
    status: 'active',
  });
});

it('names the address when a grant finds no account', async () => {
  await expect(grantGuardian({ email: 'nobody@example.org' }, 1)).rejects.toThrow(
    'email "nobody@example.org" has no account'
  );
});

it('returns to the remaining trial when a shorter grant ends', async () => {
  const { owner } = await createOwnerFixture(server);
  await grantGuardian(owner, 2);

  await server.advanceClock(3 * DAY_MS);
  await server.runJobs();

  expect((await getOverview(owner)).subscription.status).toBe('trial');
});

it('lapses as Guardian when the trial ends after a Guardian plan', async () => {
  const { owner } = await createOwnerFixture(server);
  await grantGuardian(owner, 2);

  await server.advanceClock(30 * DAY_MS);
  await server.runJobs();

  expect((await getOverview(owner)).subscription).toMatchObject({
    plan: 'guardian',
    status: 'lapsed',
  });
});

it.each([
  [26, 'trial_ending'],
  [30, 'plan_lapsed'],
])('notifies the owner once after %i days with %s', async (dayCount, expectedKind) => {
  const { owner } = await createOwnerFixture(server);

  await server.advanceClock(dayCount * DAY_MS);
  await Promise.all([server.runJobs(), server.runJobs()]);

  expect(await listNotificationKinds(server, owner)).toEqual([expectedKind]);
});

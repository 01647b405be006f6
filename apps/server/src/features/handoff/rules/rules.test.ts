import { DAY_MS, HOUR_MS } from '@kinrelay/shared/common/dates';
import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createTestServer } from '../../../../test/createTestServer';
import { listNotificationKinds, setSubscriptionFixture } from '../../../../test/fixtures';
import {
  addSuccessorFixture,
  CHECK_IN_RULE,
  createHandoffFixture,
  getFutureTimestamp,
  runJobsAfter,
} from '../../../../test/handoffFixtures';
import { runInTransaction } from '../../../database/runInTransaction';
import { users } from '../../auth/tables';
import { members } from '../../members/tables';
import { careRecords } from '../../records/tables';
import { processDueHandoffs } from '../processDueHandoffs';
import { resumeOwnerRules } from '../resumeOwnerRules';
import {
  activateSuccessorRules,
  cancelSuccessorRules,
  createSuccessorRules,
} from '../successorRules';

const server = await createTestServer();

afterEach(() => server.database.delete(careRecords));

function buildScheduledRule(delayMs) {
  return { trigger: 'scheduled', releaseAt: getFutureTimestamp(server, delayMs) };
}

async function createScheduledFixture(delayMs, memberOverrides) {
  const fixture = await createHandoffFixture(server, memberOverrides);
  await fixture.armRule(buildScheduledRule(delayMs));
  return fixture;
}

describe('a scheduled rule', () => {
  it('notifies the owner 7 days before', async () => {
    const { owner } = await createScheduledFixture(10 * DAY_MS);

    await runJobsAfter(server, 3 * DAY_MS);

    expect(await listNotificationKinds(server, owner)).toContain('handoff_rule_advance_notice');
  });

  it('notifies the owner at once when it is under 7 days away', async () => {
    const { owner } = await createScheduledFixture(2 * DAY_MS);

    await server.runJobs();

    expect(await listNotificationKinds(server, owner)).toEqual(['handoff_rule_advance_notice']);
  });

  it.each([
    [10 * DAY_MS - 1, false],
    [10 * DAY_MS, true],
  ])('due in 10 days has, after %i ms, isReleased %s', async (elapsedMs, expectedIsReleased) => {
    const { isReleased } = await createScheduledFixture(10 * DAY_MS);

    await runJobsAfter(server, elapsedMs);

    expect(await isReleased()).toBe(expectedIsReleased);
  });

  it('does not release at a date that was replaced', async () => {
    const { armRule, isReleased } = await createScheduledFixture(2 * DAY_MS);

    await armRule(buildScheduledRule(20 * DAY_MS));
    await runJobsAfter(server, 3 * DAY_MS);

    expect(await isReleased()).toBe(false);
  });

  it('can be cancelled on a lapsed plan', async () => {
    const { owner, successorPath, isReleased } = await createScheduledFixture(DAY_MS);
    await setSubscriptionFixture(server, owner, { status: 'lapsed' });

    await owner.delete(`${successorPath}/rules/scheduled`);
    await runJobsAfter(server, DAY_MS);

    expect(await isReleased()).toBe(false);
  });

  it('releases although another row fails', async () => {
    const corrupt = await createScheduledFixture(DAY_MS);
    const { isReleased } = await createScheduledFixture(DAY_MS);
    await server.database
      .update(careRecords)
      .set({ content: Buffer.alloc(40) })
      .where(eq(careRecords.id, corrupt.recordId));
    const logger = { error: vi.fn() };
    await server.advanceClock(DAY_MS);

    await processDueHandoffs({ ...server.dependencies, logger });

    expect(await isReleased()).toBe(true);
    expect(logger.error).toHaveBeenCalledOnce();
  });
});

describe('arming a rule', () => {
  it.each([
    [
      { trigger: 'scheduled', releaseAt: '2020-01-01T00:00:00Z' },
      'releaseAt',
      'This time has already passed. Choose a later one.',
    ],
    [
      { trigger: 'scheduled', releaseAt: '9999-01-01T00:00:00Z' },
      'releaseAt',
      'Choose a date within 100 years.',
    ],
    [
      { ...CHECK_IN_RULE, intervalDays: 0 },
      'intervalDays',
      'Enter a whole number of days from 1 to 365.',
    ],
    [
      { ...CHECK_IN_RULE, graceDays: 1.5 },
      'graceDays',
      'Enter a whole number of days from 0 to 30.',
    ],
  ])('refuses %o and stores nothing', async (body, field, reason) => {
    const { armRule, getRule } = await createHandoffFixture(server);

    const response = await armRule(body);

    expect(response.json().details).toEqual({ field, reason });
    expect(await getRule(body.trigger)).toBeUndefined();
  });

  it('returns 402 on a lapsed plan', async () => {
    const { owner, armRule } = await createHandoffFixture(server);
    await setSubscriptionFixture(server, owner, { status: 'lapsed' });

    const response = await armRule();

    expect(response.statusCode).toBe(402);
  });

  it("returns 404 for another record's successor", async () => {
    const { owner, recordPath } = await createHandoffFixture(server);
    const { successor } = await createHandoffFixture(server);

    const response = await owner.post(
      `${recordPath}/successors/${successor.memberId}/rules`,
      CHECK_IN_RULE
    );

    expect(response.json().code).toBe('successor_not_found');
  });

  it('counts as a check-in', async () => {
    const { armRule, getRule } = await createHandoffFixture(server);
    await armRule();
    await runJobsAfter(server, 9 * DAY_MS);

    await armRule(buildScheduledRule(20 * DAY_MS));

    expect((await getRule('missed_checkin')).state).toBe('armed');
  });

  it('hides the rule from other successors', async () => {
    const first = await createScheduledFixture(DAY_MS);
    const { successor, getSnapshot } = await addSuccessorFixture(server, first);

    const { handoff } = await getSnapshot(successor);

    expect(handoff.rules).toMatchObject([{ memberId: successor.memberId, trigger: 'emergency' }]);
  });
});

describe('ending access', () => {
  it('cancels the past date, re-arms the other rules and checks in', async () => {
    const { owner, successorPath, armRule, getRule, isReleased } =
      await createScheduledFixture(DAY_MS);
    await armRule();
    await runJobsAfter(server, 40 * DAY_MS);

    await owner.post(`${successorPath}/end-access`);
    await runJobsAfter(server, 8 * DAY_MS);

    expect(await isReleased()).toBe(false);
    expect(await getRule('scheduled')).toBeUndefined();
    expect((await getRule('missed_checkin')).state).toBe('armed');
  });

  it('leaves a future date to release', async () => {
    const fixture = await createScheduledFixture(20 * DAY_MS);
    await fixture.requestAccess();
    await fixture.decideRequest('approve');

    await fixture.owner.post(`${fixture.successorPath}/end-access`);
    await runJobsAfter(server, 20 * DAY_MS);

    expect((await fixture.getRule('scheduled')).state).toBe('released');
  });
});

describe('the test button', () => {
  it('e-mails both people a notice marked as a test', async () => {
    const { owner, successor, successorPath } = await createHandoffFixture(server);

    await owner.post(`${successorPath}/test`);
    await server.runJobs();

    expect(server.mailbox.getMessages(owner.email)[0].subject).toMatch(/^Test: /);
    expect(server.mailbox.getMessages(successor.email)[0].subject).toMatch(/^Test: /);
  });

  it('leaves a pending rule pending', async () => {
    const { owner, successorPath, armRule, getRule } = await createHandoffFixture(server);
    await armRule();
    await runJobsAfter(server, 9 * DAY_MS);

    await owner.post(`${successorPath}/test`);

    expect((await getRule('missed_checkin')).state).toBe('pending');
  });

  it('returns 429 for the sixth test in a day', async () => {
    const { owner, successorPath } = await createHandoffFixture(server);

    const responses = await Promise.all(
      Array.from({ length: 6 }, () => owner.post(`${successorPath}/test`))
    );

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([
      204, 204, 204, 204, 204, 429,
    ]);
  });
});

describe('membership', () => {
  it('does not release to a successor who has not accepted', async () => {
    const { getRule } = await createScheduledFixture(DAY_MS, { state: 'invited' });

    await runJobsAfter(server, 2 * DAY_MS);

    expect((await getRule('scheduled')).state).toBe('armed');
  });

  it('releases an overdue rule once the successor accepts', async () => {
    const { successor, isReleased } = await createScheduledFixture(DAY_MS, { state: 'invited' });
    await runJobsAfter(server, 2 * DAY_MS);

    await server.database
      .update(members)
      .set({ state: 'active' })
      .where(eq(members.id, successor.memberId));
    await runInTransaction(server.dependencies, (context) =>
      activateSuccessorRules(context, successor.memberId)
    );
    await server.runJobs();

    expect(await isReleased()).toBe(true);
  });

  it('starts a released successor unreleased when they are named again', async () => {
    const { successor, getSnapshot } = await createScheduledFixture(HOUR_MS);
    await runJobsAfter(server, HOUR_MS);

    await runInTransaction(server.dependencies, async (context) => {
      await cancelSuccessorRules(context, successor.memberId);
      await createSuccessorRules(context, successor.memberId);
    });

    expect((await getSnapshot(successor)).handoff.rules).toMatchObject([
      { trigger: 'emergency', state: 'armed' },
    ]);
  });
});

describe('a waiting account deletion', () => {
  async function createSuspendedFixture() {
    const fixture = await createScheduledFixture(5 * DAY_MS);
    await fixture.armRule();
    const deletionDueAt = new Date(getFutureTimestamp(server, 30 * DAY_MS));
    await server.database
      .update(users)
      .set({ deletionDueAt })
      .where(eq(users.id, fixture.owner.id));
    await runJobsAfter(server, 20 * DAY_MS);
    return fixture;
  }

  async function cancelDeletion(owner) {
    await server.database.update(users).set({ deletionDueAt: null }).where(eq(users.id, owner.id));
    await runInTransaction(server.dependencies, (context) => resumeOwnerRules(context, owner.id));
  }

  it('suspends scheduled and check-in rules', async () => {
    const { getRule } = await createSuspendedFixture();

    await runJobsAfter(server, 3 * DAY_MS);

    expect((await getRule('scheduled')).state).toBe('armed');
    expect((await getRule('missed_checkin')).state).toBe('armed');
  });

  it('restarts the check-in period when it is cancelled', async () => {
    const { owner } = await createSuspendedFixture();

    await cancelDeletion(owner);

    const { checkIn } = (await owner.get('/check-in')).json();
    expect(checkIn.nextDueAt).toBe(getFutureTimestamp(server, 7 * DAY_MS));
  });

  it('cancels a date that passed meanwhile and notifies the owner', async () => {
    const { owner, getRule } = await createSuspendedFixture();

    await cancelDeletion(owner);

    expect(await getRule('scheduled')).toBeUndefined();
    expect(await listNotificationKinds(server, owner)).toContain('handoff_rule_expired');
  });
});

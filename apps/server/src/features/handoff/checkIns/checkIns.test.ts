import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kinrelay/shared/common/dates';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { createTestServer } from '../../../../test/createTestServer';
import {
  createRecordFixture,
  listAuditActions,
  listNotificationKinds,
} from '../../../../test/fixtures';
import {
  addSuccessorFixture,
  CHECK_IN_RULE,
  createHandoffFixture,
  getFutureTimestamp,
  refuseMail,
  runJobsAfter,
  simulateOutage,
} from '../../../../test/handoffFixtures';
import { createLogger } from '../../../services/logging/createLogger';
import { users } from '../../auth/tables';
import { careRecords } from '../../records/tables';
import { getAvailability, getHandoffJobHeartbeat, recordHeartbeat } from '../heartbeats';
import { heartbeats } from '../tables';

// The API's heartbeat timer would otherwise end a simulated outage.
vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
afterAll(() => vi.useRealTimers());
const server = await createTestServer({ logger: createLogger('error') });

// The rules of earlier tests would otherwise keep sending e-mail as the clock advances.
afterEach(() => server.database.delete(careRecords));

async function createArmedFixture() {
  const fixture = await createHandoffFixture(server);
  await fixture.armRule();
  return fixture;
}

async function createPendingFixture() {
  const fixture = await createArmedFixture();
  await runJobsAfter(server, 9 * DAY_MS);
  return fixture;
}

async function getCheckIn(owner) {
  return (await owner.get('/check-in')).json().checkIn;
}

describe('a missed check-in', () => {
  it('leaves the rule armed until the grace days have elapsed', async () => {
    const { getRule } = await createArmedFixture();

    await runJobsAfter(server, 9 * DAY_MS - 1);

    expect((await getRule('missed_checkin')).state).toBe('armed');
  });

  it('reminds the owner once a day', async () => {
    const { owner } = await createArmedFixture();

    await runJobsAfter(server, 7 * DAY_MS);
    await runJobsAfter(server, 23 * HOUR_MS);
    await runJobsAfter(server, HOUR_MS);

    const subjects = server.mailbox.getMessages(owner.email).map(({ subject }) => subject);
    expect(subjects).toEqual(['Time to check in', 'Your check-in is overdue']);
    expect((await getCheckIn(owner)).missedCount).toBe(2);
  });

  it('only reaches pending in one job run, however late', async () => {
    const { getRule, owner, successor } = await createArmedFixture();

    await runJobsAfter(server, 60 * DAY_MS);

    expect((await getRule('missed_checkin')).state).toBe('pending');
    expect(await listNotificationKinds(server, owner)).toContain('handoff_rule_pending');
    expect(await listNotificationKinds(server, successor)).toContain('handoff_rule_pending');
  });

  it('does not release before 48 hours', async () => {
    const { isReleased } = await createPendingFixture();

    await runJobsAfter(server, 48 * HOUR_MS - 1);

    expect(await isReleased()).toBe(false);
  });

  it('releases at 48 hours and notifies both', async () => {
    const { isReleased, owner, successor } = await createPendingFixture();

    await runJobsAfter(server, 48 * HOUR_MS);

    expect(await isReleased()).toBe(true);
    expect(await listNotificationKinds(server, owner)).toContain('handoff_rule_released');
    expect(await listNotificationKinds(server, successor)).toContain('handoff_rule_released');
  });

  it('stops prompting after the release', async () => {
    const { owner } = await createPendingFixture();

    await runJobsAfter(server, 48 * HOUR_MS);

    expect(await getCheckIn(owner)).toBeNull();
  });

  it("sends no reminder after the successor's account is deleted", async () => {
    const { owner, successor } = await createArmedFixture();
    await server.database.delete(users).where(eq(users.id, successor.id));

    await runJobsAfter(server, 8 * DAY_MS);

    expect(await listNotificationKinds(server, owner)).not.toContain('check_in_due');
  });

  it('changes nothing on GET or HEAD of any e-mailed link', async () => {
    const { owner, successor, recordId, getRule } = await createPendingFixture();
    const messages = [owner, successor].flatMap(({ email }) => server.mailbox.getMessages(email));
    const paths = messages.flatMap(({ text, html }) =>
      [...`${text} ${html}`.matchAll(/https:\/\/kinrelay\.example(\/[^\s"<]*)/g)].map(
        (match) => match[1]
      )
    );
    const expectedActions = await listAuditActions(server, recordId);

    for (const path of paths) {
      await server.createClient().sendRequest('GET', path);
      await server.createClient().sendRequest('HEAD', path);
    }

    expect(paths).not.toEqual([]);
    expect(await listAuditActions(server, recordId)).toEqual(expectedActions);
    expect((await getRule('missed_checkin')).state).toBe('pending');
  });
});

describe('a check-in', () => {
  it('re-arms the pending rules of every record and notifies the successors', async () => {
    const first = await createArmedFixture();
    const { owner } = first;
    const second = await addSuccessorFixture(server, {
      owner,
      recordId: await createRecordFixture(owner),
    });
    await second.armRule();
    await runJobsAfter(server, 9 * DAY_MS);

    await owner.post('/check-in');
    await runJobsAfter(server, 3 * DAY_MS);

    expect((await first.getRule('missed_checkin')).state).toBe('armed');
    expect((await second.getRule('missed_checkin')).state).toBe('armed');
    expect(await listNotificationKinds(server, second.successor)).toContain('handoff_rule_rearmed');
  });

  it('does not undo a release', async () => {
    const { owner, isReleased } = await createPendingFixture();
    await runJobsAfter(server, 48 * HOUR_MS);

    await owner.post('/check-in');

    expect(await isReleased()).toBe(true);
  });

  it('is due at the shortest interval of the rules', async () => {
    const first = await createArmedFixture();
    const second = await addSuccessorFixture(server, first);

    await second.armRule({ ...CHECK_IN_RULE, intervalDays: 3 });

    expect((await getCheckIn(first.owner)).nextDueAt).toBe(getFutureTimestamp(server, 3 * DAY_MS));
  });
});

describe('a pause', () => {
  it('keeps the rule armed until the grace days after its end', async () => {
    const { owner, getRule } = await createArmedFixture();

    await owner.put('/check-in/pause', { days: 30 });
    await runJobsAfter(server, 32 * DAY_MS - 1);

    expect((await getRule('missed_checkin')).state).toBe('armed');
  });

  it('ends by itself', async () => {
    const { owner, getRule } = await createArmedFixture();

    await owner.put('/check-in/pause', { days: 30 });
    await runJobsAfter(server, 32 * DAY_MS);

    expect((await getRule('missed_checkin')).state).toBe('pending');
  });

  it('survives a check-in', async () => {
    const { owner } = await createArmedFixture();
    await owner.put('/check-in/pause', { days: 30 });

    const response = await owner.post('/check-in');

    expect(response.json().checkIn.nextDueAt).toBe(getFutureTimestamp(server, 30 * DAY_MS));
  });

  it('can be ended early', async () => {
    const { owner } = await createArmedFixture();
    await owner.put('/check-in/pause', { days: 30 });

    const response = await owner.delete('/check-in/pause');

    expect(response.json().checkIn.nextDueAt).toBe(getFutureTimestamp(server, 7 * DAY_MS));
  });

  it('returns 400 for 31 days', async () => {
    const { owner } = await createArmedFixture();

    const response = await owner.put('/check-in/pause', { days: 31 });

    expect(response.json().details).toEqual({
      field: 'days',
      reason: 'Enter a whole number of days from 1 to 30.',
    });
  });
});

describe('a late warning', () => {
  async function createUndeliveredFixture(smtpCode) {
    const fixture = await createArmedFixture();
    refuseMail(server, fixture.owner, smtpCode);
    await runJobsAfter(server, 9 * DAY_MS);
    return fixture;
  }

  afterEach(() => server.mailbox.refusalCodes.clear());

  it('starts the window when the mail server accepts it', async () => {
    const { getRule } = await createUndeliveredFixture(451);
    await server.advanceClock(50 * HOUR_MS);

    server.mailbox.refusalCodes.clear();
    await runJobsAfter(server, 0);

    expect((await getRule('missed_checkin')).decideBy).toBe(
      getFutureTimestamp(server, 48 * HOUR_MS)
    );
  });

  it('starts the window after 72 hours without delivery', async () => {
    const { getRule } = await createUndeliveredFixture(451);

    await runJobsAfter(server, 72 * HOUR_MS);

    expect((await getRule('missed_checkin')).decideBy).toBe(
      getFutureTimestamp(server, 48 * HOUR_MS)
    );
  });

  it('does not let a closed mailbox block the release', async () => {
    const { isReleased } = await createUndeliveredFixture(550);

    await runJobsAfter(server, 48 * HOUR_MS);

    expect(await isReleased()).toBe(true);
  });
});

describe('an outage', () => {
  it('from Monday 10:00 to Thursday 09:00 moves a Wednesday deadline to Friday 09:00', async () => {
    const { owner, getRule } = await createPendingFixture();
    const expectedDecideBy = getFutureTimestamp(server, 4 * DAY_MS);
    await runJobsAfter(server, HOUR_MS);

    await simulateOutage(server, 71 * HOUR_MS);
    await runJobsAfter(server, 0);

    expect(await getRule('missed_checkin')).toMatchObject({
      state: 'pending',
      decideBy: expectedDecideBy,
    });
    const kinds = await listNotificationKinds(server, owner);
    expect(kinds.filter((kind) => kind === 'handoff_interrupted')).toHaveLength(1);
  });

  it('extends the window when the job starts before the API', async () => {
    const { getRule } = await createPendingFixture();

    server.clock.offsetMs += 3 * DAY_MS;
    await server.runJobs();
    await recordHeartbeat(server.dependencies, 'api');

    expect((await getRule('missed_checkin')).decideBy).toBe(getFutureTimestamp(server, DAY_MS));
  });

  it('of the API alone holds the release while it lasts', async () => {
    const { isReleased } = await createPendingFixture();
    const lastAt = server.clock.now();
    await server.advanceClock(49 * HOUR_MS);

    await server.database
      .update(heartbeats)
      .set({ lastAt })
      .where(eq(heartbeats.processRole, 'api'));
    await server.runJobs();
    await recordHeartbeat(server.dependencies, 'api');

    expect(await isReleased()).toBe(false);
  });

  it('of 15 minutes does not extend the window', async () => {
    const { isReleased } = await createPendingFixture();
    await runJobsAfter(server, 48 * HOUR_MS - MINUTE_MS);

    await simulateOutage(server, 15 * MINUTE_MS);
    await server.runJobs();

    expect(await isReleased()).toBe(true);
  });

  it('extends a window at most three times', async () => {
    const { getRule } = await createPendingFixture();
    const states = [];

    for (let outageCount = 0; outageCount < 4; outageCount += 1) {
      await simulateOutage(server, 3 * DAY_MS);
      await server.runJobs();
      states.push((await getRule('missed_checkin')).state);
    }

    expect(states).toEqual(['pending', 'pending', 'pending', 'released']);
  });
});

it('reports when the job last ran', async () => {
  await runJobsAfter(server, HOUR_MS);

  const heartbeatAt = await getHandoffJobHeartbeat(server.dependencies);

  expect(heartbeatAt).toEqual(server.clock.now());
});

it("records the API's heartbeat every 15 seconds", async () => {
  server.clock.offsetMs += 15_000;

  vi.advanceTimersByTime(15_000);

  await expect
    .poll(() => getAvailability(server.dependencies))
    .toMatchObject({ apiHeartbeatAt: server.clock.now() });
});

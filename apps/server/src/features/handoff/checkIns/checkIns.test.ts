import { DAY_MS, HOUR_MS } from '@kinrelay/shared/common/dates';
import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, it } from 'vitest';
import { createTestServer } from '../../../../test/createTestServer';
import {
  createRecordFixture,
  listAuditActions,
  listNotificationKinds,
} from '../../../../test/fixtures';
import {
  addSuccessorFixture,
  CHECK_IN_RULE,
  createArmedRuleFixture,
  createPendingRuleFixture,
  getFutureTimestamp,
  refuseMail,
  runJobsAfter,
} from '../../../../test/handoffFixtures';
import { createLogger } from '../../../services/logging/createLogger';
import { users } from '../../auth/tables';
import { careRecords } from '../../records/tables';

const server = await createTestServer({ logger: createLogger('error') });

// The rules of earlier tests would otherwise keep sending e-mail as the clock advances.
afterEach(() => server.database.delete(careRecords));

async function getCheckIn(owner) {
  return (await owner.get('/check-in')).json().checkIn;
}

describe('a missed check-in', () => {
  it('leaves the rule armed until the grace days have elapsed', async () => {
    const { getRule } = await createArmedRuleFixture(server);

    await runJobsAfter(server, 9 * DAY_MS - 1);

    expect((await getRule('missed_checkin')).state).toBe('armed');
  });

  it('reminds the owner once a day', async () => {
    const { owner } = await createArmedRuleFixture(server);

    await runJobsAfter(server, 7 * DAY_MS);
    await runJobsAfter(server, 23 * HOUR_MS);
    await runJobsAfter(server, HOUR_MS);

    const subjects = server.mailbox.getMessages(owner.email).map(({ subject }) => subject);
    expect(subjects).toEqual(['Time to check in', 'Your check-in is overdue']);
    expect((await getCheckIn(owner)).missedCount).toBe(2);
  });

  it('only reaches pending in one job run, however late', async () => {
    const { getRule, owner, successor } = await createArmedRuleFixture(server);

    await runJobsAfter(server, 60 * DAY_MS);

    expect((await getRule('missed_checkin')).state).toBe('pending');
    expect(await listNotificationKinds(server, owner)).toContain('handoff_rule_pending');
    expect(await listNotificationKinds(server, successor)).toContain('handoff_rule_pending');
  });

  it('does not release before 48 hours', async () => {
    const { isReleased } = await createPendingRuleFixture(server);

    await runJobsAfter(server, 48 * HOUR_MS - 1);

    expect(await isReleased()).toBe(false);
  });

  it('releases at 48 hours and notifies both', async () => {
    const { isReleased, owner, successor } = await createPendingRuleFixture(server);

    await runJobsAfter(server, 48 * HOUR_MS);

    expect(await isReleased()).toBe(true);
    expect(await listNotificationKinds(server, owner)).toContain('handoff_rule_released');
    expect(await listNotificationKinds(server, successor)).toContain('handoff_rule_released');
  });

  it('stops prompting after the release', async () => {
    const { owner } = await createPendingRuleFixture(server);

    await runJobsAfter(server, 48 * HOUR_MS);

    expect(await getCheckIn(owner)).toBeNull();
  });

  it("sends no reminder after the successor's account is deleted", async () => {
    const { owner, successor } = await createArmedRuleFixture(server);
    await server.database.delete(users).where(eq(users.id, successor.id));

    await runJobsAfter(server, 8 * DAY_MS);

    expect(await listNotificationKinds(server, owner)).not.toContain('check_in_due');
  });

  it('changes nothing on GET or HEAD of any e-mailed link', async () => {
    const { owner, successor, recordId, getRule } = await createPendingRuleFixture(server);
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
    const first = await createArmedRuleFixture(server);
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
    const { owner, isReleased } = await createPendingRuleFixture(server);
    await runJobsAfter(server, 48 * HOUR_MS);

    await owner.post('/check-in');

    expect(await isReleased()).toBe(true);
  });

  it('is due at the shortest interval of the rules', async () => {
    const first = await createArmedRuleFixture(server);
    const second = await addSuccessorFixture(server, first);

    await second.armRule({ ...CHECK_IN_RULE, intervalDays: 3 });

    expect((await getCheckIn(first.owner)).nextDueAt).toBe(getFutureTimestamp(server, 3 * DAY_MS));
  });
});

describe('a pause', () => {
  it('keeps the rule armed until the grace days after its end', async () => {
    const { owner, getRule } = await createArmedRuleFixture(server);

    await owner.put('/check-in/pause', { days: 30 });
    await runJobsAfter(server, 32 * DAY_MS - 1);

    expect((await getRule('missed_checkin')).state).toBe('armed');
  });

  it('ends by itself', async () => {
    const { owner, getRule } = await createArmedRuleFixture(server);

    await owner.put('/check-in/pause', { days: 30 });
    await runJobsAfter(server, 32 * DAY_MS);

    expect((await getRule('missed_checkin')).state).toBe('pending');
  });

  it('survives a check-in', async () => {
    const { owner } = await createArmedRuleFixture(server);
    await owner.put('/check-in/pause', { days: 30 });

    const response = await owner.post('/check-in');

    expect(response.json().checkIn.nextDueAt).toBe(getFutureTimestamp(server, 30 * DAY_MS));
  });

  it('can be ended early', async () => {
    const { owner } = await createArmedRuleFixture(server);
    await owner.put('/check-in/pause', { days: 30 });

    const response = await owner.delete('/check-in/pause');

    expect(response.json().checkIn.nextDueAt).toBe(getFutureTimestamp(server, 7 * DAY_MS));
  });

  it('returns 400 for 31 days', async () => {
    const { owner } = await createArmedRuleFixture(server);

    const response = await owner.put('/check-in/pause', { days: 31 });

    expect(response.json().details).toEqual({
      field: 'days',
      reason: 'Enter a whole number of days from 1 to 30.',
    });
  });
});

describe('a late warning', () => {
  async function createUndeliveredFixture(smtpCode) {
    const fixture = await createArmedRuleFixture(server);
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

import { randomUUID } from 'node:crypto';
import { DAY_MS, getCalendarDate } from '@kinrelay/shared/common/dates';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import {
  createMemberFixture,
  createOwnerFixture,
  createRecordFixture,
  createReleasedSuccessorFixture,
  listAuditActions,
  listNotificationKinds,
  setSubscriptionFixture,
} from '../../../test/fixtures';
import {
  addReminderFixture,
  fetchReminders,
  postReminder,
  sendReminderEdit,
} from '../../../test/reminderFixtures';
import { sendReminderNotices } from './sendReminderNotices';

const server = await createTestServer();
let owner, recordId;

beforeEach(async () => {
  ({ owner, recordId } = await createOwnerFixture(server));
});

describe('creating', () => {
  it('sets dueAt in the record’s time zone', async () => {
    await addReminderFixture(owner, recordId, { dueOn: '2027-03-10', dueTime: '14:30' });

    expect(await fetchReminders(owner, recordId)).toMatchObject([
      { dueAt: '2027-03-10T20:30:00.000Z', done: false },
    ]);
  });

  it.each([
    [{ title: '  ' }, 'Say what the reminder is for.'],
    [{ dueOn: '2027-02-30' }, 'Enter a real date.'],
    [{ dueTime: '25:00' }, 'Enter a real time.'],
    [{ repeat: 'days' }, 'Enter the number of days between repeats.'],
    [{ repeat: 'days', repeatDays: 0 }, 'Enter a whole number of days from 1 to 730.'],
  ])('refuses %o', async (overrides, expectedReason) => {
    const response = await postReminder(owner, recordId, overrides);

    expect(response.json().details.reason).toBe(expectedReason);
  });

  it('refuses a link to an item that is not in the record', async () => {
    const link = { scope: 'medications', linkedId: randomUUID() };

    const response = await postReminder(owner, recordId, link);

    expect(response.json().code).toBe('reminder_link_not_found');
  });

  it.each([
    ['diet', 200],
    ['trust', 403],
    [null, 403],
  ])('answers a diet contributor’s link to %s with %i', async (scope, expectedStatus) => {
    const member = await createMemberFixture(server, recordId, {
      role: 'contributor',
      grants: ['diet:write'],
    });

    const response = await postReminder(member, recordId, { scope });

    expect(response.statusCode).toBe(expectedStatus);
  });

  it('returns 402 on a lapsed plan', async () => {
    await setSubscriptionFixture(server, owner, { status: 'lapsed' });

    expect((await postReminder(owner, recordId)).statusCode).toBe(402);
  });

  it('shows a viewer only the reminders of their scopes', async () => {
    const viewer = await createMemberFixture(server, recordId, { grants: ['diet:read'] });
    for (const scope of ['diet', 'trust', null]) {
      await addReminderFixture(owner, recordId, { scope });
    }

    expect(await fetchReminders(viewer, recordId)).toMatchObject([{ scope: 'diet' }]);
  });
});

describe('editing a monthly reminder', () => {
  const COMPLETION = { type: 'completeReminder', dueOn: '2027-03-14' };
  let reminderId;

  beforeEach(async () => {
    reminderId = await addReminderFixture(owner, recordId, { repeat: 'monthly', scope: 'diet' });
  });

  const sendEdit = (client, edit, headers) =>
    sendReminderEdit(client, recordId, { ...edit, reminderId }, headers);
  const sendUpdate = (fields, baseFields) =>
    sendEdit(owner, { type: 'updateReminder', fields, baseFields });
  const fetchReminder = async () => (await fetchReminders(owner, recordId))[0];

  it('moves it once when two people complete the same occurrence', async () => {
    const successor = await createReleasedSuccessorFixture(server, recordId);

    await Promise.all([sendEdit(owner, COMPLETION), sendEdit(successor, COMPLETION)]);

    expect((await fetchReminder()).dueOn).toBe('2027-04-14');
  });

  it('ignores the replay of a completion that was since undone', async () => {
    const headers = { 'idempotency-key': randomUUID() };
    await sendEdit(owner, COMPLETION, headers);
    await sendEdit(owner, { type: 'reopenReminder', dueOn: '2027-03-14' });

    await sendEdit(owner, COMPLETION, headers);

    expect((await fetchReminder()).dueOn).toBe('2027-03-14');
  });

  it.each([
    COMPLETION,
    { type: 'deleteReminder' },
    { type: 'updateReminder', fields: {}, baseFields: {} },
  ])('returns 403 for a viewer’s $type', async (edit) => {
    const viewer = await createMemberFixture(server, recordId, { grants: ['diet:read'] });

    expect((await sendEdit(viewer, edit)).statusCode).toBe(403);
  });

  it('returns 404 through another record’s path', async () => {
    const otherRecordId = await createRecordFixture(owner);

    const response = await sendReminderEdit(owner, otherRecordId, { ...COMPLETION, reminderId });

    expect(response.statusCode).toBe(404);
  });

  it('merges changes to different fields', async () => {
    await sendUpdate({ leadDays: 3 }, { leadDays: 7 });

    await sendUpdate({ dueOn: '2027-03-20' }, { dueOn: '2027-03-14' });

    expect(await fetchReminder()).toMatchObject({ leadDays: 3, dueOn: '2027-03-20' });
  });

  it('returns both values when one field was changed twice', async () => {
    await sendUpdate({ dueOn: '2027-03-20' }, { dueOn: '2027-03-14' });

    const response = await sendUpdate({ dueOn: '2027-03-25' }, { dueOn: '2027-03-14' });

    expect(response.json()).toMatchObject({
      code: 'reminder_changed',
      details: { currentValue: '2027-03-20', requestedValue: '2027-03-25' },
    });
  });

  it('deletes it', async () => {
    await sendEdit(owner, { type: 'deleteReminder' });

    expect(await fetchReminders(owner, recordId)).toEqual([]);
  });

  it('audits each edit that changes something', async () => {
    await sendUpdate({ leadDays: 3 }, { leadDays: 7 });
    await sendEdit(owner, COMPLETION);
    await sendEdit(owner, COMPLETION);
    await sendEdit(owner, { type: 'deleteReminder' });

    expect(await listAuditActions(server, recordId)).toEqual([
      'record.created',
      'reminder.created',
      'reminder.updated',
      'reminder.completed',
      'reminder.deleted',
    ]);
  });
});

describe('notices for a reminder due in 10 days, with 7 days of lead time', () => {
  let dueOn, reminderId;

  beforeEach(async () => {
    dueOn = getCalendarDate(new Date(server.clock.now().getTime() + 10 * DAY_MS), 'UTC');
    reminderId = await addReminderFixture(owner, recordId, { dueOn, dueTime: '05:00' });
  });

  async function runJobAfterDays(dayCount) {
    server.clock.offsetMs += dayCount * DAY_MS;
    await sendReminderNotices(server.dependencies);
  }

  it('sends nothing before the lead time', async () => {
    await runJobAfterDays(2);

    expect(await listNotificationKinds(server, owner)).toEqual([]);
  });

  it('notifies once at the lead time and once when due', async () => {
    for (const dayCount of [3, 1, 6, 1]) {
      await runJobAfterDays(dayCount);
    }

    expect(await listNotificationKinds(server, owner)).toEqual([
      'reminder_upcoming',
      'reminder_due',
    ]);
  });

  it('notifies a released successor on a lapsed plan', async () => {
    const successor = await createReleasedSuccessorFixture(server, recordId);
    await setSubscriptionFixture(server, owner, { status: 'lapsed' });

    await runJobAfterDays(10);

    expect(await listNotificationKinds(server, successor)).toEqual(['reminder_due']);
  });

  it('does not notify a successor before release', async () => {
    const successor = await createMemberFixture(server, recordId, { role: 'successor' });

    await runJobAfterDays(10);

    expect(await listNotificationKinds(server, successor)).toEqual([]);
  });

  it('sends nothing once it is done', async () => {
    await sendReminderEdit(owner, recordId, { type: 'completeReminder', reminderId, dueOn });

    await runJobAfterDays(10);

    expect(await listNotificationKinds(server, owner)).toEqual([]);
  });

  it('covers two reminders in one notice that has no health detail', async () => {
    await addReminderFixture(owner, recordId, { dueOn, dueTime: '05:00' });

    await runJobAfterDays(10);

    const response = await owner.get('/notifications');
    expect(response.json().notifications).toMatchObject([
      { title: '2 reminders for Daniel Alvarez are due' },
    ]);
    expect(response.body).not.toMatch(/refill|levetiracetam/i);
  });
});

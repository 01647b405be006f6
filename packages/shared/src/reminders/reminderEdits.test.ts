import { describe, expect, it } from 'vitest';
import { buildReminder, buildReminderFields } from '../../test/reminderBuilders';
import { applyReminderEdits, describeReminderEdit } from './reminderEdits';
import { getLeadAt, isReminderOverdue } from './reminderSchedule';
import { applyReminderFields, completeOccurrence, reopenOccurrence } from './reminderTransitions';

const completeOnce = (reminder) => completeOccurrence(reminder, { dueOn: reminder.dueOn });

describe('completeOccurrence', () => {
  it.each([
    ['monthly', null, '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
    ['yearly', null, '2028-02-29', ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
    ['days', 28, '2027-02-20', ['2027-03-20', '2027-04-17']],
  ])('repeats %s (%s) from %s', (repeat, repeatDays, dueOn, expectedDates) => {
    let reminder = buildReminder({ repeat, repeatDays, dueOn });

    const dates = expectedDates.map(() => {
      reminder = completeOnce(reminder);
      return reminder.dueOn;
    });

    expect(dates).toEqual(expectedDates);
  });

  it('keeps 09:00 in Chicago across the clock change', () => {
    const reminder = buildReminder({ repeat: 'monthly', dueOn: '2027-02-14', dueTime: '09:00' });

    const next = completeOnce(reminder);

    expect([reminder.dueAt, next.dueAt]).toEqual([
      '2027-02-14T15:00:00.000Z',
      '2027-03-14T14:00:00.000Z',
    ]);
  });

  it('marks a reminder with no repeat as done', () => {
    expect(completeOnce(buildReminder())).toMatchObject({ done: true, dueOn: '2027-03-14' });
  });

  it('moves a reminder with no repeat to nextDueOn', () => {
    const completion = { dueOn: '2027-03-14', nextDueOn: '2032-03-01' };

    const reminder = completeOccurrence(buildReminder(), completion);

    expect(reminder).toMatchObject({ done: false, dueOn: '2032-03-01' });
  });

  it('counts from a date that was edited', () => {
    const reminder = buildReminder({ repeat: 'monthly', dueOn: '2027-01-31' });

    const next = completeOnce(applyReminderFields(reminder, { dueOn: '2027-02-10' }));

    expect(next.dueOn).toBe('2027-03-10');
  });
});

describe('reopenOccurrence', () => {
  it.each(['none', 'monthly'])('restores a reminder with repeat "%s"', (repeat) => {
    const reminder = buildReminder({ repeat });

    expect(reopenOccurrence(completeOnce(reminder), { dueOn: '2027-03-14' })).toEqual(reminder);
  });

  it('does not undo an occurrence after a later one was completed', () => {
    const reminder = completeOnce(completeOnce(buildReminder({ repeat: 'monthly' })));

    expect(reopenOccurrence(reminder, { dueOn: '2027-03-14' }).dueOn).toBe('2027-05-14');
  });
});

describe('schedule', () => {
  it('gives advance notice at the same time of day across the clock change', () => {
    expect(getLeadAt(buildReminder({ dueOn: '2027-03-15' }))).toBe('2027-03-08T15:00:00.000Z');
  });

  it.each([
    [null, '2027-03-15T04:59:00Z', false],
    [null, '2027-03-15T05:00:00Z', true],
    ['10:30', '2027-03-14T15:29:00Z', false],
    ['10:30', '2027-03-14T15:31:00Z', true],
  ])('with dueTime %s is overdue at %s: %s', (dueTime, now, expected) => {
    expect(isReminderOverdue(buildReminder({ dueTime }), new Date(now))).toBe(expected);
  });
});

describe('queued edits', () => {
  it('does not repeat a completion that the snapshot already holds', () => {
    const reminder = completeOnce(buildReminder({ repeat: 'monthly' }));
    const edit = { type: 'completeReminder', reminderId: reminder.id, dueOn: '2027-03-14' };

    expect(applyReminderEdits([reminder], [edit])[0].dueOn).toBe('2027-04-14');
  });

  it('does not repeat a creation that the snapshot already holds', () => {
    const reminder = buildReminder();
    const edit = { type: 'createReminder', reminderId: reminder.id, fields: buildReminderFields() };

    expect(applyReminderEdits([reminder], [edit])).toEqual([reminder]);
  });

  it('describes a creation with everything that was typed', () => {
    const fields = buildReminderFields({ dueTime: '14:30', repeat: 'days', repeatDays: 28 });

    expect(describeReminderEdit({ type: 'createReminder', fields }, [])).toBe(
      'Add the reminder “Refill levetiracetam”, March 14, 2027 at 2:30 PM, every 28 days, with 7 days of notice'
    );
  });

  it('keeps a typed title in the description after the reminder is gone', () => {
    const edit = { type: 'updateReminder', fields: { title: 'Call the pharmacy' } };

    expect(describeReminderEdit(edit, [])).toBe('Change the reminder “Call the pharmacy”');
  });
});

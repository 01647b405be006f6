import { getDueAt } from '../src/reminders/reminderSchedule';
import { buildId } from './buildRecordSnapshot';

export function buildReminderFields(overrides = {}) {
  return {
    type: 'refill',
    title: 'Refill levetiracetam',
    dueOn: '2027-03-14',
    dueTime: null,
    repeat: 'none',
    repeatDays: null,
    leadDays: 7,
    linkedId: null,
    scope: null,
    ...overrides,
  };
}

/** Builds an open reminder. `dueAt` and `anchorOn` follow `dueOn` unless they are given. */
export function buildReminder(overrides = {}) {
  const fields = buildReminderFields({ timeZone: 'America/Chicago', ...overrides });
  return {
    id: buildId(),
    dueAt: getDueAt(fields),
    anchorOn: fields.dueOn,
    isDerived: false,
    done: false,
    completedDueOn: null,
    ...fields,
  };
}

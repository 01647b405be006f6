import {
  buildMemberPermissions,
  buildRecordSnapshot,
} from '@kinrelay/shared/test/buildRecordSnapshot';
import { buildReminder } from '@kinrelay/shared/test/reminderBuilders';
import { fireEvent, screen } from '@testing-library/react-native';
import { pickDate } from '../../../../test/fakes/FakeDatePicker';
import { listQueuedEdits, setCachedRecords } from '../../../../test/recordFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { setUpDevice } from '../../../../test/setUpDevice';
import { NextReminderLine } from '../components/NextReminderLine';
import { RecordRemindersScreen } from './RecordRemindersScreen';
import { RemindersScreen } from './RemindersScreen';

const MARK_DONE = 'Mark done: Refill levetiracetam';

setUpDevice();

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function renderReminders(reminders, overrides) {
  setCachedRecords(buildRecordSnapshot({ reminders, ...overrides }));
  return renderScreen(<RemindersScreen />);
}

describe('list', () => {
  it.each([
    [{ dueOn: '2027-02-27' }, 'Overdue'],
    [{ dueOn: '2027-03-01' }, 'Upcoming'],
    [{ dueOn: '2027-06-01' }, 'Later'],
    [{ dueOn: '2027-02-27', done: true }, 'Done'],
  ])('lists %o under %s', (overrides, expectedHeading) => {
    renderReminders([buildReminder(overrides)]);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
  });

  it('renders only the first rows of 2,000', () => {
    renderReminders(Array.from({ length: 2000 }, () => buildReminder()));

    expect(screen.getAllByText('Refill levetiracetam').length).toBeLessThan(20);
  });

  it('shows only one record’s reminders on its own screen', () => {
    const record = buildRecordSnapshot();
    setCachedRecords(record, buildRecordSnapshot({ reminders: [buildReminder()] }));

    renderScreen(<RecordRemindersScreen route={{ params: { recordId: record.id } }} />);

    expect(screen.getByText('No reminders yet')).toBeVisible();
  });

  it('leads to Home when there is no record', () => {
    setCachedRecords();
    const { navigation } = renderScreen(<RemindersScreen />);

    pressButton('Go to Home');

    expect(navigation.navigate).toHaveBeenCalledWith('Tabs', { screen: 'Home' });
  });

  it('asks whom a new reminder is for when there are several records', () => {
    const secondRecord = buildRecordSnapshot({ name: 'Elena Alvarez' });
    setCachedRecords(buildRecordSnapshot(), secondRecord);
    const { navigation } = renderScreen(<RemindersScreen />);

    pressButton('Add reminder');
    pressButton('Elena Alvarez');

    expect(navigation.navigate).toHaveBeenCalledWith('ReminderEditor', {
      recordId: secondRecord.id,
    });
  });

  it('offers a viewer neither completing nor adding', () => {
    const permissions = buildMemberPermissions({ grants: ['medications:read'] });

    renderReminders([buildReminder({ scope: 'medications' })], { permissions });

    expect(screen.queryByRole('button', { name: /Mark done|Add reminder/ })).toBeNull();
  });
});

describe('completing', () => {
  it('shows the next date as pending while offline', () => {
    renderReminders([buildReminder({ repeat: 'monthly' })]);

    pressButton(MARK_DONE);

    expect(screen.getByText('April 14, 2027')).toBeVisible();
    expect(screen.getByText('Pending sync')).toBeVisible();
  });

  it('completes one occurrence on a double tap', () => {
    renderReminders([buildReminder({ repeat: 'monthly' })]);

    pressButton(MARK_DONE);
    pressButton(MARK_DONE);

    expect(listQueuedEdits()).toHaveLength(1);
  });

  it('restores the date on Undo', () => {
    renderReminders([buildReminder({ repeat: 'monthly' })]);
    pressButton(MARK_DONE);

    pressButton('Undo');

    expect(screen.getByText('March 14, 2027')).toBeVisible();
  });

  it('reopens a finished reminder', () => {
    renderReminders([buildReminder({ done: true, completedDueOn: '2027-03-14' })]);

    pressButton('Mark not done: Refill levetiracetam');

    expect(screen.getByRole('heading', { name: 'Upcoming' })).toBeVisible();
  });

  it('is open to a released successor on a lapsed plan', () => {
    const permissions = buildMemberPermissions({
      role: 'successor',
      isReleased: true,
      isPlanLapsed: true,
    });
    renderReminders([buildReminder()], { permissions });

    pressButton(MARK_DONE);

    expect(screen.getByRole('heading', { name: 'Done' })).toBeVisible();
  });

  it('asks for the new date of a derived reminder that does not repeat', () => {
    renderReminders([buildReminder({ isDerived: true })]);

    pressButton(MARK_DONE);
    pickDate('Is there a new date', '2032-03-01');
    pressButton('Mark done');

    expect(listQueuedEdits()).toMatchObject([{ dueOn: '2027-03-14', nextDueOn: '2032-03-01' }]);
  });

  it('refuses a new date that is before the current one', () => {
    renderReminders([buildReminder({ isDerived: true })]);

    pressButton(MARK_DONE);
    pickDate('Is there a new date', '2027-03-01');

    expect(screen.getByText('Choose a date after the current one.')).toBeVisible();
  });
});

it('shows the soonest open reminder on a record’s card', () => {
  const reminders = [
    buildReminder(),
    buildReminder({ title: 'Dentist', dueOn: '2027-03-02' }),
    buildReminder({ dueOn: '2027-02-01', done: true }),
  ];

  renderScreen(<NextReminderLine record={buildRecordSnapshot({ reminders })} />);

  expect(
    screen.getByRole('button', { name: 'Next reminder: Dentist, Tomorrow · March 2, 2027' })
  ).toBeVisible();
});

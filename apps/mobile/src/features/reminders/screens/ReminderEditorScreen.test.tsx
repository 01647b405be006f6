import {
  buildList,
  buildMemberPermissions,
  buildPermissions,
  buildRecordSnapshot,
} from '@kinrelay/shared/test/buildRecordSnapshot';
import { buildReminder } from '@kinrelay/shared/test/reminderBuilders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { pickDate } from '../../../../test/fakes/FakeDatePicker';
import { typeText } from '../../../../test/formActions';
import { listQueuedEdits, setCachedRecords } from '../../../../test/recordFixtures';
import { renderNavigator } from '../../../../test/renderNavigator';
import { setUpDevice } from '../../../../test/setUpDevice';
import { ReminderEditorScreen } from './ReminderEditorScreen';

setUpDevice();

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const chooseOption = (name) => fireEvent.press(screen.getByRole('radio', { name }));

async function openEditor(reminder, overrides) {
  const record = buildRecordSnapshot({ reminders: reminder ? [reminder] : [], ...overrides });
  setCachedRecords(record);
  const navigation = await renderNavigator({
    List: {},
    RecordScope: {},
    Editor: { component: ReminderEditorScreen },
  });
  act(() => navigation.navigate('Editor', { recordId: record.id, reminderId: reminder?.id }));
  return { record, navigation };
}

function fillRequiredFields() {
  typeText('What is it for?', ' Neurology visit ');
  pickDate('Due date', '2027-04-02');
}

describe('adding', () => {
  it('queues the entered values', async () => {
    const medications = buildList({ name: 'Clobazam' });
    await openEditor(undefined, { lists: { medications } });

    fillRequiredFields();
    chooseOption('Refill, Kind');
    pickDate('Time', '10:30');
    chooseOption('Every so many days, How often');
    typeText('Days between repeats', '28 ');
    pressButton(/^Linked to/);
    pressButton('Clobazam, Medications');
    pressButton('Save reminder');

    expect(listQueuedEdits()[0].fields).toEqual({
      type: 'refill',
      title: 'Neurology visit',
      dueOn: '2027-04-02',
      dueTime: '10:30',
      repeat: 'days',
      repeatDays: 28,
      leadDays: 3,
      scope: 'medications',
      linkedId: medications.items[0].id,
    });
  });

  it('finds a link whose name has a straight apostrophe from a curly one', async () => {
    await openEditor(undefined, { lists: { medications: buildList({ name: "St John's wort" }) } });
    pressButton(/^Linked to/);

    typeText('Search', 'john’s');

    expect(screen.getByText("St John's wort")).toBeOnTheScreen();
  });

  it('returns to the list after saving', async () => {
    const { navigation } = await openEditor();
    fillRequiredFields();

    pressButton('Save reminder');

    expect(navigation.getCurrentRoute().name).toBe('List');
  });

  it('names each invalid field', async () => {
    await openEditor();
    typeText('Days of notice', 'a week');

    pressButton('Save reminder');

    expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
      'Say what the reminder is for.',
      'Choose a date.',
      'Enter a whole number of days from 0 to 730.',
    ]);
  });

  it('asks a contributor for a link that they can edit', async () => {
    const permissions = buildMemberPermissions({ role: 'contributor', grants: ['diet:write'] });
    await openEditor(undefined, { permissions });
    fillRequiredFields();

    pressButton('Save reminder');

    expect(screen.getByText('Choose a part of the record that you can edit.')).toBeVisible();
  });

  it.each([
    ['Cancel', 'Editor'],
    ['Discard changes', 'List'],
  ])('asks before leaving, and after "%s" shows the %s', async (answer, expectedName) => {
    const { navigation } = await openEditor();
    fillRequiredFields();

    pressButton('Back');
    pressButton(answer);

    expect(navigation.getCurrentRoute().name).toBe(expectedName);
  });
});

describe('editing', () => {
  it('does not undo another person’s change to a different field', async () => {
    const reminder = buildReminder();
    const { record } = await openEditor(reminder);
    typeText('Days of notice', '10');
    act(() => setCachedRecords({ ...record, reminders: [{ ...reminder, dueOn: '2027-05-01' }] }));

    pressButton('Save reminder');

    expect(listQueuedEdits()).toEqual([
      {
        type: 'updateReminder',
        reminderId: reminder.id,
        fields: { leadDays: 10 },
        baseFields: { leadDays: 7 },
      },
    ]);
  });

  it('deletes after a confirmation', async () => {
    await openEditor(buildReminder());

    pressButton('Delete reminder');
    pressButton('Delete');

    expect(listQueuedEdits()).toMatchObject([{ type: 'deleteReminder' }]);
  });

  it('opens the part of the record that a derived reminder follows', async () => {
    const { navigation } = await openEditor(buildReminder({ isDerived: true, scope: 'diet' }));

    pressButton(/^Diet and nutrition/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'RecordScope',
      params: { scope: 'diet' },
    });
  });

  it.each([
    ['for a viewer', buildMemberPermissions({ grants: ['diet:read'] })],
    ['on a lapsed plan', buildPermissions({ isPlanLapsed: true })],
  ])('shows text in place of the form %s', async (_description, permissions) => {
    await openEditor(buildReminder({ scope: 'diet' }), { permissions });

    expect(screen.getByText('March 14, 2027')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Save reminder' })).toBeNull();
  });
});

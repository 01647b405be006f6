import {
  buildForm,
  buildId,
  buildList,
  buildMemberPermissions,
  buildRecordSnapshot,
} from '@kinrelay/shared/test/buildRecordSnapshot';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import * as textFieldModule from '@/components/ui/TextField';
import { pressControl, typeText } from '../../../../test/formActions';
import { listQueuedEdits, setCachedRecords } from '../../../../test/recordFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { setUpDevice } from '../../../../test/setUpDevice';
import { saveDraft, useDraftStore } from '../store/useDraftStore';
import { RecordScopeScreen } from './RecordScopeScreen';

jest.useFakeTimers();
setUpDevice();

const DAILY_STEPS = [
  { id: buildId(), activity: 'Breakfast' },
  { id: buildId(), activity: 'Shower' },
];

function renderScope(scope, overrides = {}) {
  const record = buildRecordSnapshot(overrides);
  setCachedRecords(record);
  return {
    record,
    ...renderScreen(<RecordScopeScreen route={{ params: { recordId: record.id, scope } }} />),
  };
}

function renderRoutines() {
  return renderScope('routines', { forms: { routines: buildForm({ dailySteps: DAILY_STEPS }) } });
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

describe('a form', () => {
  it('publishes once, after typing has stopped for 1.5 seconds', async () => {
    renderScope('identity');
    typeText('Diagnosis', 'Aut');
    await advanceTime(1000);
    typeText('Diagnosis', 'Autism');
    await advanceTime(1499);
    expect(listQueuedEdits()).toEqual([]);

    await advanceTime(1);

    expect(listQueuedEdits()).toEqual([
      {
        type: 'updateForm',
        scope: 'identity',
        fields: { diagnosis: 'Autism' },
        baseFields: { diagnosis: null },
      },
    ]);
  });

  it('publishes on leaving and keeps no draft', async () => {
    renderScope('identity');
    typeText('Diagnosis', 'Autism');

    screen.unmount();
    await advanceTime(0);

    expect(listQueuedEdits()).toMatchObject([{ fields: { diagnosis: 'Autism' } }]);
    expect(useDraftStore.getState().drafts).toEqual({});
  });

  it('keeps an invalid field with its message and publishes the valid one', async () => {
    renderScope('guardianship');

    typeText('Who can agree to medical care', 'Maria');
    typeText('Phone for medical consent', 'ask Ruth');
    await advanceTime(1500);

    expect(screen.getByText('Enter a phone number, such as (555) 010-4477.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone for medical consent')).toHaveDisplayValue('ask Ruth');
    expect(listQueuedEdits()[0].fields).toEqual({ medicalConsentName: 'Maria' });
  });

  it('shows the remaining fields after "Add more detail"', async () => {
    renderScope('routines');
    expect(screen.queryByLabelText('House rules')).toBeNull();

    await pressControl('button', 'Add more detail');

    expect(screen.getByLabelText('House rules')).toBeOnTheScreen();
  });

  it('shows an answered detail without "Add more detail"', () => {
    renderScope('routines', { forms: { routines: buildForm({ householdRules: 'No locks' }) } });

    expect(screen.getByLabelText('House rules')).toHaveDisplayValue('No locks');
  });

  it('marks a section "Does not apply" without erasing its answers', async () => {
    renderRoutines();

    await pressControl('checkbox', 'Does not apply');
    await advanceTime(1500);

    expect(listQueuedEdits()[0].fields).toEqual({ isNotApplicable: true });
  });

  it('changes the time zone by searching for a city', async () => {
    renderScope('identity');
    await pressControl('button', 'Add more detail');
    await pressControl('button', 'Time zone where they live, Chicago (America)');

    typeText('Search by city', 'são paulo');
    await pressControl('radio', 'Sao Paulo (America)');
    await advanceTime(1500);

    expect(listQueuedEdits()[0].fields).toEqual({ timeZone: 'America/Sao_Paulo' });
  });

  it('shows the allergies in the diet section', () => {
    renderScope('diet', {
      lists: { allergies: buildList({ substance: 'Peanuts', severity: 'severe' }) },
    });

    expect(screen.getByText('Peanuts · Severe')).toBeOnTheScreen();
  });
});

describe('a repeatable group', () => {
  it('re-renders only the row field that is typed in', () => {
    const renderTextField = jest.spyOn(textFieldModule, 'TextField');
    renderRoutines();
    renderTextField.mockClear();

    typeText('What happens, step 2', 'Bath');

    expect(renderTextField.mock.calls.map(([{ value }]) => value)).toEqual(['Bath']);
  });

  it('keeps a new empty row on screen without publishing it', async () => {
    renderRoutines();

    await pressControl('button', 'Add step');
    await advanceTime(1500);

    expect(screen.getByLabelText('What happens, step 3')).toBeOnTheScreen();
    expect(listQueuedEdits()).toEqual([]);
  });

  it('moves a row up', async () => {
    renderRoutines();

    await pressControl('button', 'Move step 2 up');
    await advanceTime(1500);

    expect(screen.getByLabelText('What happens, step 1')).toHaveDisplayValue('Shower');
  });

  it('removes an answered row after confirmation', async () => {
    renderRoutines();

    await pressControl('button', 'Remove step 1');
    await pressControl('button', 'Remove');
    await advanceTime(1500);

    expect(listQueuedEdits()[0].fields).toEqual({ dailySteps: [DAILY_STEPS[1]] });
  });
});

describe('a list', () => {
  const lists = { allergies: buildList({ substance: 'Penicillin' }) };
  const itemId = lists.allergies.items[0].id;

  it('records "None known"', async () => {
    renderScope('allergies');

    await pressControl('checkbox', 'None known, Allergies');

    expect(listQueuedEdits()).toEqual([
      { type: 'setNoneKnown', scope: 'allergies', isNoneKnown: true },
    ]);
  });

  it('does not offer "None known" beside an item', () => {
    renderScope('allergies', { lists });

    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it.each([
    ['ItemEditor', 'Edit Penicillin'],
    ['ItemHistory', 'Changed by Maria Alvarez, March 1, 2027. History of Penicillin'],
  ])('opens %s for an item', async (routeName, buttonName) => {
    const { navigation, record } = renderScope('allergies', { lists });

    await pressControl('button', buttonName);

    expect(navigation.navigate).toHaveBeenCalledWith(routeName, {
      recordId: record.id,
      scope: 'allergies',
      itemId,
    });
  });

  it('shows an item that was left without "Done" as a draft', () => {
    const id = buildId();
    const target = { recordId: id, scope: 'allergies', itemId: buildId() };
    saveDraft({ target, fields: { substance: 'Latex' }, baseFields: {}, errors: {} });

    renderScope('allergies', { id });

    expect(screen.getByText('Draft: Latex')).toBeOnTheScreen();
  });
});

describe('a viewer', () => {
  function renderAsViewer(scope, overrides) {
    return renderScope(scope, {
      permissions: buildMemberPermissions({ grants: [`${scope}:read`] }),
      ...overrides,
    });
  }

  it.each([
    ['Not answered yet', {}],
    ['None known', { lists: { allergies: { items: [], isNoneKnown: true } } }],
    [
      'Not shared with you',
      { permissions: buildMemberPermissions(), lists: { allergies: undefined } },
    ],
  ])('sees an empty list as "%s"', (expectedText, overrides) => {
    renderAsViewer('allergies', overrides);

    expect(
      screen.getByText(/^(Not answered yet|None known|Not shared with you)$/)
    ).toHaveTextContent(expectedText);
  });

  it('reads a form as text', () => {
    renderAsViewer('routines', { forms: { routines: buildForm({ dailySteps: DAILY_STEPS }) } });

    expect(screen.getByText('Breakfast')).toBeOnTheScreen();
    expect(screen.queryByDisplayValue('Breakfast')).toBeNull();
  });

  it('sees the member and group numbers as not shared', () => {
    renderAsViewer('coverage', { lists: { coverage: buildList({ kind: 'medicaid' }) } });

    expect(screen.getAllByText('Not shared with you')).toHaveLength(2);
  });

  it('sees stopped medications last, marked as stopped', () => {
    const medications = buildList(
      { name: 'Risperidone', kind: 'scheduled', isStopped: true },
      { name: 'Melatonin', kind: 'scheduled' }
    );

    renderAsViewer('medications', { lists: { medications } });

    expect(screen.getAllByText(/^(Risperidone|Melatonin)$/)[1]).toHaveTextContent('Risperidone');
    expect(screen.getByText('Stopped: do not give')).toBeOnTheScreen();
  });

  it.each([
    ['2027-03-01', 'Today'],
    ['2027-02-28', 'No dose is listed for today.'],
  ])('sees a taper that ends on %s marked "%s" on March 1', (endsOn, expectedText) => {
    const taperSteps = [{ id: buildId(), startsOn: '2027-02-20', endsOn, dose: '25 mg' }];

    renderAsViewer('medications', {
      lists: { medications: buildList({ name: 'Topiramate', kind: 'tapering', taperSteps }) },
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('calls a contact', async () => {
    Linking.openURL.mockResolvedValue(undefined);
    const contacts = buildList({ kind: 'pcp', name: 'Dr. Rao', phone: '(555) 010-4477 ext. 12' });
    renderAsViewer('contacts', { lists: { contacts } });

    await pressControl('button', 'Call Dr. Rao');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:5550104477,12');
  });
});

import {
  buildId,
  buildList,
  buildPermissions,
  buildRecordSnapshot,
} from '@kinrelay/shared/test/buildRecordSnapshot';
import { act, screen } from '@testing-library/react-native';
import * as textFieldModule from '@/components/ui/TextField';
import { waitForPendingWrites } from '@/services/encryptedStorage/encryptedStorage';
import { pickDate } from '../../../../test/fakes/FakeDatePicker';
import { pressControl, reloadStoreFromDisk, typeText } from '../../../../test/formActions';
import { listQueuedEdits, setCachedRecords } from '../../../../test/recordFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { setUpDevice } from '../../../../test/setUpDevice';
import { useDraftStore } from '../store/useDraftStore';
import { ItemEditorScreen } from './ItemEditorScreen';

const device = setUpDevice();

const MEDICATION = { name: 'Lamotrigine', kind: 'scheduled', dose: '100 mg', schedule: '8 AM' };
const RECORD = buildRecordSnapshot({ lists: { medications: buildList(MEDICATION) } });
const [SAVED_ITEM] = RECORD.lists.medications.items;

function renderEditor(itemId = SAVED_ITEM.id, record = RECORD) {
  setCachedRecords(record);
  return renderScreen(
    <ItemEditorScreen route={{ params: { recordId: record.id, scope: 'medications', itemId } }} />
  );
}

function receiveMedicationUpdate(fields) {
  const items = [{ ...SAVED_ITEM, fields: { ...MEDICATION, ...fields } }];
  act(() => setCachedRecords({ ...RECORD, lists: { medications: { items, isNoneKnown: false } } }));
}

describe('an existing medication', () => {
  it('publishes nothing when the editor closes without "Done"', async () => {
    renderEditor();

    typeText('Dose', '15');
    screen.unmount();
    await waitForPendingWrites();

    expect(listQueuedEdits()).toEqual([]);
  });

  it('publishes only the changed field on "Done"', async () => {
    const { navigation } = renderEditor();

    typeText('Dose', '½ tablet');
    await pressControl('button', 'Done');

    expect(listQueuedEdits()).toEqual([
      {
        type: 'updateItem',
        scope: 'medications',
        itemId: SAVED_ITEM.id,
        fields: { dose: '½ tablet' },
        baseFields: { dose: '100 mg' },
      },
    ]);
    expect(navigation.goBack).toHaveBeenCalledTimes(1);
  });

  it('keeps its base value when another person changes the field during the edit', async () => {
    renderEditor();
    typeText('Dose', '12');
    receiveMedicationUpdate({ dose: '150 mg' });

    typeText('Dose', '125 mg');
    await pressControl('button', 'Done');

    expect(listQueuedEdits()).toMatchObject([{ baseFields: { dose: '100 mg' } }]);
  });

  it('shows another person’s change to a field that is not being edited', () => {
    renderEditor();
    typeText('Dose', '125 mg');

    receiveMedicationUpdate({ schedule: '9 AM' });

    expect(screen.getByLabelText('Schedule')).toHaveDisplayValue('9 AM');
  });

  it('is stopped with a date and a reason', async () => {
    renderEditor();

    await pressControl('radio', 'Yes, Has it been stopped?');
    pickDate('Date stopped', '2027-02-20');
    typeText('Why it was stopped', 'Rash');
    await pressControl('button', 'Done');

    expect(listQueuedEdits()[0].fields).toEqual({
      isStopped: true,
      stoppedOn: '2027-02-20',
      stopReason: 'Rash',
    });
  });

  it('is deleted only after confirmation', async () => {
    renderEditor();
    await pressControl('button', 'Delete medication');
    expect(listQueuedEdits()).toEqual([]);

    await pressControl('button', 'Delete');

    expect(listQueuedEdits()).toMatchObject([{ type: 'deleteItem', baseFields: MEDICATION }]);
  });

  it('is shown as text on a lapsed plan', () => {
    renderEditor(SAVED_ITEM.id, {
      ...RECORD,
      permissions: buildPermissions({ isPlanLapsed: true }),
    });

    expect(screen.getByText('100 mg')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Dose')).toBeNull();
  });
});

describe('a new medication', () => {
  it.each([
    ['As needed', 'as_needed'],
    ['Rescue', 'rescue'],
  ])('takes dose limits when it is "%s"', async (optionLabel, kind) => {
    renderEditor(buildId());

    typeText('Medication name', 'Midazolam');
    await pressControl('radio', `${optionLabel}, When it is taken`);
    typeText('Shortest time between doses', '10 minutes');
    typeText('Most in 24 hours', '2 doses');
    await pressControl('button', 'Done');

    expect(listQueuedEdits()).toMatchObject([
      {
        type: 'createItem',
        fields: { name: 'Midazolam', kind, minimumInterval: '10 minutes', dailyMaximum: '2 doses' },
      },
    ]);
  });

  it('shows the error beside an invalid taper step and keeps the text', async () => {
    renderEditor(buildId());
    typeText('Medication name', 'Topiramate');
    await pressControl('radio', 'Tapering, When it is taken');
    await pressControl('button', 'Add taper step');
    pickDate('First day, taper step 1', '2027-03-07');
    pickDate('Last day, taper step 1', '2027-03-01');
    typeText('Dose, taper step 1', '50 mg');

    await pressControl('button', 'Done');

    expect(screen.getByText('The last day cannot be before the first day.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Dose, taper step 1')).toHaveDisplayValue('50 mg');
    expect(listQueuedEdits()).toEqual([]);
  });

  it('clears an error when its field is edited', async () => {
    renderEditor(buildId());
    await pressControl('button', 'Done');
    expect(screen.getByText('This needs an answer.')).toBeOnTheScreen();

    typeText('Medication name', 'M');

    expect(screen.queryByText('This needs an answer.')).toBeNull();
  });
});

describe('the draft', () => {
  afterEach(() => jest.restoreAllMocks());

  it('re-renders only the field that is typed in', () => {
    const renderTextField = jest.spyOn(textFieldModule, 'TextField');
    renderEditor();
    renderTextField.mockClear();

    typeText('Dose', '15');
    typeText('Dose', '150');

    expect(renderTextField.mock.calls.map(([{ label }]) => label)).toEqual(['Dose', 'Dose']);
  });

  it('survives a kill', async () => {
    renderEditor();
    typeText('Dose', '15');
    screen.unmount();

    await reloadStoreFromDisk(useDraftStore);
    renderEditor();

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('15');
  });

  it('is encrypted on disk', async () => {
    renderEditor();

    typeText('Medication name', 'Clobazam');
    await act(waitForPendingWrites);

    const fileText = await device.fileCache.readText('state/drafts');
    expect(fileText + Buffer.from(fileText, 'base64').toString()).not.toContain('Clobazam');
  });

  it('is discarded after confirmation', async () => {
    renderEditor();
    typeText('Dose', '15');

    await pressControl('button', 'Discard');
    await pressControl('button', 'Discard draft');

    expect(useDraftStore.getState().drafts).toEqual({});
  });
});

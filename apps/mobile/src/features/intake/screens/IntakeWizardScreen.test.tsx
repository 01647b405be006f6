import { buildDemoSnapshot } from '@kinrelay/shared/test/buildDemoSnapshot';
import { buildId, buildList, buildRecordSnapshot } from '@kinrelay/shared/test/buildRecordSnapshot';
import { StackActions } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pickDate } from '../../../../test/fakes/FakeDatePicker';
import { pressControl, reloadStoreFromDisk, typeText } from '../../../../test/formActions';
import { listQueuedEdits, setCachedRecords } from '../../../../test/recordFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { setUpDevice } from '../../../../test/setUpDevice';
import { saveIntakeStepIndex, useIntakeStore } from '../store/useIntakeStore';
import { IntakeWizardScreen } from './IntakeWizardScreen';

setUpDevice();

const RECORD = buildRecordSnapshot();
const INVITED_SUCCESSOR = {
  id: buildId(),
  email: 'sofia@example.org',
  role: 'successor',
  state: 'invited',
  grants: [],
  invitedAt: RECORD.createdAt,
};
const RETURN_TO_RECORD = StackActions.popTo('RecordOverview', { recordId: RECORD.id });

function renderWizard(record = RECORD) {
  setCachedRecords(record);
  return renderScreen(<IntakeWizardScreen route={{ params: { recordId: record.id } }} />);
}

describe('IntakeWizardScreen', () => {
  it('publishes the step’s answers on "Continue"', async () => {
    renderWizard();

    typeText('Diagnosis, step 1 of 6', 'Autism');
    await pressControl('button', 'Continue');

    expect(await screen.findByText('Step 2 of 6')).toBeOnTheScreen();
    expect(listQueuedEdits()).toMatchObject([{ fields: { diagnosis: 'Autism' } }]);
  });

  it('stays on a step that has an invalid field', async () => {
    renderWizard();

    typeText('Full name, step 1 of 6', '');
    await pressControl('button', 'Continue');

    expect(screen.getByText('Check “Full name”.')).toBeOnTheScreen();
    expect(screen.getByText('Step 1 of 6')).toBeOnTheScreen();
  });

  it('refuses a birth date in the future, beside the field', async () => {
    renderWizard();

    pickDate('Date of birth', '2090-03-01');
    await pressControl('button', 'Continue');

    expect(screen.getByText('Choose today or an earlier date.')).toBeOnTheScreen();
    expect(listQueuedEdits()).toEqual([]);
  });

  it('moves the screen reader’s focus to the heading of the next step', async () => {
    renderWizard();

    await pressControl('button', 'Continue');

    const [focusedElement, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
    expect(eventType).toBe('focus');
    expect(focusedElement.props['aria-label']).toBe('Allergies and medications, step 2 of 6');
  });

  it('resumes at the same step after a restart', async () => {
    renderWizard();
    await pressControl('button', 'Continue');
    await pressControl('button', 'Continue');
    screen.unmount();

    await reloadStoreFromDisk(useIntakeStore);
    renderWizard();

    expect(screen.getByText('Step 3 of 6')).toBeOnTheScreen();
  });

  it('opens at the first incomplete step on a new phone', () => {
    renderWizard(buildDemoSnapshot({ photoDocId: buildId(), lists: { coverage: buildList() } }));

    expect(screen.getByText('Step 5 of 6')).toBeOnTheScreen();
  });

  it('goes back one step', async () => {
    saveIntakeStepIndex(RECORD.id, 3);
    renderWizard();

    await pressControl('button', 'Back');

    expect(screen.getByText('Step 3 of 6')).toBeOnTheScreen();
  });

  it('returns to the record on "Save and exit"', async () => {
    const { navigation } = renderWizard();

    await pressControl('button', 'Save and exit');

    expect(navigation.dispatch).toHaveBeenCalledWith(RETURN_TO_RECORD);
  });

  it('cannot be finished without a successor', () => {
    saveIntakeStepIndex(RECORD.id, 5);

    renderWizard();

    expect(screen.queryByRole('button', { name: 'Finish' })).toBeNull();
  });

  it('can be finished once a successor is invited', async () => {
    saveIntakeStepIndex(RECORD.id, 5);
    const { navigation } = renderWizard({
      ...RECORD,
      members: [INVITED_SUCCESSOR],
    });

    await pressControl('button', 'Finish');

    expect(navigation.dispatch).toHaveBeenCalledWith(RETURN_TO_RECORD);
  });
});

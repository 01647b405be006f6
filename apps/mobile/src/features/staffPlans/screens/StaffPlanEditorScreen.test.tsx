import { buildId, buildRecordSnapshot } from '@kinrelay/shared/test/buildRecordSnapshot';
import { buildStaffPlan } from '@kinrelay/shared/test/staffPlanBuilders';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../../test/fakes/FakeApi';
import { setCachedRecords } from '../../../../test/recordFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { setUpDevice } from '../../../../test/setUpDevice';
import { StaffPlanEditorScreen } from './StaffPlanEditorScreen';
import { StaffPlansScreen } from './StaffPlansScreen';

const device = setUpDevice();
const plan = buildStaffPlan();
const recordId = buildId();
const planPath = `/records/${recordId}/staff-plans/${plan.id}`;

function renderEditor(staffPlans = [plan]) {
  setCachedRecords(buildRecordSnapshot({ id: recordId, staffPlans }));
  return renderScreen(<StaffPlanEditorScreen route={{ params: { recordId, planId: plan.id } }} />);
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Returns the body of the request. */
async function savePlan(navigation) {
  device.api.setResponse(`PUT ${planPath}`, { status: 204 });
  pressButton('Save and preview');
  await waitFor(() => expect(navigation.dispatch).toHaveBeenCalled());
  return device.api.getRequests(`PUT ${planPath}`).at(-1).body;
}

it('saves a new plan with a task', async () => {
  const { navigation } = renderEditor([]);
  fireEvent.changeText(screen.getByLabelText('Plan name'), 'Sundays');
  pressButton('Add a task');
  fireEvent.changeText(screen.getByLabelText('What to do, task 1'), 'Lunch');
  fireEvent.press(screen.getByRole('radio', { name: /^Full help/ }));

  const body = await savePlan(navigation);

  expect(body).toMatchObject({
    baseVersion: 0,
    fields: { title: 'Sundays', tasks: [{ description: 'Lunch', assistanceLevel: 'full' }] },
  });
});

it('shows the error of a blank name and sends nothing', () => {
  renderEditor([]);

  pressButton('Save and preview');

  expect(screen.getByText('Give the plan a name.')).toBeOnTheScreen();
  expect(device.api.getRequests(`PUT ${planPath}`)).toEqual([]);
});

it('moves a task up', () => {
  renderEditor();
  pressButton('3. Dinner');

  pressButton('Move up, task 3');

  expect(screen.getByRole('button', { name: '2. Dinner' })).toBeOnTheScreen();
});

it('removes a written task after confirmation', () => {
  renderEditor();
  pressButton('3. Dinner');
  pressButton('Remove, task 3');

  pressButton('Remove task');

  expect(screen.queryByText('3. Dinner')).toBeNull();
});

it('lists the draft of a plan that could not be saved', async () => {
  const { unmount } = renderEditor([]);
  fireEvent.changeText(screen.getByLabelText('Plan name'), 'Sundays');
  pressButton('Save and preview');
  await screen.findByText(/Kinrelay cannot be reached/);
  unmount();

  renderScreen(<StaffPlansScreen route={{ params: { recordId } }} />);

  expect(screen.getByRole('button', { name: 'Sundays, Not saved yet' })).toBeOnTheScreen();
});

it('replaces a newer version only after a warning', async () => {
  device.api.setResponse(
    `PUT ${planPath}`,
    buildErrorResponse(409, 'staff_plan_version_conflict', { version: 4 })
  );
  const { navigation } = renderEditor();
  fireEvent.changeText(screen.getByLabelText('Plan name'), 'Sundays');
  pressButton('Save and preview');
  await screen.findByText(/changed on another phone/);

  const body = await savePlan(navigation);

  expect(body).toMatchObject({ baseVersion: 4, fields: { title: 'Sundays' } });
});

it('restores the saved plan when the draft is discarded', async () => {
  renderEditor();
  fireEvent.changeText(screen.getByLabelText('Plan name'), 'Sundays');
  pressButton('Discard draft');

  pressButton('Discard');

  expect(await screen.findByDisplayValue('Friday evening respite')).toBeOnTheScreen();
});

it('deletes the plan after confirmation', async () => {
  device.api.setResponse(`DELETE ${planPath}`, { status: 204 });
  const { navigation } = renderEditor();
  pressButton('Delete plan');

  pressButton('Delete plan and notes');

  await waitFor(() => expect(navigation.dispatch).toHaveBeenCalled());
  expect(device.api.getRequests(`DELETE ${planPath}`)).toHaveLength(1);
});

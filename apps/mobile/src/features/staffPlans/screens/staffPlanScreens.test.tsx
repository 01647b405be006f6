import {
  buildId,
  buildList,
  buildMemberPermissions,
  buildRecordSnapshot,
} from '@kinrelay/shared/test/buildRecordSnapshot';
import {
  buildAcknowledgement,
  buildAssignment,
  buildStaffPlan,
} from '@kinrelay/shared/test/staffPlanBuilders';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setCachedRecords } from '../../../../test/recordFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { setUpDevice } from '../../../../test/setUpDevice';
import { AssignStaffPlanScreen } from './AssignStaffPlanScreen';
import { ShiftNotesScreen } from './ShiftNotesScreen';
import { StaffPlanScreen } from './StaffPlanScreen';
import { StaffPlansScreen } from './StaffPlansScreen';

const device = setUpDevice();
const plan = buildStaffPlan();
const params = { recordId: buildId(), planId: plan.id };
const planPath = `/records/${params.recordId}/staff-plans/${plan.id}`;
const permissions = buildMemberPermissions({ grants: ['staffPlan'] });
const { memberId } = permissions;
const latexAllergyLists = { allergies: buildList({ substance: 'Latex' }) };

function buildWorkerRecord({ acknowledgement = null, lists } = {}) {
  const assignments = [buildAssignment({ memberId, acknowledgement })];
  return buildRecordSnapshot({
    id: params.recordId,
    permissions,
    lists,
    staffPlans: [{ ...plan, assignments }],
  });
}

function buildOwnerRecord(assignments = []) {
  const members = [{ id: memberId, displayName: 'James Okafor', role: 'viewer', state: 'active' }];
  return buildRecordSnapshot({
    id: params.recordId,
    members,
    staffPlans: [{ ...plan, assignments }],
  });
}

function renderPlanScreen(Component, record) {
  setCachedRecords(record);
  return renderScreen(<Component route={{ params }} />);
}

/** Presses the button and returns the request that it sends to `route`. */
async function submitRequest(buttonName, route) {
  const previousCount = device.api.getRequests(route).length;
  device.api.setResponse(route, { status: 204 });
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await waitFor(() => expect(device.api.getRequests(route)).toHaveLength(previousCount + 1));
  return device.api.getRequests(route).at(-1);
}

describe('StaffPlansScreen', () => {
  it('opens a plan', () => {
    const { navigation } = renderPlanScreen(StaffPlansScreen, buildWorkerRecord());

    fireEvent.press(screen.getByRole('button', { name: /^Friday evening respite.*Not read yet$/ }));

    expect(navigation.navigate).toHaveBeenCalledWith('StaffPlan', params);
  });

  it('offers a worker no new plan', () => {
    renderPlanScreen(StaffPlansScreen, buildWorkerRecord());

    expect(screen.queryByRole('button', { name: 'New staff plan' })).toBeNull();
  });
});

describe('StaffPlanScreen', () => {
  const acknowledgement = buildAcknowledgement(buildWorkerRecord(), plan);

  it('acknowledges the content that it shows', async () => {
    renderPlanScreen(StaffPlanScreen, buildWorkerRecord());

    const { body } = await submitRequest(
      'I have read this plan',
      `PUT ${planPath}/acknowledgement`
    );

    expect(body.fingerprint).toEqual(acknowledgement.fingerprint);
  });

  it('asks for no acknowledgement while nothing has changed', () => {
    renderPlanScreen(StaffPlanScreen, buildWorkerRecord({ acknowledgement }));

    expect(screen.queryByRole('button', { name: 'I have read this plan' })).toBeNull();
  });

  it('names a change without hiding the plan', () => {
    renderPlanScreen(
      StaffPlanScreen,
      buildWorkerRecord({ acknowledgement, lists: latexAllergyLists })
    );

    expect(screen.getByText('• Allergies: Latex')).toBeOnTheScreen();
    expect(screen.getByText('1. Meet the van')).toBeOnTheScreen();
  });

  it('warns about a change that arrives during reading', () => {
    renderPlanScreen(StaffPlanScreen, buildWorkerRecord());

    act(() => setCachedRecords(buildWorkerRecord({ lists: latexAllergyLists })));

    expect(screen.getByText('Just changed')).toBeOnTheScreen();
  });

  it('shows the owner who has not read the plan', () => {
    renderPlanScreen(StaffPlanScreen, buildOwnerRecord([buildAssignment({ memberId })]));

    expect(screen.getByText('Not read yet')).toBeOnTheScreen();
  });
});

describe('AssignStaffPlanScreen', () => {
  it.each([
    ['Assign', 'PUT', []],
    ['Stop sharing', 'DELETE', [buildAssignment({ memberId })]],
  ])('sends "%s" as a %s request', async (label, method, assignments) => {
    const route = `${method} ${planPath}/assignments/${memberId}`;
    device.api.setResponse(route, { status: 204 });
    renderPlanScreen(AssignStaffPlanScreen, buildOwnerRecord(assignments));

    fireEvent.press(screen.getByRole('button', { name: `${label}, James Okafor` }));

    await waitFor(() => expect(device.api.getRequests(route)).toHaveLength(1));
  });
});

describe('ShiftNotesScreen', () => {
  const NOTE_LABEL = 'How did the shift go?';

  function buildNote(text) {
    return {
      id: buildId(),
      text,
      authorName: 'James Okafor',
      createdAt: '2027-03-01T12:00:00.000Z',
    };
  }

  async function renderNotes() {
    device.api.setResponse(`GET ${planPath}/notes`, (request) => ({
      data: request.params.cursor
        ? { notes: [buildNote('Older note')], nextCursor: null }
        : { notes: [buildNote('Newer note')], nextCursor: 7 },
    }));
    renderPlanScreen(ShiftNotesScreen, buildWorkerRecord());
    await screen.findByText('Newer note');
  }

  it('loads older notes', async () => {
    await renderNotes();

    fireEvent.press(screen.getByRole('button', { name: 'Show earlier notes' }));

    expect(await screen.findByText('Older note')).toBeOnTheScreen();
  });

  it('clears the field once the note is saved', async () => {
    await renderNotes();
    fireEvent.changeText(screen.getByLabelText(NOTE_LABEL), 'Ate well.');

    await submitRequest('Add note', `POST ${planPath}/notes`);

    await waitFor(() => expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(''));
  });

  it('sends the same id and text again after a failure', async () => {
    await renderNotes();
    fireEvent.changeText(screen.getByLabelText(NOTE_LABEL), 'Ate well.');
    fireEvent.press(screen.getByRole('button', { name: 'Add note' }));
    await screen.findByText(/Kinrelay cannot be reached/);
    const [failedRequest] = device.api.getRequests(`POST ${planPath}/notes`);

    const { body } = await submitRequest('Add note', `POST ${planPath}/notes`);

    expect(body).toEqual({ id: failedRequest.body.id, text: 'Ate well.' });
  });
});

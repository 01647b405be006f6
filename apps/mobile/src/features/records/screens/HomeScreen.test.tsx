import {
  buildMemberPermissions,
  buildRecordSnapshot,
} from '@kinrelay/shared/test/buildRecordSnapshot';
import { buildAssignment, buildStaffPlan } from '@kinrelay/shared/test/staffPlanBuilders';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useRecordCacheStore } from '@/store/useRecordCacheStore';
import { useUpgradePromptStore } from '@/store/useUpgradePromptStore';
import { pressControl, typeText } from '../../../../test/formActions';
import { setCachedRecords } from '../../../../test/recordFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { setSignedInUser } from '../../../../test/sessionFixtures';
import { setUpDevice } from '../../../../test/setUpDevice';
import { HomeScreen } from './HomeScreen';

const device = setUpDevice();

function renderHome(...records) {
  setSignedInUser();
  setCachedRecords(...records);
  return renderScreen(<HomeScreen />);
}

function setOwnedRecordCount(recordCount) {
  device.api.setResponse('GET /billing/plan', {
    data: { subscription: { plan: 'family', status: 'active' }, usage: { recordCount } },
  });
}

async function submitNewRecord(name) {
  setOwnedRecordCount(0);
  await pressControl('button', 'New record');
  await screen.findByLabelText('Their full name');
  typeText('Their full name', name);
  fireEvent.press(screen.getByRole('button', { name: 'Create record' }));
}

describe('record cards', () => {
  it('invites a new user to create a record', () => {
    renderHome();

    expect(screen.getByText('Create your first care record')).toBeOnTheScreen();
  });

  it('offers a retry instead of the empty state when the first sync fails', () => {
    useRecordCacheStore.setState({ status: 'error', error: new Error('Network error') });

    renderScreen(<HomeScreen />);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByText('Create your first care record')).toBeNull();
  });

  it.each([
    ['Emergency-ready', { badge: true }],
    ['Setup not finished', {}],
    [
      'Waiting for sofia@example.org',
      {
        members: [
          {
            id: 'member-1',
            role: 'successor',
            state: 'invited',
            email: 'sofia@example.org',
            displayName: null,
          },
        ],
      },
    ],
  ])('shows "%s"', (expectedStatus, overrides) => {
    renderHome(buildRecordSnapshot(overrides));

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  it('opens the emergency sheet in one tap', async () => {
    const record = buildRecordSnapshot({
      permissions: buildMemberPermissions({ grants: ['medications:read'] }),
    });
    const { navigation } = renderHome(record);

    await pressControl('button', 'Emergency sheet for Daniel Alvarez');

    expect(navigation.navigate).toHaveBeenCalledWith('EmergencySheet', { recordId: record.id });
  });

  it('has no emergency sheet button when none of its fields is readable', () => {
    renderHome(buildRecordSnapshot({ permissions: buildMemberPermissions() }));

    expect(screen.queryByText('Emergency sheet')).toBeNull();
  });

  it('opens StartHere for a released successor', async () => {
    const record = buildRecordSnapshot({
      permissions: buildMemberPermissions({ role: 'successor', isReleased: true }),
    });
    const { navigation } = renderHome(record);

    await pressControl('button', 'Daniel Alvarez, Handed off to you');

    expect(navigation.navigate).toHaveBeenCalledWith('StartHere', { recordId: record.id });
  });
});

describe('links by role', () => {
  it('opens the staff plan that is assigned to a worker', async () => {
    const permissions = buildMemberPermissions({ grants: ['staffPlan'] });
    const plan = {
      ...buildStaffPlan(),
      assignments: [buildAssignment({ memberId: permissions.memberId })],
    };
    const record = buildRecordSnapshot({ permissions, staffPlans: [plan] });
    const { navigation } = renderHome(record);

    await pressControl('button', /Your staff plan · Not read yet/);

    expect(navigation.navigate).toHaveBeenCalledWith('StaffPlan', {
      recordId: record.id,
      planId: plan.id,
    });
  });

  it('opens the emergency request form for a successor', async () => {
    const record = buildRecordSnapshot({
      permissions: buildMemberPermissions({ role: 'successor' }),
    });
    const { navigation } = renderHome(record);

    await pressControl('button', 'Need the record now?, Ask for emergency access');

    expect(navigation.navigate).toHaveBeenCalledWith('Handoff', { recordId: record.id });
  });

  it('opens a waiting drill for a successor', async () => {
    const record = buildRecordSnapshot({
      permissions: buildMemberPermissions({ role: 'successor' }),
    });
    device.api.setResponse(`GET /records/${record.id}/drills`, { data: [{ state: 'waiting' }] });
    const { navigation } = renderHome(record);

    fireEvent.press(await screen.findByRole('button', { name: /^A drill is waiting/ }));

    expect(navigation.navigate).toHaveBeenCalledWith('Drill', { recordId: record.id });
  });

  it('shows an invitation in place of the first-record card', async () => {
    device.api.setResponse('GET /invitations', {
      data: [{ id: 'invitation-1', ownerName: 'Maria', recordName: 'Daniel', role: 'viewer' }],
    });

    renderHome();

    await screen.findByRole('button', { name: 'Accept invitation' });
    expect(screen.queryByText('Create your first care record')).toBeNull();
  });
});

describe('"New record"', () => {
  it('creates the record and opens the wizard', async () => {
    device.api.setResponse('POST /records', { status: 201 });
    const { navigation } = renderHome();

    await submitNewRecord(' Daniel Alvarez ');

    await waitFor(() => expect(navigation.navigate).toHaveBeenCalled());
    const [{ body }] = device.api.getRequests('POST /records');
    expect(body.name).toBe('Daniel Alvarez');
    expect(navigation.navigate).toHaveBeenCalledWith('IntakeWizard', { recordId: body.id });
  });

  it('requires a name', async () => {
    renderHome();

    await submitNewRecord(' ');

    expect(screen.getByText('Enter their name.')).toBeOnTheScreen();
  });

  it('retries with the same id after a lost response', async () => {
    renderHome();
    await submitNewRecord('Daniel Alvarez');
    await screen.findByText(/cannot be reached/);

    await pressControl('button', 'Create record');

    await waitFor(() => expect(device.api.getRequests('POST /records')).toHaveLength(2));
    const [firstRequest, secondRequest] = device.api.getRequests('POST /records');
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  it('opens the upgrade prompt at the limit without asking for a name', async () => {
    setOwnedRecordCount(5);
    renderHome(buildRecordSnapshot());

    await pressControl('button', 'New record');

    await waitFor(() =>
      expect(useUpgradePromptStore.getState().error?.code).toBe('record_limit_reached')
    );
    expect(screen.queryByLabelText('Their full name')).toBeNull();
  });
});

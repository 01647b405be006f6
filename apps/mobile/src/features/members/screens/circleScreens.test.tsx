import { buildList, buildRecordSnapshot } from '@kinrelay/shared/test/buildRecordSnapshot';
import {
  buildInvitedMember,
  buildMember,
  buildMemberSnapshot,
} from '@kinrelay/shared/test/memberBuilders';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../../test/fakes/FakeApi';
import { pickDate } from '../../../../test/fakes/FakeDatePicker';
import { setCachedRecords } from '../../../../test/recordFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { setSignedInUser } from '../../../../test/sessionFixtures';
import { setUpDevice } from '../../../../test/setUpDevice';
import { CircleScreen } from './CircleScreen';
import { EditMemberScreen } from './EditMemberScreen';
import { InviteMemberScreen } from './InviteMemberScreen';
import { MemberPreviewScreen } from './MemberPreviewScreen';

const device = setUpDevice();

function renderRecordScreen(ScreenComponent, record, params = {}) {
  setSignedInUser();
  setCachedRecords(record);
  return renderScreen(<ScreenComponent route={{ params: { recordId: record.id, ...params } }} />);
}

function renderEditScreen(member, recordOverrides) {
  const record = buildRecordSnapshot({ members: [member], ...recordOverrides });
  const { navigation } = renderRecordScreen(EditMemberScreen, record, { memberId: member.id });
  return { navigation, record, memberPath: `/records/${record.id}/members/${member.id}` };
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function fillViewerInvitation() {
  fireEvent.changeText(screen.getByLabelText('Their e-mail address'), ' Sofia@Example.org');
  await pressControl('radio', 'Viewer, Role');
  await pressControl('radio', /^Yes, May they open the emergency sheet/);
}

describe('CircleScreen', () => {
  it.each([
    ['Viewer, Can read Allergies', buildMember({ grants: ['allergies:read'] })],
    ['Waiting for them to accept', buildInvitedMember()],
    ['Invitation expired', buildInvitedMember({ invitedAt: '2027-02-15T12:00:00Z' })],
    ['No key yet', buildMember({ role: 'successor' })],
    ['Confirmation due', buildMember({ role: 'successor', confirmedAt: '2026-08-01T12:00:00Z' })],
    ['Until March 14, 2027', buildMember({ endsAt: '2027-03-15T04:59:59.999Z' })],
  ])('opens the member marked "%s"', async (expectedText, member) => {
    const record = buildRecordSnapshot({ members: [member] });
    const { navigation } = renderRecordScreen(CircleScreen, record);

    await pressControl('button', new RegExp(expectedText));

    expect(navigation.navigate).toHaveBeenCalledWith('EditMember', {
      recordId: record.id,
      memberId: member.id,
    });
  });

  it('lets a member leave after a confirmation', async () => {
    const record = buildMemberSnapshot(buildMember());
    device.api.setResponse(`DELETE /records/${record.id}/membership`);
    const { navigation } = renderRecordScreen(CircleScreen, record);

    await pressControl('button', 'Leave this circle');
    await pressControl('button', 'Leave');

    await waitFor(() =>
      expect(navigation.navigate).toHaveBeenCalledWith('Tabs', { screen: 'Home' }, { pop: true })
    );
  });
});

describe('InviteMemberScreen', () => {
  const record = buildRecordSnapshot();
  const inviteRoute = `POST /records/${record.id}/members`;

  it('sends the chosen grants and end date', async () => {
    device.api.setResponse(inviteRoute);
    const { navigation } = renderRecordScreen(InviteMemberScreen, record);
    await fillViewerInvitation();
    pickDate('Last day of access', '2027-03-14');
    await pressControl('button', /^Parts to share/);
    await pressControl('checkbox', 'Allergies');
    await pressControl('button', 'Done');

    await pressControl('button', 'Send invitation');

    await waitFor(() => expect(navigation.goBack).toHaveBeenCalled());
    expect(device.api.getRequests(inviteRoute)[0].body).toEqual({
      email: 'sofia@example.org',
      role: 'viewer',
      grants: ['allergies:read', 'emergencySheet'],
      canReadSensitive: false,
      endsAt: '2027-03-15T04:59:59.999Z',
    });
  });

  it('requires the emergency sheet answer even after a preset', async () => {
    renderRecordScreen(InviteMemberScreen, record);
    fireEvent.changeText(screen.getByLabelText('Their e-mail address'), 'sofia@example.org');
    await pressControl('radio', /^Co-parent/);

    await pressControl('button', 'Send invitation');

    expect(screen.getAllByText('Choose whether they may open the emergency sheet.')).toHaveLength(
      2
    );
    expect(device.api.requests).toEqual([]);
  });

  it('turns edit grants into read grants for a viewer', async () => {
    renderRecordScreen(InviteMemberScreen, record);
    await pressControl('radio', /^Co-parent/);

    await pressControl('radio', 'Viewer, Role');

    expect(
      screen.getByRole('button', { name: 'Parts to share, Can read every part' })
    ).toBeOnTheScreen();
  });

  it('shows a refusal of the address beside its field', async () => {
    device.api.setResponse(
      inviteRoute,
      buildErrorResponse(409, 'member_already_active', { field: 'email' })
    );
    renderRecordScreen(InviteMemberScreen, record);
    await fillViewerInvitation();

    await pressControl('button', 'Send invitation');

    expect(await screen.findByHintText('This person is already in the circle.')).toHaveDisplayValue(
      'Sofia@Example.org'
    );
  });

  it('keeps the typed address when the screen is reopened', async () => {
    renderRecordScreen(InviteMemberScreen, record);
    await fillViewerInvitation();

    screen.unmount();
    renderRecordScreen(InviteMemberScreen, record);

    expect(screen.getByLabelText('Their e-mail address')).toHaveDisplayValue('Sofia@Example.org');
  });
});

describe('EditMemberScreen', () => {
  it('saves a new role and an edit grant', async () => {
    const { navigation, memberPath } = renderEditScreen(buildMember({ grants: ['safety:read'] }));
    device.api.setResponse(`PUT ${memberPath}`);
    await pressControl('radio', 'Contributor, Role');
    await pressControl('button', /^Parts to share/);
    await pressControl('checkbox', 'Edit Safety');
    await pressControl('button', 'Done');

    await pressControl('button', 'Save changes');

    await waitFor(() => expect(navigation.goBack).toHaveBeenCalled());
    expect(device.api.getRequests(`PUT ${memberPath}`)[0].body).toMatchObject({
      role: 'contributor',
      grants: ['safety:write'],
    });
  });

  it('resends an invitation', async () => {
    const { memberPath } = renderEditScreen(buildInvitedMember());
    device.api.setResponse(`POST ${memberPath}/resend`);

    await pressControl('button', 'Send the invitation again');

    expect(await screen.findByText('The invitation is on its way again.')).toBeOnTheScreen();
  });

  it('warns before the only successor is removed', async () => {
    renderEditScreen(buildMember({ role: 'successor' }));

    await pressControl('button', 'Remove from the circle');

    expect(await screen.findByText(/Daniel Alvarez’s only successor/)).toBeOnTheScreen();
  });

  it('does not report a removal that the server has not confirmed', async () => {
    const { navigation } = renderEditScreen(buildMember());

    await pressControl('button', 'Remove from the circle');
    await pressControl('button', 'Remove');

    expect(await screen.findByText(/Kinrelay cannot be reached/)).toBeOnTheScreen();
    expect(navigation.goBack).not.toHaveBeenCalled();
  });
});

describe('MemberPreviewScreen', () => {
  const lists = {
    allergies: buildList({ substance: 'Penicillin' }),
    medications: buildList({ name: 'Lamotrigine' }),
  };

  it('shows only the granted parts', () => {
    const member = buildMember({ grants: ['allergies:read'] });

    renderRecordScreen(MemberPreviewScreen, buildRecordSnapshot({ members: [member], lists }), {
      memberId: member.id,
    });

    expect(screen.getByText('Penicillin')).toBeOnTheScreen();
    expect(screen.queryByText('Lamotrigine')).toBeNull();
  });

  it('shows choices that are not saved yet', async () => {
    const member = buildMember();
    const { record } = renderEditScreen(member, { lists });
    await pressControl('radio', /^Yes, May they open the emergency sheet/);

    screen.unmount();
    renderRecordScreen(MemberPreviewScreen, record, { memberId: member.id });

    expect(screen.getByText('Lamotrigine')).toBeOnTheScreen();
  });
});

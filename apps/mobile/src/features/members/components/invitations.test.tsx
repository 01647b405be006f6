import { encryptKeyChallenge } from '@kinrelay/shared/keys/keyChallenge';
import { buildRecordSnapshot } from '@kinrelay/shared/test/buildRecordSnapshot';
import {
  buildInvitedMember,
  buildMember,
  buildMemberSnapshot,
} from '@kinrelay/shared/test/memberBuilders';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getRecords } from '@/store/recordSelectors';
import { useSessionStore } from '@/store/useSessionStore';
import { setSignedInUserWithKeyPair } from '../../../../test/keyFixtures';
import { setCachedRecords, setServerRecords } from '../../../../test/recordFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { setSignedInUser } from '../../../../test/sessionFixtures';
import { setUpDevice } from '../../../../test/setUpDevice';
import { InvitationCards } from './InvitationCards';
import { SuccessorSetup } from './SuccessorSetup';

const device = setUpDevice();

beforeEach(() => {
  setSignedInUser();
  device.api.setResponse('GET /invitations', { data: [] });
});

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('an invitation on Home', () => {
  function renderInvitation({ isExpired = false, expectedAction } = {}) {
    const invitation = {
      id: 'invitation-1',
      recordName: 'Daniel',
      ownerName: 'Maria',
      role: 'successor',
      isExpired,
    };
    device.api.setResponse('GET /invitations', { data: [invitation] });
    device.api.setResponse(`POST /invitations/invitation-1/${expectedAction}`, () =>
      device.api.setResponse('GET /invitations', { data: [] })
    );
    renderScreen(<InvitationCards />);
  }

  it('is replaced by the record once accepted', async () => {
    const record = buildMemberSnapshot(buildMember({ role: 'successor' }));
    setServerRecords(device.api, record);
    renderInvitation({ expectedAction: 'accept' });

    await pressButton('Accept invitation');

    await waitFor(() => expect(screen.queryByText(/invited you/)).not.toBeOnTheScreen());
    expect(getRecords().map(({ id }) => id)).toEqual([record.id]);
  });

  it('is removed once declined', async () => {
    renderInvitation({ expectedAction: 'decline' });

    await pressButton('Decline');
    await pressButton('Decline invitation');

    await waitFor(() => expect(screen.queryByText(/invited you/)).not.toBeOnTheScreen());
  });

  it('says whom to ask when it has expired', async () => {
    renderInvitation({ isExpired: true });

    expect(
      await screen.findByText('This invitation has expired. Ask Maria to send it again.')
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Accept invitation' })).toBeNull();
  });
});

describe('a due confirmation on Home', () => {
  const record = buildMemberSnapshot(
    buildMember({ role: 'successor', confirmedAt: '2026-08-01T12:00:00Z' })
  );

  it('returns the decrypted challenge', async () => {
    const { publicKey } = await setSignedInUserWithKeyPair();
    const challenge = await encryptKeyChallenge('secret-1', publicKey);
    const confirmRoute = `POST /records/${record.id}/membership/confirm`;
    device.api.setResponse(`POST /records/${record.id}/membership/challenge`, {
      data: { challenge },
    });
    device.api.setResponse(confirmRoute);
    setCachedRecords(record);
    renderScreen(<InvitationCards />);

    await pressButton('Yes, I am');

    await waitFor(() =>
      expect(device.api.getRequests(confirmRoute)).toMatchObject([{ body: { secret: 'secret-1' } }])
    );
  });

  it('asks to restore a missing private key first', async () => {
    useSessionStore.setState({ hasPrivateKey: false });
    setCachedRecords(record);
    const { navigation } = renderScreen(<InvitationCards />);

    await pressButton('Restore my key first');

    expect(navigation.navigate).toHaveBeenCalledWith('RestoreKey');
  });
});

describe('SuccessorSetup', () => {
  it('preselects no answer to the emergency sheet question', () => {
    renderScreen(<SuccessorSetup record={buildRecordSnapshot()} />);

    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(2);
  });

  it('invites a successor who sees only the name', async () => {
    const record = buildRecordSnapshot();
    const inviteRoute = `POST /records/${record.id}/members`;
    device.api.setResponse(inviteRoute);
    renderScreen(<SuccessorSetup record={record} />);
    fireEvent.changeText(screen.getByLabelText('Their e-mail address'), 'sofia@example.org');
    fireEvent.press(screen.getByRole('radio', { name: /^No, / }));

    await pressButton('Send invitation');

    await waitFor(() =>
      expect(device.api.getRequests(inviteRoute)).toMatchObject([
        {
          body: {
            email: 'sofia@example.org',
            role: 'successor',
            grants: [],
            canReadSensitive: false,
          },
        },
      ])
    );
  });

  it('shows an invited successor as waiting', () => {
    const members = [buildInvitedMember({ role: 'successor' })];

    renderScreen(<SuccessorSetup record={buildRecordSnapshot({ members })} />);

    expect(screen.getByText('Waiting for them to accept')).toBeOnTheScreen();
  });
});
